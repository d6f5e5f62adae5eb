import { deletionOptionsSchema, type DeletionOptions } from '@emmaus/contracts/account';
import { parseDocument } from '@emmaus/contracts/document';
import { FieldValue } from 'firebase-admin/firestore';
import { z } from 'zod';

import { auth, firestore } from '../core/admin';
import { hasErrorCode } from '../core/callable';
import { users } from '../core/profiles';
import { recordSuspendedEmail } from '../moderation/suspendedEmails';

export const DELETION_TIMEOUT_SECONDS = 540;

/** `accountDeletions/{uid}`: what a run needs to finish a deletion that another run began. */
export const deletionRequestSchema = deletionOptionsSchema.extend({
  id: z.string(),
  wasSuspended: z.boolean(),
});

export type DeletionRequest = z.infer<typeof deletionRequestSchema>;

export const deletionRequests = firestore.collection('accountDeletions');

/**
 * Sets the status to `deleted`, which hides the member and refuses their further requests. A retry
 * gets the request that is already stored.
 */
export function beginDeletion(userId: string, options: DeletionOptions): Promise<DeletionRequest> {
  return firestore.runTransaction(async (transaction) => {
    const storedRequest = await transaction.get(deletionRequests.doc(userId));
    if (storedRequest.exists) return parseDocument(deletionRequestSchema, storedRequest);

    const profile = await transaction.get(users.doc(userId));
    const fields = { ...options, wasSuspended: profile.get('status') === 'suspended' };
    transaction.create(storedRequest.ref, { ...fields, requestedAt: FieldValue.serverTimestamp() });
    if (profile.exists) transaction.update(profile.ref, { status: 'deleted' });
    return { ...fields, id: userId };
  });
}

export async function getDeletionRequest(userId: string): Promise<DeletionRequest | null> {
  const snapshot = await deletionRequests.doc(userId).get();
  return snapshot.exists ? parseDocument(deletionRequestSchema, snapshot) : null;
}

/** Frees the address for a new account, unless it was suspended. The caller must list `hashKey`. */
export async function deleteAuthUser({ id, wasSuspended }: DeletionRequest): Promise<void> {
  try {
    const { email, emailVerified } = await auth.getUser(id);
    // An unverified address can be someone else's.
    if (wasSuspended && email && emailVerified) await recordSuspendedEmail(email);
    await auth.deleteUser(id);
  } catch (error) {
    if (!hasErrorCode(error, 'auth/user-not-found')) throw error;
  }
}
