import { useLiveList } from '@/core/presentation/hooks/useLiveList';
import { useServices } from '@/services/ServicesContext';

import { useIsAuthorVisible } from './useIsAuthorVisible';
import { createPostListSource, type PostFilter } from '../../data/post.repository';

const PAGE_SIZE = 20;

export function usePostList(filter: PostFilter) {
  const { backend } = useServices();
  return useLiveList({
    createSource: (rowLimit) => createPostListSource(backend, filter, rowLimit),
    pageSize: PAGE_SIZE,
    isVisible: useIsAuthorVisible(),
  });
}
