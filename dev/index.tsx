import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { deviceServices } from '@/device-services';
import type { Services } from '@/lib/services/types';
import { Root } from '@/root';

import { readPreviewOptions } from './preview-options';
import { createPreviewServices } from './preview-services';
import { seedPreview } from './seed/seed-preview';

function registerApp(services: Services): void {
  registerRootComponent(() => <Root services={services} />);
}

async function startPreview(): Promise<void> {
  const options = readPreviewOptions();
  const services = createPreviewServices(options);

  // The seed is written without the faults that the `fail` and `stall` options inject.
  await seedPreview({ ...services, database: deviceServices.database }, options);
  registerApp(services);
}

if (Platform.OS === 'web') {
  void startPreview();
} else {
  registerApp(deviceServices);
}
