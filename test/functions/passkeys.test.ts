import {
  finishPasskeySignInContract,
  MAX_PASSKEY_COUNT,
  startPasskeySignInContract,
} from '@emmaus/contracts/passkeys';
import { signInWithCustomToken } from 'firebase/auth';

import { computeKeyedHash } from '../../functions/src/core/keyedHash';
import { getRateLimitRef } from '../../functions/src/core/rateLimit';
import {
  deletePasskey,
  finishPasskeyRegistration,
  finishPasskeySignIn,
  listPasskeys,
  startPasskeyRegistration,
  startPasskeySignIn,
} from '../../functions/src/passkeys';
import { admin, createMember, listDocuments, Timestamp } from '../support/admin';
import { createVisitorClient } from '../support/client';
import { registerPasskey } from '../support/memberActivity';
import { runCallable } from '../support/runCallable';
import { createSoftwareAuthenticator } from '../support/softwareAuthenticator';

const REJECTION = { details: { code: 'passkey-rejected' } };

const startRegistration = (userId = 'ana') => runCallable(startPasskeyRegistration, userId, null);
const startSignIn = () => runCallable(startPasskeySignIn, null, null);
const finishSignIn = (assertion: unknown) => runCallable(finishPasskeySignIn, null, assertion);

async function createAssertion() {
  const authenticator = await registerPasskey('ana');
  return authenticator.getAssertion(await startSignIn());
}

beforeEach(() => createMember({ id: 'ana', email: 'ana@example.org', displayName: 'Ana' }));

describe('passkey registration', () => {
  it('names neither the app nor the member in the password manager', async () => {
    const { rp, user } = await startRegistration();

    const neutralName = expect.stringMatching(/^Account [0-9A-F]{4}$/);
    expect([rp.name, user.name, user.displayName]).toEqual(['localhost', neutralName, neutralName]);
  });

  it('excludes the credentials that the member already has', async () => {
    const { credentialId } = await registerPasskey('ana');

    const { excludeCredentials } = await startRegistration();

    expect(excludeCredentials).toEqual([{ id: credentialId, type: 'public-key' }]);
  });

  it('stores a retried registration once', async () => {
    const registration = createSoftwareAuthenticator().createCredential(await startRegistration());

    await runCallable(finishPasskeyRegistration, 'ana', registration);
    await runCallable(finishPasskeyRegistration, 'ana', registration);

    expect(await listDocuments('passkeys')).toHaveLength(1);
  });

  it.each([
    ['from an unlisted origin', { origin: 'https://example.org' }],
    ['without user verification', { isUserVerified: false }],
  ])('refuses a registration %s', async (_description, options) => {
    const registration = createSoftwareAuthenticator(options).createCredential(
      await startRegistration(),
    );

    await expect(runCallable(finishPasskeyRegistration, 'ana', registration)).rejects.toMatchObject(
      REJECTION,
    );
  });

  it('refuses a challenge that was issued to another member', async () => {
    await createMember({ id: 'joy' });
    const registration = createSoftwareAuthenticator().createCredential(
      await startRegistration('joy'),
    );

    await expect(runCallable(finishPasskeyRegistration, 'ana', registration)).rejects.toMatchObject(
      REJECTION,
    );
  });

  it('refuses a credential id that another member holds', async () => {
    await createMember({ id: 'joy' });
    const authenticator = await registerPasskey('joy');
    const registration = authenticator.createCredential(await startRegistration());

    await expect(runCallable(finishPasskeyRegistration, 'ana', registration)).rejects.toMatchObject(
      REJECTION,
    );
  });

  it('refuses an eleventh passkey', async () => {
    for (let count = 0; count < MAX_PASSKEY_COUNT; count += 1) await registerPasskey('ana');

    await expect(startRegistration()).rejects.toMatchObject({
      details: { code: 'passkey-limit-reached' },
    });
  });

  it('refuses a malformed registration with a coded error', async () => {
    const registration = { id: '__id__', response: { clientDataJSON: '', attestationObject: '' } };

    await expect(runCallable(finishPasskeyRegistration, 'ana', registration)).rejects.toMatchObject(
      REJECTION,
    );
  });
});

describe('passkey sign-in', () => {
  it('issues a custom token for the owner of the passkey', async () => {
    const authenticator = await registerPasskey('ana');
    const client = createVisitorClient();

    const options = await client.call(startPasskeySignInContract, null);
    const { customToken } = await client.call(
      finishPasskeySignInContract,
      authenticator.getAssertion(options),
    );

    expect((await signInWithCustomToken(client.auth, customToken)).user.uid).toBe('ana');
  });

  it('issues one token for an assertion that is submitted twice in parallel', async () => {
    const assertion = await createAssertion();

    const results = await Promise.allSettled([finishSignIn(assertion), finishSignIn(assertion)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  it('refuses an expired challenge', async () => {
    const assertion = await createAssertion();
    const [challenge] = await listDocuments('passkeyChallenges');
    await admin.firestore
      .doc(`passkeyChallenges/${challenge?.id}`)
      .update({ expiresAt: Timestamp.fromMillis(Date.now() - 1) });

    await expect(finishSignIn(assertion)).rejects.toMatchObject(REJECTION);
  });

  it('refuses a signature from another key', async () => {
    const { credentialId } = await registerPasskey('ana');
    const assertion = createSoftwareAuthenticator().getAssertion(await startSignIn());

    await expect(finishSignIn({ ...assertion, id: credentialId })).rejects.toMatchObject(REJECTION);
  });

  it('refuses a removed passkey', async () => {
    const assertion = await createAssertion();
    await runCallable(deletePasskey, 'ana', { credentialId: assertion.id });

    await expect(finishSignIn(assertion)).rejects.toMatchObject(REJECTION);
  });

  it('refuses an account whose deletion has begun', async () => {
    const assertion = await createAssertion();
    await admin.firestore.doc('users/ana').update({ status: 'deleted' });

    await expect(finishSignIn(assertion)).rejects.toMatchObject(REJECTION);
  });

  it('admits a suspended member, who may still export or delete the account', async () => {
    const assertion = await createAssertion();
    await admin.firestore.doc('users/ana').update({ status: 'suspended' });

    expect(await finishSignIn(assertion)).toEqual({ customToken: expect.any(String) });
  });

  it('refuses the 121st challenge in an hour for one IP address', async () => {
    await getRateLimitRef('passkeyChallengesPerIp', computeKeyedHash('ip', '')).set({
      timestamps: Array(120).fill(Date.now()),
    });

    await expect(startSignIn()).rejects.toMatchObject({ details: { code: 'rate-limited' } });
  });
});

describe('passkey management', () => {
  it('lists only the passkeys of the caller, without their keys', async () => {
    await createMember({ id: 'joy' });
    await registerPasskey('joy');
    const { credentialId } = await registerPasskey('ana');

    expect(await runCallable(listPasskeys, 'ana', null)).toEqual([
      {
        credentialId,
        rpId: 'localhost',
        aaguid: 'fbfc3007-154e-4ecc-8c0b-6e020557d7bd',
        createdAt: expect.any(Number),
        lastUsedAt: null,
      },
    ]);
  });

  it('keeps a passkey that another member asks to delete', async () => {
    await createMember({ id: 'joy' });
    const { credentialId } = await registerPasskey('ana');

    await runCallable(deletePasskey, 'joy', { credentialId });

    expect(await listDocuments('passkeys')).toHaveLength(1);
  });
});
