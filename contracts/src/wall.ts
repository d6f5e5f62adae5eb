import { z } from 'zod';

import { defineContract } from './callable';
import { idSchema, timestampSchema } from './document';
import { createRequiredTextSchema } from './text';
import { DAY_MS } from './time';

export const POST_MAX_LENGTH = 2000;
export const REPLY_MAX_LENGTH = 1000;
const EDIT_WINDOW_MS = DAY_MS;

export const addresseeSchema = z.enum(['all', 'pope', 'god', 'anyone']);

/** The fields of a post that its author writes. */
export const postContentSchema = z.object({
  addressee: addresseeSchema,
  text: createRequiredTextSchema({
    maxLength: POST_MAX_LENGTH,
    isMultiline: true,
    emptyMessage: 'Write a few words first.',
  }),
  isQuestion: z.boolean(),
});

/** `posts/{id}`. The text of a live talk's announcement is the talk's topic. */
export const postSchema = z.object({
  id: z.string(),
  authorId: z.string(),
  addressee: addresseeSchema,
  text: z.string(),
  isQuestion: z.boolean(),
  liveTalkId: z.string().nullable(),
  replyCount: z.number(),
  reactionCount: z.number(),
  lastReplyAt: timestampSchema.nullable(),
  lastReplierId: z.string().nullable().default(null),
  createdAt: timestampSchema,
  editedAt: timestampSchema.nullable(),
  state: z.enum(['visible', 'removed']),
});

/** `posts/{postId}/replies/{id}`. */
export const replySchema = z.object({
  id: z.string(),
  postId: z.string(),
  authorId: z.string(),
  text: z.string(),
  createdAt: timestampSchema,
});

export type Addressee = z.infer<typeof addresseeSchema>;
export type PostContent = z.infer<typeof postContentSchema>;
export type Post = z.infer<typeof postSchema>;
export type Reply = z.infer<typeof replySchema>;

export function isSamePostContent(first: PostContent, second: PostContent): boolean {
  return (
    first.text === second.text &&
    first.addressee === second.addressee &&
    first.isQuestion === second.isQuestion
  );
}

/** An announcement is never editable, because it must agree with its live talk. */
export function canEditPost(
  post: Pick<Post, 'authorId' | 'liveTalkId' | 'createdAt'>,
  userId: string,
  now: number,
): boolean {
  return (
    post.authorId === userId && post.liveTalkId === null && now - post.createdAt < EDIT_WINDOW_MS
  );
}

/** The app chooses `postId`, so that a retry stores nothing twice. */
export const createPostContract = defineContract(
  'createPost',
  postContentSchema.extend({ postId: idSchema }),
  z.null(),
);

export const updatePostContract = defineContract(
  'updatePost',
  createPostContract.request,
  z.null(),
);

/** Also deletes the post's replies, its reactions and its live talk. */
export const deletePostContract = defineContract(
  'deletePost',
  z.object({ postId: idSchema }),
  z.null(),
);

export const createReplyContract = defineContract(
  'createReply',
  z.object({
    postId: idSchema,
    replyId: idSchema,
    text: createRequiredTextSchema({
      maxLength: REPLY_MAX_LENGTH,
      isMultiline: true,
      emptyMessage: 'Write a few words first.',
    }),
  }),
  z.null(),
);

export const deleteReplyContract = defineContract(
  'deleteReply',
  z.object({ postId: idSchema, replyId: idSchema }),
  z.null(),
);

export const setPostReactionContract = defineContract(
  'setPostReaction',
  z.object({ postId: idSchema, isPraying: z.boolean() }),
  z.null(),
);
