import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

import { Button } from '@/components/Button';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useServices } from '@/services/ServicesContext';

import { cancelRegistration } from '../../data/account.repository';
import { useAccount } from '../hooks/useAccount';

/**
 * Asks before the back button, the back gesture or Android back leaves profile setup, which would
 * keep an address stored without consent.
 */
export function LeaveSetupDialog() {
  const { backend } = useServices();
  const { status } = useAccount();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const cancellation = useMutation({ mutationFn: () => cancelRegistration(backend) });
  usePreventRemove(status === 'needsProfile', ({ data }) => setBlockedAction(data.action));

  return (
    <ConfirmDialog
      title="Leave without joining?"
      message="We’ll erase your email address and what you entered here. You can keep reading as a visitor."
      confirmLabel="Erase and leave"
      cancelLabel="Keep going"
      isOpen={blockedAction !== null}
      isBusy={cancellation.isPending}
      onConfirm={cancellation.mutate}
      onClose={() => setBlockedAction(null)}
    >
      {/* Without it, a person who is offline could not reach the Bible or the helplines. */}
      {cancellation.isError && (
        <Button
          label="Leave and decide later"
          variant="plain"
          onPress={() => blockedAction && navigation.dispatch(blockedAction)}
        />
      )}
    </ConfirmDialog>
  );
}
