import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';

import { storedLockTimeoutMs } from '../../data/appLock.storage';
import { deletePin, savePin } from '../../data/pin.repository';

export function useLockSettings() {
  const { secureStorage } = useServices();
  const { value: lockTimeoutMs, isLoaded, updateValue } = useStoredValue(storedLockTimeoutMs);

  /** Also replaces an existing PIN. */
  async function enableLock(pin: string): Promise<void> {
    await savePin(secureStorage, pin);
    await updateValue((timeoutMs) => timeoutMs ?? 0);
  }

  async function disableLock(): Promise<void> {
    await updateValue(() => null);
    // A PIN that could not be deleted is never read again, and the next one replaces it.
    await deletePin(secureStorage).catch(() => {});
  }

  return {
    lockTimeoutMs,
    isLoaded,
    enableLock,
    disableLock,
    setLockTimeout: (timeoutMs: number) => updateValue(() => timeoutMs),
  };
}
