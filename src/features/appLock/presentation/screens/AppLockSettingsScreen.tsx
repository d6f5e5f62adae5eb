import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { showToast } from '@/components/Toast';

import { LockOptions } from '../components/LockOptions';
import { PinCheck } from '../components/PinCheck';
import { PinSetup } from '../components/PinSetup';
import { useLockSettings } from '../hooks/useLockSettings';

type Step = 'options' | 'choosePin' | 'verifyToChange' | 'verifyToDisable';

export function AppLockSettingsScreen() {
  const { disableLock } = useLockSettings();
  const [step, setStep] = useState<Step>('options');
  const isEnteringPin = step !== 'options';
  usePreventRemove(isEnteringPin, () => setStep('options'));

  function finishStep(message: string): void {
    setStep('options');
    showToast(message);
  }

  return (
    <Screen title="App lock">
      <ScreenScrollView contentContainerStyle={isEnteringPin && styles.centered}>
        {step === 'options' && (
          <LockOptions
            onToggle={(isEnabled) => setStep(isEnabled ? 'choosePin' : 'verifyToDisable')}
            onChangePin={() => setStep('verifyToChange')}
          />
        )}
        {step === 'choosePin' && <PinSetup onSaved={() => finishStep('Your PIN is set.')} />}
        {step === 'verifyToChange' && (
          <PinCheck title="Enter your current PIN" onVerified={() => setStep('choosePin')} />
        )}
        {step === 'verifyToDisable' && (
          <PinCheck
            title="Enter your PIN to turn it off"
            onVerified={() => disableLock().then(() => finishStep('App lock is off.'))}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
});
