import type { Position } from '@emmaus/contracts/geo';
import { createShareFields, locationShareSchema } from '@emmaus/contracts/nearby';
import {
  doc,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { createDocumentSource } from '@/core/data/liveSource';
import { runRequest } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

import { INITIAL_SHARING_STATE, sharingStateSchema } from '../domain/sharingState';

export const locationShareKeys = {
  refresh: ['locationShare', 'refresh'],
  row: (userId: string) => ['locationShare', 'row', userId],
};

export const storedSharingState = defineStoredValue(
  'personal',
  'locationSharing',
  sharingStateSchema,
  INITIAL_SHARING_STATE,
);

const lastWrites = new WeakMap<Firestore, Promise<void>>();

function getShareRef(firestore: Firestore, userId: string) {
  return doc(firestore, 'locationShares', userId);
}

/**
 * Uses a transaction, because the SDK queues `setDoc` while offline and sends it later. Each write
 * waits for the previous one, even past its timeout, so a slow upload cannot follow a deletion.
 */
function runWrite(firestore: Firestore, write: (transaction: Transaction) => Promise<void>) {
  return runRequest(() => {
    const result = Promise.allSettled([lastWrites.get(firestore)]).then(() =>
      runTransaction(firestore, write, { maxAttempts: 1 }),
    );
    lastWrites.set(firestore, result);
    return result;
  });
}

/** Sends the rounded `position`, unless `signal` is aborted before the commit. */
export function uploadLocationShare(
  { firestore }: Backend,
  userId: string,
  position: Position,
  signal: AbortSignal,
): Promise<void> {
  const shareRef = getShareRef(firestore, userId);
  return runWrite(firestore, async (transaction) => {
    // The read makes the server refuse a commit that arrives after the row was deleted.
    await transaction.get(shareRef);
    if (signal.aborted) return;
    transaction.set(shareRef, {
      ...createShareFields(userId, position),
      updatedAt: serverTimestamp(),
    });
  });
}

export function deleteLocationShare({ firestore }: Backend, userId: string): Promise<void> {
  return runWrite(firestore, async (transaction) => {
    transaction.delete(getShareRef(firestore, userId));
  });
}

export function createOwnShareSource({ firestore }: Backend, userId: string) {
  return createDocumentSource(
    locationShareKeys.row(userId),
    getShareRef(firestore, userId),
    locationShareSchema,
  );
}
