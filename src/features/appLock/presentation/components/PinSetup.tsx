import { useState } from 'react';

import { showErrorToast } from '@/core/presentation/showErrorToast';

import { PinEntry } from './PinEntry';
import { useLockSettings } from '../hooks/useLockSettings';

/** Asks for a new PIN twice, and turns the lock on with it. */
export function PinSetup({ onSaved }: { onSaved: () => void }) {
  const { enableLock } = useLockSettings();
  const [firstPin, setFirstPin] = useState<string | null>(null);
  const [hasMismatch, setHasMismatch] = useState(false);

  async function choosePin(pin: string): Promise<void> {
    setHasMismatch(false);
    setFirstPin(pin);
  }

  async function confirmPin(pin: string): Promise<void> {
    if (pin === firstPin) return enableLock(pin).then(onSaved, showErrorToast);
    setHasMismatch(true);
    setFirstPin(null);
  }

  return firstPin === null ? (
    <PinEntry
      title="Choose a PIN"
      hint="Not a birthday or this phone’s code."
      error={hasMismatch ? 'Those didn’t match. Choose again.' : undefined}
      onComplete={choosePin}
    />
  ) : (
    <PinEntry title="Enter it once more" hint="A PIN can’t be recovered." onComplete={confirmPin} />
  );
}
