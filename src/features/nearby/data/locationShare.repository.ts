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

// Writes are transactions, because the SDK queues `setDoc` while offline and sends it later.
const WITHOUT_RETRY = { maxAttempts: 1 };

/** Uploads that the server has not answered. One that has timed out can still arrive there. */
const pendingUploadsByUserId = new Map<string, Set<Promise<void>>>();

function getPendingUploads(userId: string): Set<Promise<void>> {
  const pendingUploads = pendingUploadsByUserId.get(userId) ?? new Set();
  pendingUploadsByUserId.set(userId, pendingUploads);
  return pendingUploads;
}

function getShareRef(firestore: Firestore, userId: string) {
  return doc(firestore, 'locationShares', userId);
}

/** Sends the rounded `position`, unless `signal` is aborted before the commit. */
export function uploadLocationShare(
  { firestore }: Backend,
  userId: string,
  position: Position,
  signal: AbortSignal,
): Promise<void> {
  async function writeShare(transaction: Transaction) {
    const shareRef = getShareRef(firestore, userId);
    // The read makes the server refuse a commit that arrives after the row was deleted.
    await transaction.get(shareRef);
    if (signal.aborted) return;
    transaction.set(shareRef, {
      ...createShareFields(userId, position),
      updatedAt: serverTimestamp(),
    });
  }

  return runRequest(() => {
    const upload = runTransaction(firestore, writeShare, WITHOUT_RETRY);
    getPendingUploads(userId).add(upload);
    return upload.finally(() => getPendingUploads(userId).delete(upload));
  });
}

/** Resolves once the row is deleted and no earlier upload can create it again. */
export function deleteLocationShare({ firestore }: Backend, userId: string): Promise<void> {
  async function deleteShare(transaction: Transaction) {
    transaction.delete(getShareRef(firestore, userId));
  }

  return runRequest(async () => {
    const pendingUploads = [...getPendingUploads(userId)];
    await runTransaction(firestore, deleteShare, WITHOUT_RETRY);
    if (pendingUploads.length === 0) return;
    await Promise.allSettled(pendingUploads);
    await runTransaction(firestore, deleteShare, WITHOUT_RETRY);
  });
}

export async function hasLocationShare({ firestore }: Backend, userId: string): Promise<boolean> {
  return (await runRequest(() => getDocFromServer(getShareRef(firestore, userId)))).exists();
}
