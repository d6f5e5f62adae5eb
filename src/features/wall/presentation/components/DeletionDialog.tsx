import type { Post, Reply } from '@emmaus/contracts/wall';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { showToast } from '@/components/Toast';
import { useServices } from '@/services/ServicesContext';

import { deletePost } from '../../data/post.repository';
import { deleteReply } from '../../data/reply.repository';

export type DeletionTarget = { type: 'post'; post: Post } | { type: 'reply'; reply: Reply };

function describeLoss(target: DeletionTarget): string {
  if (target.type === 'reply') return 'Your reply will be erased for everyone.';
  return target.post.liveTalkId
    ? 'Your live talk will be canceled, and this post and any replies erased for everyone.'
    : 'Your post and any replies to it will be erased for everyone.';
}

interface DeletionDialogProps {
  target: DeletionTarget;
  onClosed: (wasDeleted: boolean) => void;
}

/** Opens when it mounts. */
export function DeletionDialog({ target, onClosed }: DeletionDialogProps) {
  const { backend } = useServices();
  const [isDismissed, setIsDismissed] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      target.type === 'post'
        ? deletePost(backend, target.post.id)
        : deleteReply(backend, target.reply),
    onSuccess: () => showToast(`Your ${target.type} is deleted.`),
  });
  return (
    <ConfirmDialog
      title={`Delete this ${target.type}?`}
      message={`${describeLoss(target)} This can’t be undone.`}
      confirmLabel="Delete"
      isOpen={!isDismissed && !deletion.isSuccess}
      isBusy={deletion.isPending}
      onConfirm={deletion.mutate}
      onClose={() => setIsDismissed(true)}
      onClosed={() => onClosed(deletion.isSuccess)}
    />
  );
}
