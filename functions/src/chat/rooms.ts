import { roomSchema, type Room } from '@emmaus/contracts/chat';
import { joinIds, parseDocument } from '@emmaus/contracts/document';
import { FieldValue, GrpcStatus, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { hasErrorCode } from '../core/callable';
import { RefusalError } from '../core/RefusalError';

export const rooms = firestore.collection('rooms');
export const roomMemberships = firestore.collection('roomMemberships');

export function getMessagesRef(roomId: string) {
  return rooms.doc(roomId).collection('messages');
}

export function getMembershipRef(roomId: string, userId: string) {
  return roomMemberships.doc(joinIds(roomId, userId));
}

export function queryDiscussionsByCreator(userId: string) {
  return rooms.where('kind', '==', 'discussion').where('creatorId', '==', userId);
}

export function queryMessagesBySender(userId: string) {
  return firestore.collectionGroup('messages').where('senderId', '==', userId);
}

function createMissingRoomError(): RefusalError {
  return new RefusalError('not-found', 'roomId names no room that the caller can read');
}

export async function requireRoomMembership(roomId: string, userId: string): Promise<Room> {
  const [roomSnapshot, membership] = await firestore.getAll(
    rooms.doc(roomId),
    getMembershipRef(roomId, userId),
  );
  if (!roomSnapshot?.exists) throw createMissingRoomError();

  const room = parseDocument(roomSchema, roomSnapshot);
  if (membership?.exists) return room;
  // Any other refusal would reveal whether two members have a direct chat.
  if (room.kind === 'direct') throw createMissingRoomError();
  throw new RefusalError('not-room-member', 'the caller has not joined roomId');
}

/**
 * For a transaction that updates a room without reading it: a read would lock the room, and make
 * its members wait for each other. Throws `not-found` when the room does not exist.
 */
export async function runRoomTransaction(
  update: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  try {
    await firestore.runTransaction(update);
  } catch (error) {
    throw hasErrorCode(error, GrpcStatus.NOT_FOUND) ? createMissingRoomError() : error;
  }
}

export function createMembership(
  transaction: Transaction,
  room: Pick<Room, 'id' | 'kind'>,
  userId: string,
): void {
  transaction.set(getMembershipRef(room.id, userId), {
    roomId: room.id,
    roomKind: room.kind,
    userId,
    joinedAt: FieldValue.serverTimestamp(),
    lastReadAt: FieldValue.serverTimestamp(),
  });
}
