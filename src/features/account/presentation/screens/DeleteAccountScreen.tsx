import { useMutation } from '@tanstack/react-query';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useEffect, useState } from 'react';

import { Button } from '@/components/Button';
import { Checkbox } from '@/components/Checkbox';
import { navigateBack } from '@/components/screen/navigateBack';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { showToast } from '@/components/Toast';
import { AccountNotice } from '@/features/auth/presentation/components/AccountNotice';
import { useAccount } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { deleteAccount } from '../../data/accountData.repository';
import { DeletionDialog } from '../components/DeletionDialog';
import { DeletionSummary } from '../components/DeletionSummary';

const INVITATION = {
  icon: UserRoundX,
  title: 'Sign in first',
  message: 'We need to know which account is yours before we can delete it.',
};

export function DeleteAccountScreen() {
  const { backend, passkeys } = useServices();
  const { status } = useAccount();
  const [shouldEraseMessageText, setShouldEraseMessageText] = useState(false);
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteAccount(backend, { shouldEraseMessageText }),
    onSuccess: (deletedPasskeys) =>
      Promise.all(deletedPasskeys.map((passkey) => passkeys.removeCredential(passkey))),
  });

  const isDeleted = !deletion.isIdle && status === 'visitor';
  useEffect(() => {
    if (!isDeleted) return;
    showToast('Your account has been deleted. Go in peace.');
    navigateBack();
  }, [isDeleted]);

  return (
    <Screen title="Delete account">
      <ScreenScrollView>
        {status === 'active' || status === 'suspended' ? (
          <>
            <DeletionSummary isSuspended={status === 'suspended'} />
            <Checkbox
              label="Also erase the text of my messages"
              value={shouldEraseMessageText}
              onChange={setShouldEraseMessageText}
            />
            <Button
              label="Delete my account"
              variant="destructive"
              onPress={() => setIsConfirming(true)}
            />
            <DeletionDialog
              isOpen={isConfirming}
              isBusy={deletion.isPending}
              onConfirm={deletion.mutate}
              onClose={() => setIsConfirming(false)}
            />
          </>
        ) : (
          <AccountNotice invitation={INVITATION} />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
