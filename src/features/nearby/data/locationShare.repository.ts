import type { Position } from '@emmaus/contracts/geo';
import { createShareFields } from '@emmaus/contracts/nearby';
import {
  doc,
  getDocFromServer,
  runTransaction,
  serverTimestamp,
  type Firestore,
  type Transaction,
} from 'firebase/firestore';

import { runRequest } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

import { INITIAL_SHARING_STATE, sharingStateSchema } from '../domain/sharingState';

export const locationShareKeys = {
  refresh: ['locationShare', 'refresh'],
  row: ['locationShare', 'row'],
};

export const storedSharingState = defineStoredValue(
  'personal',
  'locationSharing',
  sharingStateSchema,
  INITIAL_SHARING_STATE,
);

function getShareRef(firestore: Firestore, userId: string) {
  return doc(firestore, 'locationShares', userId);
}

/**
 * The SDK queues `setDoc` while offline and sends it later, but never a transaction. It also sends
 * one commit at a time, so a deletion cannot overtake a slow upload.
 */
function runWrite(firestore: Firestore, write: (transaction: Transaction) => Promise<void>) {
  return runRequest(() => runTransaction(firestore, write, { maxAttempts: 1 }));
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

export async function hasLocationShare({ firestore }: Backend, userId: string): Promise<boolean> {
  return (await runRequest(() => getDocFromServer(getShareRef(firestore, userId)))).exists();
}
