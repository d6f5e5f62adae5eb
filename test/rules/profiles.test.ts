import { denominationSchema } from '@emmaus/contracts/denomination';
import { editableProfileSchema } from '@emmaus/contracts/profile';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { ACTIVE_MEMBERS, isAllowed, listAllowedCallers, storeDocument } from './rulesFixture';

const JPEG_PREFIX = 'data:image/jpeg;base64,';

describe('users', () => {
  it('lets active members get a profile', async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'users/owner')))).toEqual(
      ACTIVE_MEMBERS,
    );
  });

  it('lets only editors list profiles', async () => {
    expect(await listAllowedCallers((db) => getDocs(collection(db, 'users')))).toEqual(['editor']);
  });

  it('shows a suspended profile only to its owner and editors', async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'users/suspended')))).toEqual([
      'suspended',
      'editor',
    ]);
  });

  it('hides a profile across a block, except from an editor', async () => {
    await storeDocument('privateProfiles/other', { hiddenUserIds: ['owner'] });
    await storeDocument('privateProfiles/editor', { hiddenUserIds: ['owner'] });

    expect(await listAllowedCallers((db) => getDoc(doc(db, 'users/owner')))).toEqual([
      'owner',
      'editor',
    ]);
  });

  it('refuses a sign-in that did not come from a custom token', async () => {
    expect(await isAllowed('owner', (db) => getDoc(doc(db, 'users/owner')), 'password')).toBe(
      false,
    );
  });

  it('lets only the owner edit a profile', async () => {
    expect(
      await listAllowedCallers((db, id) => updateDoc(doc(db, 'users/owner'), { bio: id })),
    ).toEqual(['owner']);
  });

  it('refuses an edit by a suspended owner', async () => {
    expect(
      await isAllowed('suspended', (db) => updateDoc(doc(db, 'users/suspended'), { bio: 'Hello' })),
    ).toBe(false);
  });

  it.each([
    { role: 'admin' },
    { status: 'deleted' },
    { createdAt: new Date(0) },
    { extraField: 1 },
  ])('lets nobody write %j to their own profile', async (change) => {
    expect(await listAllowedCallers((db, id) => updateDoc(doc(db, 'users', id), change))).toEqual(
      [],
    );
  });

  it.each([{ role: 'editor' }, { status: 'suspended' }])(
    'lets nobody write %j to a member',
    async (change) => {
      expect(await listAllowedCallers((db) => updateDoc(doc(db, 'users/owner'), change))).toEqual(
        [],
      );
    },
  );

  it('refuses the creation of a profile', async () => {
    expect(
      await isAllowed('new', (db) =>
        setDoc(doc(db, 'users/new'), { displayName: 'New', status: 'active' }),
      ),
    ).toBe(false);
  });

  it('lets nobody delete a profile', async () => {
    expect(await listAllowedCallers((db) => deleteDoc(doc(db, 'users/owner')))).toEqual([]);
  });

  it.each([
    ['a rainbow flag at the name limit', { displayName: `${'a'.repeat(24)}🏳️‍🌈` }, true],
    ['a rainbow flag past the name limit', { displayName: `${'a'.repeat(25)}🏳️‍🌈` }, false],
    ['a Chinese name', { displayName: '李明' }, true],
    ['an accented name', { displayName: 'José' }, true],
    ['a one-letter name', { displayName: 'A' }, false],
    ['an invisible name', { displayName: '\u200B\u3164\u2800' }, false],
    ['a bio at the limit', { bio: 'a'.repeat(200) }, true],
    ['a bio past the limit', { bio: 'a'.repeat(201) }, false],
    ['an unknown denomination', { denomination: 'unknown' }, false],
    ['a photo at the limit', { photoUrl: JPEG_PREFIX.padEnd(40_000, 'A') }, true],
    ['a photo past the limit', { photoUrl: JPEG_PREFIX.padEnd(40_001, 'A') }, false],
    ['a remote photo', { photoUrl: 'https://example.org/photo.jpg' }, false],
  ])('agrees with the schema on %s', async (_description, change, isValid) => {
    const profile = { displayName: 'Ana', denomination: 'catholic', ...change };

    expect({
      rules: await isAllowed('owner', (db) => updateDoc(doc(db, 'users/owner'), change)),
      schema: editableProfileSchema.safeParse(profile).success,
    }).toEqual({ rules: isValid, schema: isValid });
  });

  it('accepts every denomination of the schema', async () => {
    for (const denomination of denominationSchema.options) {
      expect(
        await isAllowed('owner', (db) => updateDoc(doc(db, 'users/owner'), { denomination })),
      ).toBe(true);
    }
  });
});

describe('privateProfiles', () => {
  it('lets only the owner read one', async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'privateProfiles/owner')))).toEqual([
      'owner',
    ]);
  });

  it('lets only the owner turn direct chats off', async () => {
    expect(
      await listAllowedCallers((db) =>
        updateDoc(doc(db, 'privateProfiles/owner'), { acceptsDirectChats: false }),
      ),
    ).toEqual(['owner']);
  });

  it.each([{ ageGroup: 'teen' }, { hiddenUserIds: ['other'] }, { acceptsDirectChats: 'no' }])(
    'lets nobody write %j',
    async (change) => {
      expect(
        await listAllowedCallers((db) => updateDoc(doc(db, 'privateProfiles/owner'), change)),
      ).toEqual([]);
    },
  );
});
