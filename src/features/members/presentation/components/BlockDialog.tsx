import BellOff from 'lucide-react-native/icons/bell-off';
import Undo2 from 'lucide-react-native/icons/undo-2';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { Note } from '@/components/Note';
import type { SheetProps } from '@/components/Sheet';

import { useBlockMember } from '../hooks/useBlockMember';
import { useInlineName } from '../hooks/useInlineName';

interface BlockDialogProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  userId: string;
}

export function BlockDialog({ userId, isOpen, onClose }: BlockDialogProps) {
  const name = useInlineName(userId);
  const block = useBlockMember('Blocked. You won’t see each other.');
  return (
    <ConfirmDialog
      title={`Block ${name}?`}
      message="You won’t see each other in Friends Near, Talk or on the wall, and neither of you can message the other."
      confirmLabel="Block"
      isOpen={isOpen}
      isBusy={block.isPending}
      onConfirm={() => block.mutate(userId, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Note icon={BellOff}>We don’t tell them.</Note>
      <Note icon={Undo2}>To undo it, open Blocked members in Profile.</Note>
    </ConfirmDialog>
  );
}
