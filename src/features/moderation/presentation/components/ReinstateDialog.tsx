import type { Profile } from '@emmaus/contracts/profile';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { SheetProps } from '@/components/Sheet';
import { isolateText } from '@/core/domain/displayText';

import { useReinstateMember } from '../hooks/useModerationActions';

interface ReinstateDialogProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  profile: Profile;
}

export function ReinstateDialog({ profile, isOpen, onClose }: ReinstateDialogProps) {
  const reinstatement = useReinstateMember();
  return (
    <ConfirmDialog
      title={`Reinstate ${isolateText(profile.displayName)}?`}
      message="They can talk, write and share their location again right away. Removed content doesn’t come back."
      confirmLabel="Reinstate member"
      isDestructive={false}
      isOpen={isOpen}
      isBusy={reinstatement.isPending}
      onConfirm={() => reinstatement.mutate(profile.id, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}
