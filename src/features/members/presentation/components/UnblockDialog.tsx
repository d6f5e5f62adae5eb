import type { Block } from '@emmaus/contracts/blocks';
import { useMutation } from '@tanstack/react-query';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { SheetProps } from '@/components/Sheet';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

import { unblockMember } from '../../data/block.repository';
import { formatInlineName } from '../../domain/memberNames';

interface UnblockDialogProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  block: Block;
}

export function UnblockDialog({ block, isOpen, onClose }: UnblockDialogProps) {
  const { backend } = useServices();
  const unblock = useMutation({
    mutationFn: () => unblockMember(backend, block.blockedId),
    onSuccess() {
      onClose();
      showToast('Unblocked');
    },
  });
  return (
    <ConfirmDialog
      title={`Unblock ${formatInlineName(block.blockedDisplayName)}?`}
      message="They may see your profile and what you write again, message you, and find you in Friends Near. We don’t tell them."
      confirmLabel="Unblock"
      isDestructive={false}
      isOpen={isOpen}
      isBusy={unblock.isPending}
      onConfirm={unblock.mutate}
      onClose={onClose}
    />
  );
}
