import { cancelRegistrationContract, createProfileContract } from '@emmaus/contracts/profile';
import { DAY_MS, HOUR_MS } from '@emmaus/contracts/time';
import { doc, updateDoc } from 'firebase/firestore';

import { deleteAbandonedRegistrations } from '../../functions/src/account/abandonedRegistrations';
import { cancelRegistration, createProfile } from '../../functions/src/auth';
import { recordSuspendedEmail } from '../../functions/src/moderation/suspendedEmails';
import { admin, readDocument } from '../support/admin';
import { createMemberClient, createVisitorClient, signInAs } from '../support/client';
import { runCallable } from '../support/runCallable';

const SETUP = {
  displayName: 'Maria',
  bio: '',
  denomination: 'catholic',
  ageGroup: 'adult',
  hasConsented: true,
} as const;

// The flag is six UTF-16 units.
const NAME_AT_LIMIT = `${'a'.repeat(24)}🏳️‍🌈`;

function callCreateProfile(overrides: object = {}) {
  return runCallable(createProfile, 'maria', { ...SETUP, ...overrides });
}

async function createSignedInClient() {
  const client = createVisitorClient();
  await signInAs(client, 'maria');
  return client;
}

beforeEach(() => admin.auth.createUser({ uid: 'maria', email: 'maria@example.org' }));

describe('createProfile', () => {
  it('stores an active member, without the address or the age group', async () => {
    await (await createSignedInClient()).call(createProfileContract, SETUP);

    expect(await readDocument('users/maria')).toEqual({
      displayName: 'Maria',
      bio: null,
      denomination: 'catholic',
      photoUrl: null,
      role: 'member',
      status: 'active',
      createdAt: expect.anything(),
    });
  });

  it('records consent, and turns direct chats off for a teenager', async () => {
    await callCreateProfile({ ageGroup: 'teen' });

    expect(await readDocument('privateProfiles/maria')).toEqual({
      ageGroup: 'teen',
      consentedAt: expect.anything(),
      hiddenUserIds: [],
      acceptsDirectChats: false,
    });
  });

  it('ignores a role in the request', async () => {
    await callCreateProfile({ role: 'editor' });

    expect((await readDocument('users/maria'))?.role).toBe('member');
  });

  it('does not let a second call change the age group', async () => {
    await callCreateProfile({ ageGroup: 'teen' });

    await callCreateProfile({ ageGroup: 'adult' });

    expect((await readDocument('privateProfiles/maria'))?.ageGroup).toBe('teen');
  });

  it.each(['李明', 'José', NAME_AT_LIMIT])('keeps the name %s as typed', async (displayName) => {
    await callCreateProfile({ displayName });

    expect((await readDocument('users/maria'))?.displayName).toBe(displayName);
  });

  it.each([
    ['a name one unit over the limit', { displayName: `a${NAME_AT_LIMIT}` }],
    ['a name with nothing visible', { displayName: '\u200B\u3164 \u2800' }],
    ['a name of one character', { displayName: 'M' }],
    ['a bio of 201 characters', { bio: 'a'.repeat(201) }],
    ['a remote photo', { photoUrl: 'https://example.org/photo.jpg' }],
    ['a child under 13', { ageGroup: 'child' }],
    ['missing consent', { hasConsented: false }],
  ])('refuses %s', async (_description, overrides) => {
    await expect(callCreateProfile(overrides)).rejects.toMatchObject({
      details: { code: 'invalid-input' },
    });
  });

  it('stores a profile at the limits that the rules then let its owner edit', async () => {
    await callCreateProfile({ displayName: NAME_AT_LIMIT, bio: `${'a'.repeat(194)}🏳️‍🌈` });
    const { firestore } = await createSignedInClient();

    await updateDoc(doc(firestore, 'users/maria'), { denomination: 'seeking' });

    expect((await readDocument('users/maria'))?.denomination).toBe('seeking');
  });

  it('refuses a token that has outlived its Auth user', async () => {
    await admin.auth.deleteUser('maria');

    await expect(callCreateProfile()).rejects.toMatchObject({
      details: { code: 'sign-in-required' },
    });
  });

  it('refuses a mailbox that was suspended after the sign-in', async () => {
    await recordSuspendedEmail('maria+old@example.org');

    await expect(callCreateProfile()).rejects.toMatchObject({ details: { code: 'suspended' } });
  });
});

describe('cancelRegistration', () => {
  it('deletes the Auth user of a caller without a profile', async () => {
    await (await createSignedInClient()).call(cancelRegistrationContract, null);

    expect((await admin.auth.listUsers()).users).toEqual([]);
  });

  it('accepts a retry', async () => {
    await runCallable(cancelRegistration, 'maria', null);

    await expect(runCallable(cancelRegistration, 'maria', null)).resolves.toBeUndefined();
  });

  it('refuses a member, whose data would stay behind', async () => {
    const member = await createMemberClient();

    await expect(member.call(cancelRegistrationContract, null)).rejects.toMatchObject({
      code: 'profile-exists',
    });
  });
});

describe('deleteAbandonedRegistrations', () => {
  it('deletes an Auth user that still has no profile a day after signing in', async () => {
    await createSignedInClient();

    await deleteAbandonedRegistrations(Date.now() + DAY_MS);

    expect((await admin.auth.listUsers()).users).toEqual([]);
  });

  it('keeps an Auth user that signed in 23 hours ago', async () => {
    await createSignedInClient();

    await deleteAbandonedRegistrations(Date.now() + 23 * HOUR_MS);

    expect((await admin.auth.listUsers()).users).toMatchObject([{ uid: 'maria' }]);
  });

  it('keeps a member', async () => {
    await callCreateProfile();

    await deleteAbandonedRegistrations(Date.now() + DAY_MS);

    expect((await admin.auth.listUsers()).users).toMatchObject([{ uid: 'maria' }]);
  });
});
