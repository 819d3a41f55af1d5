import NetInfo from '@react-native-community/netinfo';

import type { Services } from '../services/types';

// By default NetInfo polls a Google address on iOS. This call must precede any other use.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Services['connectivity'] = {
  async isOffline() {
    // fetch() returns a cached state, which misses changes while iOS has the app in the background.
    const { isConnected } = await NetInfo.refresh();
    return isConnected === false;
  },
};
