import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from './network.types';

export const nativeNetwork: NetworkService = {
  subscribe(listener) {
    // By default NetInfo polls a Google URL to test reachability.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
