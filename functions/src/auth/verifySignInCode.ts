import { randomUUID } from 'node:crypto';

import { parseDocument } from '@emmaus/contracts/document';
import { MAX_WRONG_ATTEMPTS_PER_CODE, verifySignInCodeContract } from '@emmaus/contracts/signIn';

import { assertMailboxNotSuspended, computeMailboxHash } from './mailbox';
import { computeCodeHash, getSignInCodeRef, storedCodeSchema } from './signInCodes';
import { deleteAuthUser, getDeletionRequest } from '../account/deletionRequests';
import { auth, firestore } from '../core/admin';
import { allowAnyone } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { hashKey } from '../core/keyedHash';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

type Redemption = 'redeemed' | 'code-incorrect' | 'code-expired';

/** Returns a failure instead of throwing it, so that the attempt counters commit. */
function redeemCode(email: string, code: string): Promise<Redemption> {
  const codeRef = getSignInCodeRef(email);
  return firestore.runTransaction(async (transaction) => {
    const wrongCodeQuota = await requireQuota(
      transaction,
      'wrongCodesPerAddress',
      computeMailboxHash(email),
    );
    const snapshot = await transaction.get(codeRef);
    if (!snapshot.exists) return 'code-expired';

    const { codeHash, wrongAttemptCount, expiresAt } = parseDocument(storedCodeSchema, snapshot);
    if (expiresAt <= Date.now() || wrongAttemptCount >= MAX_WRONG_ATTEMPTS_PER_CODE) {
      return 'code-expired';
    }
    if (codeHash !== computeCodeHash(email, code)) {
      wrongCodeQuota.recordUse();
      transaction.update(codeRef, { wrongAttemptCount: wrongAttemptCount + 1 });
      return 'code-incorrect';
    }
    transaction.delete(codeRef);
    return 'redeemed';
  });
}

/** A client can put any unverified address on its own Auth user, to have the owner sign in to it. */
async function releaseUnverifiedEmail(userId: string): Promise<void> {
  await auth.updateUser(userId, { email: `${randomUUID()}@unverified.invalid` });
}

/** A suspended member keeps access to the existing account, to export or delete it. */
async function getOrCreateUserId(email: string): Promise<string> {
  const [existingUser] = (await auth.getUsers([{ email }])).users;
  if (existingUser) {
    const interruptedDeletion = await getDeletionRequest(existingUser.uid);
    if (interruptedDeletion) await deleteAuthUser(interruptedDeletion);
    else if (existingUser.emailVerified) return existingUser.uid;
    else await releaseUnverifiedEmail(existingUser.uid);
  }

  await assertMailboxNotSuspended(email);
  return (await auth.createUser({ email, emailVerified: true })).uid;
}

export const verifySignInCode = defineCallable({
  contract: verifySignInCodeContract,
  authorize: allowAnyone,
  options: { secrets: [hashKey] },
  async handle({ email, code }) {
    const redemption = await redeemCode(email, code);
    if (redemption !== 'redeemed') {
      throw new RefusalError(redemption, 'code does not match a current sign-in code for email');
    }
    return { customToken: await auth.createCustomToken(await getOrCreateUserId(email)) };
  },
});
