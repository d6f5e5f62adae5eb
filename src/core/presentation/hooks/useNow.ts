import { MINUTE_MS } from '@emmaus/contracts/time';
import { useSyncExternalStore } from 'react';

import { useServices } from '@/services/ServicesContext';

/** The current time, rounded down to `resolutionMs`. The component re-renders when that changes. */
export function useNow(resolutionMs = MINUTE_MS): number {
  const { clock } = useServices();
  return useSyncExternalStore(
    clock.subscribe,
    () => Math.floor(clock.getTime() / resolutionMs) * resolutionMs,
  );
}
