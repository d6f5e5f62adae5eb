import {
  finishPasskeyRegistrationContract,
  MAX_PASSKEY_COUNT,
  registrationOptionsSchema,
  startPasskeyRegistrationContract,
} from '@emmaus/contracts/passkeys';
import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { FieldValue } from 'firebase-admin/firestore';

import { buildVerificationOptions, CHALLENGE_LIFETIME_MS, storeChallenge } from './challenges';
import { getPasskeyRef, getPasskeys, queryPasskeys } from './passkeyStore';
import { ALGORITHM_IDS, passkeyDomain } from './relyingParty';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { computeKeyedHash, hashKey } from '../core/keyedHash';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

function assertBelowLimit(passkeyCount: number): void {
  if (passkeyCount >= MAX_PASSKEY_COUNT) {
    throw new RefusalError('passkey-limit-reached', `caller already has ${passkeyCount} passkeys`);
  }
}

/** Others may see the password manager, so its entry names neither the app nor the member. */
export const startPasskeyRegistration = defineCallable({
  contract: startPasskeyRegistrationContract,
  authorize: requireMember,
  options: { secrets: [hashKey] },
  async handle(_input, caller) {
    const existingPasskeys = await getPasskeys(caller.id);
    assertBelowLimit(existingPasskeys.length);

    const userHandle = computeKeyedHash('passkey', caller.id);
    // The suffix tells apart two accounts on one phone.
    const accountName = `Account ${userHandle.slice(0, 4).toUpperCase()}`;
    const options = await generateRegistrationOptions({
      rpID: passkeyDomain.value(),
      rpName: passkeyDomain.value(),
      userID: Buffer.from(userHandle, 'hex'),
      userName: accountName,
      userDisplayName: accountName,
      excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
      authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
      supportedAlgorithmIDs: ALGORITHM_IDS,
      timeout: CHALLENGE_LIFETIME_MS,
    });

    await firestore.runTransaction(async (transaction) => {
      const quota = await requireQuota(transaction, 'interactions', caller.id);
      quota.recordUse();
      storeChallenge(transaction, options.challenge, caller.id);
    });
    return registrationOptionsSchema.parse(options);
  },
});

export const finishPasskeyRegistration = defineCallable({
  contract: finishPasskeyRegistrationContract,
  authorize: requireMember,
  async handle(registration, caller) {
    const passkeyRef = getPasskeyRef(registration.id);
    const isRetry = (await passkeyRef.get()).get('userId') === caller.id;
    if (isRetry) return;

    // The library throws for most kinds of invalid response.
    const verification = await verifyRegistrationResponse({
      ...buildVerificationOptions(registration, caller.id),
      supportedAlgorithmIDs: ALGORITHM_IDS,
    }).catch(() => null);
    if (verification?.registrationInfo?.credential.id !== registration.id) {
      throw new RefusalError('passkey-rejected', 'registration failed verification');
    }

    const { aaguid, credential } = verification.registrationInfo;
    await firestore.runTransaction(async (transaction) => {
      assertBelowLimit((await transaction.get(queryPasskeys(caller.id))).size);
      if ((await transaction.get(passkeyRef)).exists) {
        throw new RefusalError('passkey-rejected', 'credential id is already registered');
      }
      transaction.create(passkeyRef, {
        userId: caller.id,
        credentialId: credential.id,
        publicKey: Buffer.from(credential.publicKey).toString('base64url'),
        counter: credential.counter,
        rpId: passkeyDomain.value(),
        aaguid,
        createdAt: FieldValue.serverTimestamp(),
        lastUsedAt: null,
      });
    });
  },
});
