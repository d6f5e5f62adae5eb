import type { Addressee } from '@emmaus/contracts/wall';
import { useMemo, useState } from 'react';

import { useMember } from '@/features/auth/presentation/hooks/useAccount';

import { usePostList } from './usePostList';
import { partitionFeed } from '../../domain/feed';

/** The live wall, in which other members' new posts wait until `showPendingPosts` is called. */
export function useWallFeed(addressee: Addressee | null) {
  const { id: userId } = useMember();
  const list = usePostList(addressee && { field: 'addressee', value: addressee });
  const [cutoff, setCutoff] = useState({ addressee, shownUntil: 0 });
  const shownUntil = cutoff.addressee === addressee ? cutoff.shownUntil : 0;

  const feed = useMemo(
    () => list.data && partitionFeed(list.data, shownUntil, userId),
    [list.data, shownUntil, userId],
  );

  const newestTime = list.data?.[0]?.createdAt ?? 0;
  const showPendingPosts = () => setCutoff({ addressee, shownUntil: newestTime });
  if (feed?.pendingCount === 0 && newestTime > shownUntil) showPendingPosts();

  return {
    list: { ...list, data: feed?.shownPosts },
    pendingCount: feed?.pendingCount ?? 0,
    shownUntil,
    showPendingPosts,
  };
}
