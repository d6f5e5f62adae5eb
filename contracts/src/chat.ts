import { z } from 'zod';

import { defineContract } from './callable';
import { compositeIdSchema, idSchema, joinIds, timestampSchema } from './document';
import { createRequiredTextSchema } from './text';

export const DISCUSSION_TITLE_MAX_LENGTH = 80;
export const DISCUSSION_TOPIC_MAX_LENGTH = 200;
export const MESSAGE_MAX_LENGTH = 1000;

/** How many messages the member who starts a direct chat may send before the other one answers. */
export const MAX_UNANSWERED_MESSAGES = 3;

const roomFields = {
  id: z.string(),
  /** In a direct chat, the sender of the first message. `null` after that account is deleted. */
  creatorId: z.string().nullable(),
  memberCount: z.number(),
  /** `null` in a room without messages, and after the sender's account is deleted. */
  lastSenderId: z.string().nullable(),
  createdAt: timestampSchema,
};

export const discussionSchema = z.object({
  ...roomFields,
  kind: z.literal('discussion'),
  title: z.string(),
  topic: z.string(),
  /** Equals `createdAt` until the first message, so that a new discussion is listed first. */
  lastMessageAt: timestampSchema,
});

export const directChatSchema = z.object({
  ...roomFields,
  kind: z.literal('direct'),
  /** A deleted account's id is removed. */
  memberIds: z.array(z.string()),
  /** `null` until the first message, which keeps an empty chat out of both members' lists. */
  lastMessageAt: timestampSchema.nullable(),
  /** The messages that `creatorId` has sent, deleted ones included; `null` once answered. */
  unansweredCount: z.number().nullable().default(null),
});

/** `rooms/{id}`. */
export const roomSchema = z.discriminatedUnion('kind', [discussionSchema, directChatSchema]);

/** `rooms/{roomId}/messages/{id}`. The sender's phone chooses the id, so a retry is idempotent. */
export const messageSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  /** `null` after the sender's account is deleted. */
  senderId: z.string().nullable(),
  text: z.string(),
  /** The sender had the text erased with the account. */
  isErased: z.boolean(),
  sentAt: timestampSchema,
});

/** `roomMemberships/{roomId_userId}`. */
export const roomMembershipSchema = z.object({
  id: z.string(),
  roomId: z.string(),
  userId: z.string(),
  lastReadAt: timestampSchema,
});

export const discussionFieldsSchema = z.object({
  title: createRequiredTextSchema({
    minLength: 3,
    maxLength: DISCUSSION_TITLE_MAX_LENGTH,
    emptyMessage: 'Give your discussion a title.',
  }),
  topic: createRequiredTextSchema({
    maxLength: DISCUSSION_TOPIC_MAX_LENGTH,
    emptyMessage: 'Say in a few words what it’s about.',
  }),
});

export type Discussion = z.infer<typeof discussionSchema>;
export type DirectChat = z.infer<typeof directChatSchema>;
export type Room = z.infer<typeof roomSchema>;
export type Message = z.infer<typeof messageSchema>;
export type RoomMembership = z.infer<typeof roomMembershipSchema>;
export type DiscussionFields = z.infer<typeof discussionFieldsSchema>;

/** The same for either order of the two ids, so that a pair has one chat. */
export function getDirectChatId(userId: string, otherUserId: string): string {
  return userId < otherUserId ? joinIds(userId, otherUserId) : joinIds(otherUserId, userId);
}

/** `null` after the other member's account is deleted. */
export function getOtherMemberId(chat: DirectChat, userId: string): string | null {
  return chat.memberIds.find((memberId) => memberId !== userId) ?? null;
}

/** How many more messages `senderId` may send before the other member answers. */
export function getMessageAllowance(chat: DirectChat, senderId: string): number {
  if (chat.unansweredCount === null) return Infinity;
  const isAnswering = chat.unansweredCount > 0 && chat.creatorId !== senderId;
  return isAnswering ? Infinity : MAX_UNANSWERED_MESSAGES - chat.unansweredCount;
}

const discussionIdSchema = z.object({ roomId: idSchema });
const messageIdSchema = z.object({ roomId: compositeIdSchema, messageId: idSchema });

export const createDiscussionContract = defineContract(
  'createDiscussion',
  discussionIdSchema.extend(discussionFieldsSchema.shape),
  z.null(),
);

export const joinRoomContract = defineContract('joinRoom', discussionIdSchema, z.null());

export const leaveRoomContract = defineContract('leaveRoom', discussionIdSchema, z.null());

export const getOrCreateDirectChatContract = defineContract(
  'getOrCreateDirectChat',
  z.object({ userId: idSchema }),
  z.object({ roomId: z.string() }),
);

export const sendMessageContract = defineContract(
  'sendMessage',
  messageIdSchema.extend({
    text: createRequiredTextSchema({
      maxLength: MESSAGE_MAX_LENGTH,
      isMultiline: true,
      emptyMessage: 'Write a message first.',
    }),
  }),
  z.null(),
);

export const deleteMessageContract = defineContract('deleteMessage', messageIdSchema, z.null());

export type OutgoingMessage = z.infer<typeof sendMessageContract.request>;
