import { canEditPost, type Post, type Reply } from '@emmaus/contracts/wall';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useCallback, useState } from 'react';

import type { SheetAction } from '@/components/ActionSheet';
import { createCopyAction } from '@/core/presentation/createCopyAction';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useContentMenu } from '@/features/reports/presentation/hooks/useContentMenu';
import { useServices } from '@/services/ServicesContext';

import { DeletionDialog, type DeletionTarget } from '../components/DeletionDialog';

function createEditAction(post: Post): SheetAction {
  return { label: 'Edit post', icon: Pencil, onPress: () => router.push(`/posts/${post.id}/edit`) };
}

/** The menus of a screen's posts and replies. Both openers are stable, so rows stay memoized. */
export function useWallMenu(onPostDeleted?: () => void) {
  const { clock } = useServices();
  const { id: userId } = useMember();
  const { openMenu, menu: contentMenu } = useContentMenu();
  const [deletionTarget, setDeletionTarget] = useState<DeletionTarget | null>(null);

  const createDeleteAction = useCallback(
    (target: DeletionTarget): SheetAction => ({
      label: `Delete ${target.type}`,
      icon: Trash,
      isDestructive: true,
      onPress: () => setDeletionTarget(target),
    }),
    [],
  );

  const openPostMenu = useCallback(
    (post: Post) =>
      openMenu({
        title: 'Post',
        target: { targetType: 'post', targetId: post.id, parentId: null },
        authorId: post.authorId,
        actions: [
          ...(canEditPost(post, userId, clock.getTime()) ? [createEditAction(post)] : []),
          createCopyAction(post.text),
          ...(post.authorId === userId ? [createDeleteAction({ type: 'post', post })] : []),
        ],
      }),
    [openMenu, userId, clock, createDeleteAction],
  );

  const openReplyMenu = useCallback(
    (reply: Reply) =>
      openMenu({
        title: 'Reply',
        target: { targetType: 'reply', targetId: reply.id, parentId: reply.postId },
        authorId: reply.authorId,
        actions: [
          createCopyAction(reply.text),
          ...(reply.authorId === userId ? [createDeleteAction({ type: 'reply', reply })] : []),
        ],
      }),
    [openMenu, userId, createDeleteAction],
  );

  const menu = (
    <>
      {contentMenu}
      {deletionTarget && (
        <DeletionDialog
          target={deletionTarget}
          onClosed={(wasDeleted) => {
            setDeletionTarget(null);
            if (wasDeleted && deletionTarget.type === 'post') onPostDeleted?.();
          }}
        />
      )}
    </>
  );
  return { openPostMenu, openReplyMenu, menu };
}
