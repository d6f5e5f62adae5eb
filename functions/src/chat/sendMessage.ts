import {
  getOtherMemberId,
  sendMessageContract,
  type OutgoingMessage,
} from '@emmaus/contracts/chat';
import type { Profile } from '@emmaus/contracts/profile';
import { FieldValue } from 'firebase-admin/firestore';

import { assertMayChatDirectly, requireMessageAllowance } from './directChats';
import { getMessagesRef, requireRoomMembership, rooms, runRoomTransaction } from './rooms';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';
import { assertMayPublish } from '../moderation/publishGuard';

async function storeMessage(
  { roomId, messageId, text }: OutgoingMessage,
  sender: Profile,
): Promise<void> {
  const [room] = await Promise.all([
    requireRoomMembership(roomId, sender.id),
    assertMayPublish(sender, [text]),
  ]);
  if (room.kind === 'direct') {
    await assertMayChatDirectly(sender.id, getOtherMemberId(room, sender.id));
  }

  const isUnanswered = room.kind === 'direct' && room.unansweredCount !== null;
  await runRoomTransaction(async (transaction) => {
    const quota = await requireQuota(transaction, 'messages', sender.id);
    const allowanceFields = isUnanswered
      ? await requireMessageAllowance(transaction, roomId, sender.id)
      : {};

    quota.recordUse();
    transaction.create(getMessagesRef(roomId).doc(messageId), {
      roomId,
      senderId: sender.id,
      text,
      isErased: false,
      sentAt: FieldValue.serverTimestamp(),
    });
    transaction.update(rooms.doc(roomId), {
      ...allowanceFields,
      lastMessageAt: FieldValue.serverTimestamp(),
      lastSenderId: sender.id,
    });
  });
}

export const sendMessage = defineCallable({
  contract: sendMessageContract,
  authorize: requireMember,
  // A cold start takes several seconds, and a message should arrive within two.
  options: { minInstances: 1 },
  async handle(message, sender) {
    try {
      await storeMessage(message, sender);
    } catch (error) {
      // A retry of a stored message succeeds, even at the limit. Checking for one only after a
      // failure saves every first attempt a read.
      const storedMessage = await getMessagesRef(message.roomId).doc(message.messageId).get();
      if (storedMessage.get('senderId') === sender.id) return;
      if (!storedMessage.exists || error instanceof RefusalError) throw error;
      throw new RefusalError('not-owner', 'messageId names a message of another member');
    }
  },
});
