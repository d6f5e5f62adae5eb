import { parseDocument } from '@emmaus/contracts/document';
import { SECOND_MS } from '@emmaus/contracts/time';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { onSchedule } from 'firebase-functions/scheduler';

import { deleteAbandonedRegistrations } from './abandonedRegistrations';
import {
  DELETION_TIMEOUT_SECONDS,
  deletionRequests,
  deletionRequestSchema,
} from './deletionRequests';
import { eraseAccount } from './eraseAccount';
import { hashKey } from '../core/keyedHash';

const MAX_REQUESTS_PER_RUN = 100;

/**
 * Erases each deleted account a second time, once its `deleteAccount` call must have ended. That
 * finishes an interrupted call, and removes a write that was in flight when the deletion began.
 */
export const finishAccountDeletions = onSchedule(
  { schedule: 'every 15 minutes', secrets: [hashKey], timeoutSeconds: DELETION_TIMEOUT_SECONDS },
  async () => {
    const cutoff = Timestamp.fromMillis(Date.now() - DELETION_TIMEOUT_SECONDS * SECOND_MS);
    const { docs } = await deletionRequests
      .where('requestedAt', '<', cutoff)
      .limit(MAX_REQUESTS_PER_RUN)
      .get();

    for (const document of docs) {
      try {
        await eraseAccount(parseDocument(deletionRequestSchema, document));
        await document.ref.delete();
      } catch (error) {
        logger.error('eraseAccount failed; the next run will resume it', error);
      }
    }
  },
);

export const expireRegistrations = onSchedule('every 24 hours', () =>
  deleteAbandonedRegistrations(Date.now()),
);
