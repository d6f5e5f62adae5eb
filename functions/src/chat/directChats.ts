import {
  directChatSchema,
  getDirectChatId,
  getMessageAllowance,
  getOrCreateDirectChatContract,
} from '@emmaus/contracts/chat';
import { parseDocument } from '@emmaus/contracts/document';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { createMembership, rooms } from './rooms';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { getPrivateProfile, getProfile } from '../core/profiles';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

async function canReceiveFrom(recipientId: string, senderId: string): Promise<boolean> {
  const [profile, privateProfile] = await Promise.all([
    getProfile(recipientId),
    getPrivateProfile(recipientId),
  ]);
  return (
    profile?.status === 'active' &&
    privateProfile?.ageGroup === 'adult' &&
    privateProfile.acceptsDirectChats &&
    !privateProfile.hiddenUserIds.includes(senderId)
  );
}

/** `recipientId` is `null` for a deleted account. */
export async function assertMayChatDirectly(
  senderId: string,
  recipientId: string | null,
): Promise<void> {
  const [sender, isRecipientAvailable] = await Promise.all([
    getPrivateProfile(senderId),
    recipientId !== null && canReceiveFrom(recipientId, senderId),
  ]);
  if (sender?.ageGroup !== 'adult') {
    throw new RefusalError('adults-only', 'ageGroup of the caller must be adult');
  }
  if (!sender.acceptsDirectChats) {
    throw new RefusalError('direct-chats-off', 'acceptsDirectChats of the caller must be true');
  }
  // One refusal for every cause, so that the sender can detect neither a minor nor a block.
  if (!isRecipientAvailable) {
    throw new RefusalError('direct-chat-unavailable', 'the recipient takes no direct message');
  }
}

/** Returns the fields that one more message changes, or throws `awaiting-reply`. */
export async function requireMessageAllowance(
  transaction: Transaction,
  roomId: string,
  senderId: string,
) {
  const chat = parseDocument(directChatSchema, await transaction.get(rooms.doc(roomId)));
  const allowance = getMessageAllowance(chat, senderId);
  if (allowance <= 0) {
    throw new RefusalError('awaiting-reply', `${chat.unansweredCount} messages are unanswered`);
  }
  return allowance === Infinity
    ? { unansweredCount: null }
    : { creatorId: senderId, unansweredCount: FieldValue.increment(1) };
}

export const getOrCreateDirectChat = defineCallable({
  contract: getOrCreateDirectChatContract,
  authorize: requireMember,
  async handle({ userId }, caller) {
    if (userId === caller.id) {
      throw new RefusalError('cannot-target-self', 'userId must differ from the id of the caller');
    }
    await assertMayChatDirectly(caller.id, userId);

    const roomId = getDirectChatId(caller.id, userId);
    const memberIds = [caller.id, userId].sort();
    await firestore.runTransaction(async (transaction) => {
      const storedRoom = await transaction.get(rooms.doc(roomId));
      if (storedRoom.exists) return;

      const quota = await requireQuota(transaction, 'directChats', caller.id);
      quota.recordUse();
      transaction.create(storedRoom.ref, {
        kind: 'direct',
        title: null,
        topic: null,
        creatorId: null,
        memberIds,
        memberCount: memberIds.length,
        unansweredCount: 0,
        lastMessageAt: null,
        lastSenderId: null,
        createdAt: FieldValue.serverTimestamp(),
      });
      for (const memberId of memberIds) {
        createMembership(transaction, { id: roomId, kind: 'direct' }, memberId);
      }
    });
    return { roomId };
  },
});
