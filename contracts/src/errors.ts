import { z } from 'zod';

/** Each reason for which a callable refuses a request, with the status that carries it. */
export const REFUSAL_STATUSES = {
  'invalid-input': 'invalid-argument',
  'sign-in-required': 'unauthenticated',
  'profile-required': 'permission-denied',
  suspended: 'permission-denied',
  'editor-required': 'permission-denied',
  'not-owner': 'permission-denied',
  'not-found': 'not-found',
  'rate-limited': 'resource-exhausted',
  contention: 'aborted',

  'code-incorrect': 'invalid-argument',
  'code-expired': 'failed-precondition',
  'email-not-sent': 'unavailable',
  'profile-exists': 'already-exists',
  'passkey-rejected': 'permission-denied',
  'passkey-limit-reached': 'resource-exhausted',

  'not-room-member': 'permission-denied',
  'member-unavailable': 'failed-precondition',
  'direct-chat-unavailable': 'failed-precondition',
  'direct-chats-off': 'failed-precondition',
  'adults-only': 'permission-denied',
  'awaiting-reply': 'failed-precondition',
  'cannot-target-self': 'invalid-argument',
  'edit-window-closed': 'failed-precondition',
  'start-too-soon': 'invalid-argument',
  'start-too-late': 'invalid-argument',
  'talk-ended': 'failed-precondition',
  'sharing-required': 'failed-precondition',

  'blocked-word': 'invalid-argument',
  'posting-paused': 'failed-precondition',
  'revision-conflict': 'aborted',
  'already-reviewed': 'failed-precondition',
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUSES;

/** The `details` of every error that a callable throws on purpose. */
export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUSES) as RefusalCode[]),
  /** With `rate-limited`: when the next request is admitted, in epoch milliseconds. */
  retryAt: z.number().nullish(),
});

export type Refusal = z.infer<typeof refusalSchema>;
