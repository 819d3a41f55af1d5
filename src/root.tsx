import './global.css';

import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/lib/services/context';
import type { Services } from '@/lib/services/types';

// StartupGate hides the splash screen when the fonts and the database are ready.
void preventAutoHideAsync();

const routeContext = require.context('./app');

export function Root({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}
