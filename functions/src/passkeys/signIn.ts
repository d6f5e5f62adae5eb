import { parseDocument } from '@emmaus/contracts/document';
import {
  assertionOptionsSchema,
  finishPasskeySignInContract,
  startPasskeySignInContract,
} from '@emmaus/contracts/passkeys';
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { FieldValue } from 'firebase-admin/firestore';

import { buildVerificationOptions, CHALLENGE_LIFETIME_MS, storeChallenge } from './challenges';
import { getPasskeyRef, storedPasskeySchema } from './passkeyStore';
import { passkeyDomain } from './relyingParty';
import { auth, firestore } from '../core/admin';
import { allowAnyone } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { computeKeyedHash, hashKey } from '../core/keyedHash';
import { getProfile } from '../core/profiles';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

/** Takes no address and lists no credential, so it reveals nothing about who is a member. */
export const startPasskeySignIn = defineCallable({
  contract: startPasskeySignInContract,
  authorize: allowAnyone,
  options: { secrets: [hashKey] },
  async handle(_input, { ipAddress }) {
    const options = await generateAuthenticationOptions({
      rpID: passkeyDomain.value(),
      userVerification: 'required',
      timeout: CHALLENGE_LIFETIME_MS,
    });
    const ipHash = computeKeyedHash('ip', ipAddress);
    await firestore.runTransaction(async (transaction) => {
      const quota = await requireQuota(transaction, 'passkeyChallengesPerIp', ipHash);
      quota.recordUse();
      storeChallenge(transaction, options.challenge, null);
    });
    return assertionOptionsSchema.parse(options);
  },
});

/** A suspended member keeps access to the account, to export or delete it. */
export const finishPasskeySignIn = defineCallable({
  contract: finishPasskeySignInContract,
  authorize: allowAnyone,
  async handle(assertion) {
    const snapshot = await getPasskeyRef(assertion.id).get();
    if (!snapshot.exists) {
      throw new RefusalError('passkey-rejected', 'credential id is not registered');
    }
    const { userId, publicKey, counter } = parseDocument(storedPasskeySchema, snapshot);

    // The library throws for most kinds of invalid response.
    const verification = await verifyAuthenticationResponse({
      ...buildVerificationOptions(assertion, null),
      credential: { id: assertion.id, publicKey: Buffer.from(publicKey, 'base64url'), counter },
    }).catch(() => null);
    if (!verification?.verified) {
      throw new RefusalError('passkey-rejected', 'assertion failed verification');
    }

    // Signing in with a custom token would create the deleted Auth user again.
    const profile = await getProfile(userId);
    if (!profile || profile.status === 'deleted') {
      throw new RefusalError('passkey-rejected', 'credential belongs to a deleted account');
    }

    await snapshot.ref.update({
      counter: verification.authenticationInfo.newCounter,
      lastUsedAt: FieldValue.serverTimestamp(),
    });
    return { customToken: await auth.createCustomToken(userId) };
  },
});
