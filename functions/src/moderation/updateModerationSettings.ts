import { parseDocument } from '@emmaus/contracts/document';
import {
  MAX_BLOCKED_WORD_COUNT,
  moderationSettingsSchema,
  updateModerationSettingsContract,
} from '@emmaus/contracts/moderation';

import { moderationSettingsRef } from './settings';
import { firestore } from '../core/admin';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { RefusalError } from '../core/RefusalError';

export const updateModerationSettings = defineCallable({
  contract: updateModerationSettingsContract,
  authorize: requireEditor,
  async handle({ isNewAccountPostingPaused, wordsToAdd, wordsToRemove }) {
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(moderationSettingsRef);
      const settings = parseDocument(moderationSettingsSchema, snapshot);

      const blockedWords = new Set([...settings.blockedWords, ...(wordsToAdd ?? [])]);
      for (const word of wordsToRemove ?? []) blockedWords.delete(word);
      if (blockedWords.size > MAX_BLOCKED_WORD_COUNT) {
        throw new RefusalError(
          'invalid-input',
          `blockedWords must have at most ${MAX_BLOCKED_WORD_COUNT} entries; received ${blockedWords.size}`,
        );
      }
      transaction.set(moderationSettingsRef, {
        blockedWords: [...blockedWords].sort(),
        isNewAccountPostingPaused: isNewAccountPostingPaused ?? settings.isNewAccountPostingPaused,
      });
    });
  },
});
