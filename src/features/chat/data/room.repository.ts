import {
  createDiscussionContract,
  directChatSchema,
  discussionSchema,
  getOrCreateDirectChatContract,
  roomSchema,
  type DiscussionFields,
} from '@emmaus/contracts/chat';
import { collection, doc, limit, orderBy, query, where } from 'firebase/firestore';

import { createDocumentSource, createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

/** At most 30, so that the ids of one page fit in an `in` filter. */
export const ROOM_PAGE_SIZE = 20;

const roomKeys = {
  room: (roomId: string) => ['rooms', 'byId', roomId],
  discussions: ['rooms', 'discussions'],
  directChats: (userId: string) => ['rooms', 'directChats', userId],
  recentDirectChats: (userId: string) => ['rooms', 'recentDirectChats', userId],
};

export function createRoomSource({ firestore }: Backend, roomId: string) {
  return createDocumentSource(roomKeys.room(roomId), doc(firestore, 'rooms', roomId), roomSchema);
}

/** Most recently active first. */
export function createDiscussionsSource({ firestore }: Backend, rowLimit: number) {
  return createQuerySource(
    roomKeys.discussions,
    query(
      collection(firestore, 'rooms'),
      where('kind', '==', 'discussion'),
      orderBy('lastMessageAt', 'desc'),
      limit(rowLimit),
    ),
    discussionSchema,
  );
}

function queryDirectChats({ firestore }: Backend, userId: string, rowLimit: number) {
  return query(
    collection(firestore, 'rooms'),
    where('memberIds', 'array-contains', userId),
    where('lastMessageAt', '!=', null),
    orderBy('lastMessageAt', 'desc'),
    limit(rowLimit),
  );
}

/** The chats that have a message, most recently active first. */
export function createDirectChatsSource(backend: Backend, userId: string, rowLimit: number) {
  return createQuerySource(
    roomKeys.directChats(userId),
    queryDirectChats(backend, userId, rowLimit),
    directChatSchema,
  );
}

/** The first page of `createDirectChatsSource`, with a limit that does not grow. */
export function createRecentDirectChatsSource(backend: Backend, userId: string) {
  return createQuerySource(
    roomKeys.recentDirectChats(userId),
    queryDirectChats(backend, userId, ROOM_PAGE_SIZE),
    directChatSchema,
  );
}

export async function createDiscussion(
  backend: Backend,
  roomId: string,
  fields: DiscussionFields,
): Promise<void> {
  await callFunction(backend, createDiscussionContract, { roomId, ...fields });
}

/** Returns the room id. */
export async function getOrCreateDirectChat(backend: Backend, userId: string): Promise<string> {
  const { roomId } = await callFunction(backend, getOrCreateDirectChatContract, { userId });
  return roomId;
}
