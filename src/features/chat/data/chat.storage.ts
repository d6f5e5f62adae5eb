import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

import { restorePendingMessages } from '../domain/pendingMessages';

const pendingMessagesSchema = z
  .array(
    z.object({ id: z.string(), text: z.string(), state: z.enum(['sending', 'sent', 'failed']) }),
  )
  .transform(restorePendingMessages);

export function defineStoredMessageDraft(roomId: string) {
  return defineStoredValue('personal', `messageDraft/${roomId}`, z.string(), '');
}

export function defineStoredPendingMessages(roomId: string) {
  return defineStoredValue('personal', `pendingMessages/${roomId}`, pendingMessagesSchema, []);
}
