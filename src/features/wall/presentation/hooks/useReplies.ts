import type { Post } from '@emmaus/contracts/wall';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { useIsAuthorVisible } from './useIsAuthorVisible';
import { createReplyListSource } from '../../data/reply.repository';
import { storedSeenReplyTimes } from '../../data/wall.storage';

const PAGE_SIZE = 40;

/** The latest replies to `post`, oldest first. On the member's own post, it marks them as seen. */
export function useReplies({ id: postId, authorId, lastReplyAt }: Post) {
  const { backend } = useServices();
  const list = useLiveList({
    createSource: (rowLimit) => createReplyListSource(backend, postId, rowLimit),
    pageSize: PAGE_SIZE,
    isVisible: useIsAuthorVisible(),
  });
  const replies = useMemo(() => list.data?.toReversed(), [list.data]);

  const { updateValue: updateSeenReplyTimes } = useStoredValue(storedSeenReplyTimes);
  const shouldMarkSeen = useMember().id === authorId && replies !== undefined;
  useFocusEffect(
    useCallback(() => {
      if (!shouldMarkSeen || lastReplyAt === null) return;
      void updateSeenReplyTimes((times) => ({ ...times, [postId]: lastReplyAt }));
    }, [shouldMarkSeen, postId, lastReplyAt, updateSeenReplyTimes]),
  );

  return { ...list, data: replies };
}
