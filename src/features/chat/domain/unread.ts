import type { Room, RoomMembership } from '@emmaus/contracts/chat';

type RoomActivity = Pick<Room, 'lastMessageAt' | 'lastSenderId'>;
type ReadState = Pick<RoomMembership, 'userId' | 'lastReadAt'>;

/** Whether a joined room ends with an unread message by another member who is not hidden. */
export function hasUnreadMessage(
  { lastMessageAt, lastSenderId }: RoomActivity,
  membership: ReadState | null | undefined,
  isMemberVisible: (userId: string | null) => boolean,
): boolean {
  if (!membership || lastMessageAt === null) return false;
  return (
    lastMessageAt > membership.lastReadAt &&
    lastSenderId !== membership.userId &&
    isMemberVisible(lastSenderId)
  );
}
