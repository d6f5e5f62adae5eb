import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  type Firestore,
} from 'firebase/firestore';

import { isAllowed, listAllowedCallers, storeDocument } from './rulesFixture';

function writeShare(firestore: Firestore, userId: string, overrides = {}) {
  return setDoc(doc(firestore, 'locationShares', userId), {
    userId,
    lat: 40.75,
    lng: -73.99,
    geohash: 'dr5ru6',
    sharing: true,
    updatedAt: serverTimestamp(),
    ...overrides,
  });
}

describe('locationShares', () => {
  it('lets only the owner write a share', async () => {
    expect(await listAllowedCallers((db) => writeShare(db, 'owner'))).toEqual(['owner']);
  });

  it('lets only the owner read a share', async () => {
    await storeDocument('locationShares/owner', { userId: 'owner' });

    expect(await listAllowedCallers((db) => getDoc(doc(db, 'locationShares/owner')))).toEqual([
      'owner',
    ]);
  });

  it('lets nobody list shares', async () => {
    expect(await listAllowedCallers((db) => getDocs(collection(db, 'locationShares')))).toEqual([]);
  });

  it('lets only the owner delete a share', async () => {
    expect(await listAllowedCallers((db) => deleteDoc(doc(db, 'locationShares/owner')))).toEqual([
      'owner',
    ]);
  });

  it('refuses a share from a suspended member', async () => {
    expect(await isAllowed('suspended', writeShare)).toBe(false);
  });

  it('refuses a share from a member under 18', async () => {
    await storeDocument('privateProfiles/owner', { ageGroup: 'teen' });

    expect(await isAllowed('owner', writeShare)).toBe(false);
  });

  it.each([{ lat: 34.05 }, { lat: 40.71 }, { lat: 0 }, { lng: -180 }])(
    'accepts the rounded coordinate %j',
    async (overrides) => {
      expect(await isAllowed('owner', (db) => writeShare(db, 'owner', overrides))).toBe(true);
    },
  );

  it.each([
    { lat: 40.751 },
    { lng: -73.9900001 },
    { lat: 91 },
    { lat: '40.75' },
    { geohash: 'dr5ru6j' },
    { userId: 'other' },
    { sharing: false },
    { updatedAt: new Date('2100-01-01') },
    { accuracy: 5 },
  ])('refuses a share with %j', async (overrides) => {
    expect(await isAllowed('owner', (db) => writeShare(db, 'owner', overrides))).toBe(false);
  });
});
