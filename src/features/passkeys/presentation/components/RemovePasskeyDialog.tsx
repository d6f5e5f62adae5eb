import type { Passkey } from '@emmaus/contracts/passkeys';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { useServices } from '@/services/ServicesContext';

import { deletePasskey, passkeyKeys } from '../../data/passkeys.repository';

interface RemovePasskeyDialogProps {
  /** The dialog is open while this is set. */
  passkey: Passkey | null;
  onClose: () => void;
}

export function RemovePasskeyDialog({ passkey, onClose }: RemovePasskeyDialogProps) {
  const services = useServices();
  const queryClient = useQueryClient();
  const removal = useMutation({
    mutationFn: (target: Passkey) => deletePasskey(services, target),
    onSuccess(_result, { credentialId }) {
      queryClient.setQueryData<Passkey[]>(passkeyKeys.list, (passkeys) =>
        passkeys?.filter((listedPasskey) => listedPasskey.credentialId !== credentialId),
      );
      onClose();
    },
  });
  return (
    <ConfirmDialog
      title="Remove this passkey?"
      message="It will no longer sign you in, and emailed codes will still work. If it stays in your password manager, delete it there too."
      confirmLabel="Remove passkey"
      isOpen={passkey !== null}
      isBusy={removal.isPending}
      onConfirm={() => passkey && removal.mutate(passkey)}
      onClose={onClose}
    />
  );
}
