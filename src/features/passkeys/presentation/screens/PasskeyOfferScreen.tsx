import KeyRound from 'lucide-react-native/icons/key-round';

import { Button } from '@/components/Button';
import { navigateBack } from '@/components/screen/navigateBack';
import { SignInLayout } from '@/features/auth/presentation/components/SignInLayout';

import { PasskeyGate } from '../components/PasskeyGate';
import { SharedPhoneBanner } from '../components/SharedPhoneBanner';
import { useAddPasskey } from '../hooks/useAddPasskey';

export function PasskeyOfferScreen() {
  const addition = useAddPasskey();

  function addPasskey() {
    addition.mutate(undefined, { onSuccess: (isAdded) => isAdded && navigateBack() });
  }

  return (
    <PasskeyGate>
      <SignInLayout
        title="Skip the code next time"
        message="With a passkey, you sign in the way you unlock your phone."
      >
        <SharedPhoneBanner />
        <Button
          label="Add a passkey"
          icon={KeyRound}
          isBusy={addition.isPending}
          onPress={addPasskey}
        />
        <Button label="Not now" variant="secondary" onPress={navigateBack} />
      </SignInLayout>
    </PasskeyGate>
  );
}
