import {
  getMessagesRef,
  queryDiscussionsByCreator,
  queryMessagesBySender,
  roomMemberships,
  rooms,
} from './rooms';
import { firestore } from '../core/admin';
import { deleteMatchingDocuments, drainQuery } from '../core/memberData';
import { cancelTalksInRoom } from '../liveTalks/cancellation';

/** Also points the room at its newest remaining message, so that no unread mark is left behind. */
async function removeMessages(roomId: string, messageIds: string[]): Promise<void> {
  const messagesRef = getMessagesRef(roomId);
  await firestore.runTransaction(async (transaction) => {
    const room = await transaction.get(rooms.doc(roomId));
    const newestMessages = await transaction.get(
      messagesRef.orderBy('sentAt', 'desc').limit(messageIds.length + 1),
    );
    for (const messageId of messageIds) transaction.delete(messagesRef.doc(messageId));
    if (!room.exists) return;

    const lastMessage = newestMessages.docs.find(({ id }) => !messageIds.includes(id));
    const emptyRoomTime = room.get('kind') === 'discussion' ? room.get('createdAt') : null;
    transaction.update(room.ref, {
      lastMessageAt: lastMessage?.get('sentAt') ?? emptyRoomTime,
      lastSenderId: lastMessage?.get('senderId') ?? null,
    });
  });
}

export function removeMessage(roomId: string, messageId: string): Promise<void> {
  return removeMessages(roomId, [messageId]);
}

/** Idempotent, so a second call completes one that was interrupted. */
export async function removeDiscussion(roomId: string): Promise<void> {
  // The room goes first: without it, nobody can read, send, join or schedule.
  await rooms.doc(roomId).delete();
  await cancelTalksInRoom(roomId);
  await deleteMatchingDocuments(roomMemberships.where('roomId', '==', roomId));
  await deleteMatchingDocuments(getMessagesRef(roomId));
}

/** Removes the discussions that `userId` started, and that member's messages in every other room. */
export async function removeChatContentByAuthor(userId: string): Promise<void> {
  await drainQuery(queryDiscussionsByCreator(userId), async (discussions) => {
    for (const discussion of discussions) await removeDiscussion(discussion.id);
  });
  await drainQuery(queryMessagesBySender(userId), async (messages) => {
    const roomIds = new Set<string>(messages.map((message) => message.get('roomId')));
    for (const roomId of roomIds) {
      const roomMessages = messages.filter((message) => message.get('roomId') === roomId);
      const messageIds = roomMessages.map(({ id }) => id);
      await removeMessages(roomId, messageIds);
    }
  });
}
