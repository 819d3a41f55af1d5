import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';

import { deviceServices } from './device-services';
import { Root } from './root';

function App(): ReactElement {
  return <Root services={deviceServices} />;
}

registerRootComponent(App);
