import { idSchema } from '@emmaus/contracts/document';
import type { Post } from '@emmaus/contracts/wall';
import { useLocalSearchParams } from 'expo-router';

import { useLiveQuery, type LiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useServices } from '@/services/ServicesContext';

import { useIsAuthorVisible } from './useIsAuthorVisible';
import { createPostSource } from '../../data/post.repository';

/** The post that the route's `postId` names. It is `null` if missing, removed or across a block. */
export function useRoutePost(): LiveQuery<Post | null> {
  const { backend } = useServices();
  const isAuthorVisible = useIsAuthorVisible();
  const postId = idSchema.safeParse(useLocalSearchParams().postId).data;
  const query = useLiveQuery(postId ? createPostSource(backend, postId) : null);

  const isMissing = !postId || query.error?.code === 'permission-denied';
  const isHidden = !!query.data && !isAuthorVisible(query.data);
  return isMissing || isHidden ? { ...query, data: null, error: null } : query;
}
