import { isolateText } from '@/core/domain/displayText';

import { useProfile } from './useProfile';

/** A member's name for use inside a sentence, or "this member" when it is unknown. */
export function useInlineName(userId: string | null): string {
  return isolateText(useProfile(userId).data?.displayName ?? 'this member');
}
