import { randomUUID } from 'node:crypto';

import { sendMessageContract } from '@emmaus/contracts/chat';
import { joinIds } from '@emmaus/contracts/document';

import { admin, readDocument } from './admin';
import type { MemberClient } from './client';
import { seedDiscussion, type DiscussionSeed, type MessageSeed } from '../../dev/demo/seedRoom';

export const DISCUSSION_ID = 'homily';

/** Seeds the discussion "Sunday homily", which the first of `members` started. */
export function seedHomily(members: { id: string }[], overrides: Partial<DiscussionSeed> = {}) {
  return seedDiscussion(admin, {
    id: DISCUSSION_ID,
    title: 'Sunday homily',
    topic: 'What stayed with you?',
    memberIds: members.map(({ id }) => id),
    ...overrides,
  });
}

/** Messages with the texts "<prefix> 1" to "<prefix> <messageCount>". */
export function createMessageSeeds(
  senderId: string,
  messageCount: number,
  prefix = 'Message',
): MessageSeed[] {
  return Array.from({ length: messageCount }, (_, index) => ({
    senderId,
    text: `${prefix} ${index + 1}`,
  }));
}

export function sendText(
  sender: MemberClient,
  roomId: string,
  text: string,
  messageId: string = randomUUID(),
) {
  return sender.call(sendMessageContract, { roomId, messageId, text });
}

/** Oldest first. */
export async function listMessageTexts(roomId: string): Promise<string[]> {
  const messages = admin.firestore.collection(`rooms/${roomId}/messages`);
  const { docs } = await messages.orderBy('sentAt').get();
  return Array.from(docs, (message) => message.get('text'));
}

function getMessageQuotaPath(userId: string): string {
  return `rateLimits/${joinIds('messages', userId)}`;
}

export async function countMessageQuotaUses(userId: string): Promise<number> {
  return (await readDocument(getMessageQuotaPath(userId)))?.timestamps.length ?? 0;
}

export async function setMessageQuotaUses(userId: string, timestamps: number[]): Promise<void> {
  await admin.firestore.doc(getMessageQuotaPath(userId)).set({ timestamps });
}
