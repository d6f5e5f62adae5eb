import { SECOND_MS } from '@emmaus/contracts/time';

import type { ClockService } from './clock.types';

const listeners = new Set<() => void>();
let timer: ReturnType<typeof setInterval> | undefined;

/** All subscribers share one timer, because every visible row with a time is one. */
export const systemClock: ClockService = {
  getTime: () => Date.now(),
  subscribe(listener) {
    if (listeners.size === 0) {
      timer = setInterval(() => listeners.forEach((notify) => notify()), SECOND_MS);
    }
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
      if (listeners.size === 0) clearInterval(timer);
    };
  },
};
