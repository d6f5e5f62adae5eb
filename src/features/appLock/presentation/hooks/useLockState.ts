import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@/services/ServicesContext';

/** Starts locked, and locks after `lockTimeoutMs` in the background. With `null` it never locks. */
export function useLockState(lockTimeoutMs: number | null) {
  const { clock, screenPrivacy } = useServices();
  const [isLocked, setIsLocked] = useState(lockTimeoutMs !== null);
  const [isActive, setIsActive] = useState(true);
  const backgroundedAt = useRef<number | null>(null);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsActive(appState === 'active');
      // On iOS, `inactive` is the app switcher, but also every permission prompt.
      if (lockTimeoutMs === null || appState === 'inactive') return;

      if (appState === 'background') {
        backgroundedAt.current ??= clock.getTime();
        screenPrivacy.closeInAppBrowser();
      } else if (backgroundedAt.current !== null) {
        const elapsedMs = clock.getTime() - backgroundedAt.current;
        backgroundedAt.current = null;
        // A negative duration means that the clock was set back.
        if (elapsedMs >= lockTimeoutMs || elapsedMs < 0) setIsLocked(true);
      }
    });
    return () => subscription.remove();
  }, [clock, lockTimeoutMs, screenPrivacy]);

  return { isActive, isLocked, setIsLocked };
}
