import NetInfo from '@react-native-community/netinfo';

import type { Services } from '../services/types';

// By default NetInfo polls a Google address on iOS. This call must precede any other use.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const deviceConnectivity: Services['connectivity'] = {
  async isOffline() {
    const { isConnected } = await NetInfo.fetch();
    return isConnected === false;
  },
};
