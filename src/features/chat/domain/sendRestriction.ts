import { getMessageAllowance, getOtherMemberId, type Room } from '@emmaus/contracts/chat';

/** Why a room shows no composer. The phone never learns a reason that lies with the recipient. */
export type SendRestriction =
  'not-joined' | 'recipient-deleted' | 'direct-chats-off' | 'awaiting-reply';

interface Sender {
  id: string;
  acceptsDirectChats: boolean;
}

export function getSendRestriction(
  room: Room,
  sender: Sender,
  hasJoined: boolean,
): SendRestriction | null {
  if (room.kind === 'discussion') return hasJoined ? null : 'not-joined';
  if (getOtherMemberId(room, sender.id) === null) return 'recipient-deleted';
  if (!sender.acceptsDirectChats) return 'direct-chats-off';
  return getMessageAllowance(room, sender.id) > 0 ? null : 'awaiting-reply';
}
