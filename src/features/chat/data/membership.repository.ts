import { joinRoomContract, leaveRoomContract, roomMembershipSchema } from '@emmaus/contracts/chat';
import { joinIds } from '@emmaus/contracts/document';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  Timestamp,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createDocumentSource, createQuerySource } from '@/core/data/liveSource';
import { callFunction, runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

const membershipKeys = {
  membership: (userId: string, roomId: string) => ['roomMemberships', userId, 'byRoom', roomId],
  memberships: (userId: string, roomIds: string[]) => ['roomMemberships', userId, 'in', roomIds],
  discussions: (userId: string) => ['roomMemberships', userId, 'discussions'],
};

function queryMemberships({ firestore }: Backend, userId: string) {
  return query(collection(firestore, 'roomMemberships'), where('userId', '==', userId));
}

/** Its data is `null` when the member has not joined. */
export function createMembershipSource({ firestore }: Backend, userId: string, roomId: string) {
  return createDocumentSource(
    membershipKeys.membership(userId, roomId),
    doc(firestore, 'roomMemberships', joinIds(roomId, userId)),
    roomMembershipSchema,
  );
}

/** Takes 1 to 30 `roomIds`. Reordering them does not restart the listener. */
export function createMembershipsSource(backend: Backend, userId: string, roomIds: string[]) {
  const sortedIds = [...roomIds].sort();
  return createQuerySource(
    membershipKeys.memberships(userId, sortedIds),
    query(queryMemberships(backend, userId), where('roomId', 'in', sortedIds)),
    roomMembershipSchema,
  );
}

/** Most recently read first. */
export function createJoinedDiscussionsSource(backend: Backend, userId: string, rowLimit: number) {
  return createQuerySource(
    membershipKeys.discussions(userId),
    query(
      queryMemberships(backend, userId),
      where('roomKind', '==', 'discussion'),
      orderBy('lastReadAt', 'desc'),
      limit(rowLimit),
    ),
    roomMembershipSchema,
  );
}

/** Stores the message's time, not the server's, so that a delayed write marks nothing newer as read. */
export function markRoomRead(
  { firestore }: Backend,
  membershipId: string,
  lastMessageAt: number,
): Promise<void> {
  // Rounded up, because the microseconds of a timestamp do not survive the conversion to a number.
  const lastReadAt = Timestamp.fromMillis(Math.ceil(lastMessageAt));
  return runRequest(() =>
    updateDoc(doc(firestore, 'roomMemberships', membershipId), { lastReadAt }),
  );
}

export async function joinRoom(backend: Backend, roomId: string): Promise<void> {
  await callFunction(backend, joinRoomContract, { roomId });
}

export async function leaveRoom(backend: Backend, roomId: string): Promise<void> {
  await callFunction(backend, leaveRoomContract, { roomId });
}
