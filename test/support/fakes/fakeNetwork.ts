import type { NetworkService } from '@/services/network/network.types';

import { setConnected } from '../connection';

export function createFakeNetwork() {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  const network: NetworkService = {
    subscribe(listener) {
      listeners.add(listener);
      setConnected(isOnline);
      listener(isOnline);
      return () => listeners.delete(listener);
    },
  };

  return {
    ...network,
    /** Airplane mode. It cuts off every client SDK in the test once the app runs, but not `admin`. */
    setOnline(nextIsOnline: boolean) {
      isOnline = nextIsOnline;
      if (listeners.size > 0) setConnected(isOnline);
      listeners.forEach((listener) => listener(isOnline));
    },
  };
}
