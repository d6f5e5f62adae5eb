import { CURATED_COLLECTIONS } from '@emmaus/contracts/curated/collections';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  ACTIVE_MEMBERS,
  EVERYONE,
  isAllowed,
  listAllowedCallers,
  storeDocument,
} from './rulesFixture';
import { admin } from '../support/admin';

const SERVER_ONLY_COLLECTIONS = [
  'accountDeletions',
  'signInCodes',
  'passkeys',
  'passkeyChallenges',
  'rateLimits',
  'suspendedEmails',
];

const DOCUMENTS = [
  {
    path: 'blocks/owner_other',
    data: { blockerId: 'owner', blockedId: 'other' },
    readers: ['owner'],
  },
  {
    path: 'rooms/discussion',
    data: { kind: 'discussion', creatorId: 'owner', memberIds: [] },
    readers: ACTIVE_MEMBERS,
  },
  { path: 'rooms/discussion/messages/1', data: { senderId: 'owner' }, readers: ACTIVE_MEMBERS },
  {
    path: 'rooms/owner_suspended',
    data: { kind: 'direct', memberIds: ['owner', 'suspended'] },
    readers: ['owner'],
  },
  { path: 'rooms/owner_suspended/messages/1', data: { senderId: 'owner' }, readers: ['owner'] },
  {
    path: 'roomMemberships/discussion_owner',
    data: { userId: 'owner', roomId: 'discussion' },
    readers: ['owner'],
  },
  { path: 'liveTalks/1', data: { hostId: 'owner' }, readers: ACTIVE_MEMBERS },
  { path: 'posts/visible', data: { authorId: 'owner', state: 'visible' }, readers: ACTIVE_MEMBERS },
  { path: 'posts/visible/replies/1', data: { authorId: 'owner' }, readers: ACTIVE_MEMBERS },
  { path: 'posts/removed', data: { authorId: 'owner', state: 'removed' }, readers: [] },
  { path: 'posts/removed/replies/1', data: { authorId: 'owner' }, readers: [] },
  { path: 'postReactions/visible_owner', data: { userId: 'owner' }, readers: ['owner'] },
  { path: 'reports/1', data: { reporterId: 'owner' }, readers: ['editor'] },
  { path: 'moderationSettings/current', data: {}, readers: ['editor'] },
  { path: 'groupProposals/1', data: { proposerId: 'owner' }, readers: ['owner', 'editor'] },
  { path: 'groupMemberships/1_owner', data: { userId: 'owner' }, readers: ['owner'] },
  { path: 'newsFeed/latest', data: {}, readers: EVERYONE },
  ...CURATED_COLLECTIONS.map((name) => ({ path: `${name}/1`, data: {}, readers: EVERYONE })),
  ...SERVER_ONLY_COLLECTIONS.map((name) => ({
    path: `${name}/owner`,
    data: { userId: 'owner' },
    readers: [],
  })),
];

beforeEach(async () => {
  const batch = admin.firestore.batch();
  for (const { path, data } of DOCUMENTS) batch.set(admin.firestore.doc(path), data);
  await batch.commit();
});

describe.each(DOCUMENTS)('$path', ({ path, data, readers }) => {
  it(`is readable by ${readers.join(', ') || 'nobody'}`, async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, path)))).toEqual(readers);
  });

  it('is writable by nobody', async () => {
    expect({
      create: await listAllowedCallers((db) =>
        setDoc(doc(db, path.replace(/[^/]+$/, 'new-$&')), data),
      ),
      update: await listAllowedCallers((db) =>
        updateDoc(doc(db, path), { state: 'approved', memberCount: 9 }),
      ),
      delete: await listAllowedCallers((db) => deleteDoc(doc(db, path))),
    }).toEqual({ create: [], update: [], delete: [] });
  });
});

describe('queries', () => {
  it.each([
    ['blocks', 'blockerId', 'owner', ['owner']],
    ['blocks', 'blockedId', 'other', []],
    ['rooms', 'kind', 'discussion', ACTIVE_MEMBERS],
    ['rooms', 'kind', 'direct', []],
    ['roomMemberships', 'userId', 'owner', ['owner']],
    ['roomMemberships', 'roomId', 'discussion', []],
    ['posts', 'state', 'visible', ACTIVE_MEMBERS],
    ['posts', 'authorId', 'owner', []],
    ['postReactions', 'userId', 'owner', ['owner']],
    ['postReactions', 'postId', 'visible', []],
    ['groupProposals', 'proposerId', 'owner', ['owner', 'editor']],
    ['groupProposals', 'state', 'proposed', ['editor']],
    ['groupMemberships', 'userId', 'owner', ['owner']],
    ['groupMemberships', 'groupId', '1', []],
  ])('answers %s where %s is %s for %j', async (name, field, value, expectedCallers) => {
    expect(
      await listAllowedCallers((db) =>
        getDocs(query(collection(db, name), where(field, '==', value))),
      ),
    ).toEqual(expectedCallers);
  });

  it.each(['messages', 'replies'])('lets nobody search all %s', async (name) => {
    expect(await listAllowedCallers((db) => getDocs(collectionGroup(db, name)))).toEqual([]);
  });
});

describe('missing documents', () => {
  it('does not reveal that two members have no direct chat', async () => {
    expect(await listAllowedCallers((db) => getDoc(doc(db, 'rooms/other_owner')))).toEqual([]);
  });

  it.each(['roomMemberships', 'groupMemberships', 'postReactions'])(
    'reveals a missing document of %s only to its owner',
    async (name) => {
      expect(await listAllowedCallers((db) => getDoc(doc(db, name, 'missing_owner')))).toEqual([
        'owner',
      ]);
    },
  );
});

describe('lastReadAt', () => {
  const path = 'roomMemberships/discussion_owner';

  it('is writable only by the owner of the membership', async () => {
    expect(
      await listAllowedCallers((db) => updateDoc(doc(db, path), { lastReadAt: serverTimestamp() })),
    ).toEqual(['owner']);
  });

  it('cannot be in the future', async () => {
    expect(
      await isAllowed('owner', (db) =>
        updateDoc(doc(db, path), { lastReadAt: new Date('2100-01-01') }),
      ),
    ).toBe(false);
  });
});

it('refuses reports to a suspended editor', async () => {
  await storeDocument('users/editor', { status: 'suspended' });

  expect(await isAllowed('editor', (db) => getDoc(doc(db, 'reports/1')))).toBe(false);
});
