import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { type ReactElement, useEffect, useState } from 'react';
import { Platform } from 'react-native';

import { deviceServices } from '@/device-services';
import { Root } from '@/root';

import { readPreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';
import { seedPreview } from './seed/seed-preview';

function PhoneApp(): ReactElement {
  return <Root services={deviceServices} />;
}

function PreviewApp(): ReactElement | null {
  const [options] = useState(readPreviewOptions);
  const [services] = useState(() => createPreviewServices(options));
  const [isSeeded, setIsSeeded] = useState(false);

  useEffect(() => {
    // The seed is written without the faults that the `fail` and `stall` options inject.
    const seedServices = { ...services, database: deviceServices.database };
    void seedPreview(seedServices, options).then(() => setIsSeeded(true));
  }, [services, options]);

  return isSeeded ? <Root services={services} /> : null;
}

registerRootComponent(Platform.OS === 'web' ? PreviewApp : PhoneApp);
