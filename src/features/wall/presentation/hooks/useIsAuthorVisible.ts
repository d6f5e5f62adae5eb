import { useCallback } from 'react';

import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';

export function useIsAuthorVisible(): (row: { authorId: string }) => boolean {
  const isMemberVisible = useIsMemberVisible();
  return useCallback(({ authorId }) => isMemberVisible(authorId), [isMemberVisible]);
}
