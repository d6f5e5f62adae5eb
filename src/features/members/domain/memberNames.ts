import { isolateText } from '@/core/domain/displayText';

export const DELETED_MEMBER_NAME = 'Deleted member';

/** The same for a blocked, a suspended and a deleted member, so that it discloses none of them. */
export const UNAVAILABLE_MEMBER_NAME = 'Unavailable member';

/** A name for use inside a sentence, or "this member" when it is unknown. */
export function formatInlineName(displayName: string | null | undefined): string {
  return isolateText(displayName ?? 'this member');
}
