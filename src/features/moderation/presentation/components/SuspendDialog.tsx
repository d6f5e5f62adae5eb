import type { Suspension } from '@emmaus/contracts/moderation';
import { useState } from 'react';

import { ChipField } from '@/components/ChipRow';
import { ConfirmDialog } from '@/components/ConfirmDialog';
import type { SheetProps } from '@/components/Sheet';
import { useInlineName } from '@/features/members/presentation/hooks/useInlineName';

import { useSuspendMember } from '../hooks/useModerationActions';

type RemovalScope = Suspension['removalScope'];

const DEFAULT_SCOPE: RemovalScope = 'reported';
const SCOPE_OPTIONS = [
  { value: 'none', label: 'Nothing' },
  { value: 'reported', label: 'Reported items' },
  { value: 'all', label: 'Everything' },
] as const;

export const SCOPE_HINTS: Record<RemovalScope, string> = {
  none: 'What they wrote stays, without their name.',
  reported: 'Each of their items with an open report is removed. This can’t be undone.',
  all: 'Their photo, bio, posts, replies and messages are removed, and the discussions they started. This can’t be undone.',
};

interface SuspendDialogProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  userId: string;
}

export function SuspendDialog({ userId, isOpen, onClose }: SuspendDialogProps) {
  const name = useInlineName(userId);
  const suspension = useSuspendMember('Member suspended');
  const [removalScope, setRemovalScope] = useState(DEFAULT_SCOPE);
  return (
    <ConfirmDialog
      title={`Suspend ${name}?`}
      message="They lose Talk, Write and Friends Near at once, and their live talks are canceled. This closes every report about them. You can reinstate them later."
      confirmLabel="Suspend member"
      isOpen={isOpen}
      isBusy={suspension.isPending}
      onConfirm={() => suspension.mutate({ userId, removalScope }, { onSuccess: onClose })}
      onClose={onClose}
      onClosed={() => setRemovalScope(DEFAULT_SCOPE)}
    >
      <ChipField
        label="Also remove"
        hint={SCOPE_HINTS[removalScope]}
        options={SCOPE_OPTIONS}
        value={removalScope}
        onChange={setRemovalScope}
      />
    </ConfirmDialog>
  );
}
