import { joinIds } from '@emmaus/contracts/document';
import { RATE_LIMITS, type RateLimitName } from '@emmaus/contracts/rateLimits';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { firestore } from './admin';
import { RefusalError } from './RefusalError';

export interface Quota {
  /** Counts one use. This is a write, so it must follow all of the transaction's reads. */
  recordUse(): void;
}

/** `subjectId` is a user id, or the keyed hash of an e-mail address or IP address. */
export function getRateLimitRef(name: RateLimitName, subjectId: string) {
  return firestore.collection('rateLimits').doc(joinIds(name, subjectId));
}

/** Throws `rate-limited` when the sliding window of `subjectId` is full. */
export async function requireQuota(
  transaction: Transaction,
  name: RateLimitName,
  subjectId: string,
): Promise<Quota> {
  const { maxCount, windowMs } = RATE_LIMITS[name];
  const rateLimitRef = getRateLimitRef(name, subjectId);
  const snapshot = await transaction.get(rateLimitRef);
  const now = Date.now();
  const storedTimestamps: number[] = snapshot.get('timestamps') ?? [];
  const timestamps = storedTimestamps.filter((timestamp) => timestamp > now - windowMs);

  if (timestamps.length >= maxCount) {
    throw new RefusalError('rate-limited', `${name} exceeds ${maxCount} per ${windowMs} ms`, {
      retryAt: Math.min(...timestamps) + windowMs,
    });
  }
  return {
    recordUse() {
      transaction.set(rateLimitRef, {
        timestamps: [...timestamps, now],
        expiresAt: Timestamp.fromMillis(now + windowMs),
      });
    },
  };
}
