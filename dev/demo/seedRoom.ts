import { getDirectChatId } from '@emmaus/contracts/chat';
import { joinIds } from '@emmaus/contracts/document';
import { DAY_MS, SECOND_MS } from '@emmaus/contracts/time';

import type { Admin } from '../launcher/emulatorAdmin';

export interface MessageSeed {
  /** The default is `message-<index>`. */
  id?: string;
  senderId: string | null;
  text: string;
  /** By default the messages are one second apart and end now. */
  sentAt?: number;
}

interface RoomSeed {
  /** The first one is the creator. */
  memberIds: string[];
  /** Oldest first. */
  messages?: MessageSeed[];
  /** Members who have read no message. The others have read them all. */
  unreadMemberIds?: string[];
}

export type DiscussionSeed = RoomSeed & { id: string; title: string; topic: string };
export type DirectChatSeed = RoomSeed & { memberIds: [string, string] };

async function seedRoom(
  { firestore, Timestamp }: Admin,
  roomId: string,
  { memberIds, messages = [], unreadMemberIds = [] }: RoomSeed,
  fields: { kind: 'discussion' | 'direct' } & Record<string, unknown>,
): Promise<string> {
  const now = Date.now();
  const sendTimes = messages.map(
    ({ sentAt }, index) => sentAt ?? now - (messages.length - index) * SECOND_MS,
  );
  const createdAt = Timestamp.fromMillis((sendTimes[0] ?? now) - DAY_MS);
  const lastMessageAt = Timestamp.fromMillis(sendTimes.at(-1) ?? createdAt.toMillis());

  const batch = firestore.batch().set(firestore.doc(`rooms/${roomId}`), {
    creatorId: memberIds[0] ?? null,
    memberCount: memberIds.length,
    lastMessageAt,
    lastSenderId: messages.at(-1)?.senderId ?? null,
    createdAt,
    ...fields,
  });
  for (const userId of memberIds) {
    batch.set(firestore.doc(`roomMemberships/${joinIds(roomId, userId)}`), {
      roomId,
      roomKind: fields.kind,
      userId,
      joinedAt: createdAt,
      lastReadAt: unreadMemberIds.includes(userId) ? createdAt : lastMessageAt,
    });
  }
  for (const [index, { id = `message-${index}`, senderId, text }] of messages.entries()) {
    batch.set(firestore.doc(`rooms/${roomId}/messages/${id}`), {
      roomId,
      senderId,
      text,
      isErased: false,
      sentAt: Timestamp.fromMillis(sendTimes[index] ?? now),
    });
  }
  await batch.commit();
  return roomId;
}

/** Writes what the chat callables would have written, and returns the room id. */
export function seedDiscussion(admin: Admin, seed: DiscussionSeed): Promise<string> {
  const { id, title, topic } = seed;
  return seedRoom(admin, id, seed, { kind: 'discussion', title, topic, memberIds: [] });
}

/** Writes what the chat callables would have written, and returns the room id. */
export function seedDirectChat(admin: Admin, seed: DirectChatSeed): Promise<string> {
  const { memberIds, messages = [] } = seed;
  const creatorId = messages[0]?.senderId ?? null;
  const isAnswered = messages.some(({ senderId }) => senderId !== creatorId);
  return seedRoom(admin, getDirectChatId(memberIds[0], memberIds[1]), seed, {
    kind: 'direct',
    title: null,
    topic: null,
    creatorId,
    memberIds: [...memberIds].sort(),
    unansweredCount: isAnswered ? null : messages.length,
    ...(messages.length === 0 && { lastMessageAt: null }),
  });
}
