import { useCallback } from 'react';

import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';

/** The predicate is false across a block in either direction. `null` is a deleted member. */
export function useIsMemberVisible(): (userId: string | null) => boolean {
  const hiddenUserIds = useOptionalMember()?.hiddenUserIds;
  return useCallback(
    (userId) => userId === null || !hiddenUserIds?.includes(userId),
    [hiddenUserIds],
  );
}
