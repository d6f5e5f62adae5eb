import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

import { EMPTY_POST_DRAFT, postDraftSchema, replyDraftSchema } from '../domain/drafts';

export const storedPostDraft = defineStoredValue(
  'personal',
  'postDraft',
  postDraftSchema,
  EMPTY_POST_DRAFT,
);

export function defineStoredReplyDraft(postId: string) {
  return defineStoredValue('personal', `replyDrafts/${postId}`, replyDraftSchema, {
    clientId: null,
    text: '',
  });
}

/** For each of the member's own posts, by id: its `lastReplyAt` when the member last had it open. */
export const storedSeenReplyTimes = defineStoredValue(
  'personal',
  'seenReplyTimes',
  z.record(z.string(), z.number()),
  {},
);
