import type { Passkey } from '@emmaus/contracts/passkeys';
import { useQuery } from '@tanstack/react-query';
import Info from 'lucide-react-native/icons/info';
import KeyRound from 'lucide-react-native/icons/key-round';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SkeletonCards } from '@/components/Skeleton';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import { useServices } from '@/services/ServicesContext';

import { fetchPasskeys, passkeyKeys } from '../../data/passkeys.repository';
import { PasskeyGate } from '../components/PasskeyGate';
import { PasskeyList } from '../components/PasskeyList';
import { RemovePasskeyDialog } from '../components/RemovePasskeyDialog';
import { SharedPhoneBanner } from '../components/SharedPhoneBanner';
import { useAddPasskey } from '../hooks/useAddPasskey';
import { useIsPasskeySupported } from '../hooks/useIsPasskeySupported';

function AddPasskeySection({ isSupported }: { isSupported: boolean }) {
  const addition = useAddPasskey();
  if (!isSupported) {
    return (
      <Banner
        icon={Info}
        tone="neutral"
        message="This phone can’t use passkeys. You can always sign in with an emailed code."
      />
    );
  }
  return (
    <>
      <SharedPhoneBanner />
      <Button
        label="Add a passkey"
        icon={Plus}
        isBusy={addition.isPending}
        onPress={addition.mutate}
      />
    </>
  );
}

function MemberPasskeysScreen() {
  const { backend } = useServices();
  const isSupported = useIsPasskeySupported();
  const [passkeyToRemove, setPasskeyToRemove] = useState<Passkey | null>(null);
  const {
    data: passkeys,
    error,
    refetch,
  } = useQuery({
    queryKey: passkeyKeys.list,
    queryFn: () => fetchPasskeys(backend),
  });

  return (
    <Screen title="Passkeys">
      <ScreenScrollView onRefresh={refetch}>
        {passkeys ? (
          <>
            {passkeys.length > 0 ? (
              <PasskeyList passkeys={passkeys} onRemove={setPasskeyToRemove} />
            ) : (
              <EmptyState
                icon={KeyRound}
                title="No passkeys yet"
                message="With a passkey, you sign in the way you unlock your phone."
              />
            )}
            <AddPasskeySection isSupported={isSupported} />
          </>
        ) : (
          <QueryFallback
            error={error}
            onRetry={refetch}
            skeleton={<SkeletonCards cardCount={2} />}
          />
        )}
      </ScreenScrollView>
      <RemovePasskeyDialog passkey={passkeyToRemove} onClose={() => setPasskeyToRemove(null)} />
    </Screen>
  );
}

export function PasskeysScreen() {
  return (
    <PasskeyGate>
      <MemberPasskeysScreen />
    </PasskeyGate>
  );
}
