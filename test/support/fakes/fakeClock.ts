import type { ClockService } from '@/services/clock/clock.types';

/** Runs with the real clock, from wherever a test has moved it. The server's clock does not move. */
export function createFakeClock() {
  const listeners = new Set<() => void>();
  let offsetMs = 0;

  const clock: ClockService = {
    getTime: () => Date.now() + offsetMs,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  function advanceTime(durationMs: number): void {
    offsetMs += durationMs;
    listeners.forEach((listener) => listener());
  }

  return { ...clock, advanceTime, setTime: (time: number) => advanceTime(time - clock.getTime()) };
}
