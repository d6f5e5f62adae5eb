import { FieldValue } from 'firebase-admin/firestore';

import {
  getMessagesRef,
  queryDiscussionsByCreator,
  queryMessagesBySender,
  roomMemberships,
  rooms,
} from './rooms';
import { firestore } from '../core/admin';
import { deleteMatchingDocuments, drainQuery, exportMatchingDocuments } from '../core/memberData';

function queryMemberships(userId: string) {
  return roomMemberships.where('userId', '==', userId);
}

export async function exportChatData(userId: string) {
  const [discussions, memberships, messages] = await Promise.all([
    exportMatchingDocuments(queryDiscussionsByCreator(userId), ['title', 'topic', 'createdAt']),
    exportMatchingDocuments(queryMemberships(userId), ['roomId', 'joinedAt', 'lastReadAt']),
    exportMatchingDocuments(queryMessagesBySender(userId), ['roomId', 'text', 'sentAt']),
  ]);
  return { discussions, roomMemberships: memberships, messages };
}

function anonymizeMessages(userId: string, shouldEraseText: boolean): Promise<void> {
  const fields = { senderId: null, ...(shouldEraseText && { text: '', isErased: true }) };
  return drainQuery(queryMessagesBySender(userId), (messages) => {
    const batch = firestore.batch();
    for (const message of messages) batch.update(message.ref, fields);
    return batch.commit();
  });
}

function clearRoomField(fieldName: 'creatorId' | 'lastSenderId', userId: string): Promise<void> {
  return drainQuery(rooms.where(fieldName, '==', userId), (matches) =>
    firestore.runTransaction(async (transaction) => {
      // Another member can have sent a message since the query ran.
      for (const room of await transaction.getAll(...matches.map(({ ref }) => ref))) {
        if (room.get(fieldName) === userId) transaction.update(room.ref, { [fieldName]: null });
      }
    }),
  );
}

function leaveAllRooms(userId: string): Promise<void> {
  return drainQuery(queryMemberships(userId), (matches) =>
    firestore.runTransaction(async (transaction) => {
      const memberships = await transaction.getAll(...matches.map(({ ref }) => ref));
      const joinedRooms = await transaction.getAll(
        ...matches.map((membership) => rooms.doc(membership.get('roomId'))),
      );
      for (const [index, membership] of memberships.entries()) {
        const room = joinedRooms[index];
        transaction.delete(membership.ref);
        if (!membership.exists || !room?.exists) continue;
        transaction.update(room.ref, {
          memberCount: FieldValue.increment(-1),
          memberIds: FieldValue.arrayRemove(userId),
        });
      }
    }),
  );
}

/** Nobody can read a direct chat after both of its members have deleted their accounts. */
function deleteAbandonedDirectChats(): Promise<void> {
  const abandonedChats = rooms.where('kind', '==', 'direct').where('memberCount', '==', 0);
  return drainQuery(abandonedChats, async (chats) => {
    for (const chat of chats) {
      await deleteMatchingDocuments(getMessagesRef(chat.id));
      await chat.ref.delete();
    }
  });
}

/** Afterwards `userId` remains only inside the id of each direct chat that another member keeps. */
export async function eraseChatData(
  userId: string,
  { shouldEraseMessageText }: { shouldEraseMessageText: boolean },
): Promise<void> {
  await leaveAllRooms(userId);
  await deleteAbandonedDirectChats();
  await anonymizeMessages(userId, shouldEraseMessageText);
  await clearRoomField('creatorId', userId);
  await clearRoomField('lastSenderId', userId);
}
