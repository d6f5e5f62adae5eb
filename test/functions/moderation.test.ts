import type { CallableContract } from '@emmaus/contracts/callable';
import {
  reinstateMemberContract,
  resolveReportContract,
  suspendMemberContract,
  updateModerationSettingsContract,
  type ReportResolution,
  type Suspension,
} from '@emmaus/contracts/moderation';
import { DAY_MS } from '@emmaus/contracts/time';

import { seedLiveTalk, seedPost } from '../../dev/demo/seedPost';
import { seedReport, type ReportSeed } from '../../dev/demo/seedReport';
import { seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, createMember, listDocuments, readDocument } from '../support/admin';
import { createMemberClient, createVisitorClient, type MemberClient } from '../support/client';

const TARGETS = [
  { targetType: 'post', targetId: 'sam-post' },
  { targetType: 'reply', targetId: 'reply-0', parentId: 'ana-post' },
  { targetType: 'message', targetId: 'message-0', parentId: 'ana-room' },
  { targetType: 'discussion', targetId: 'sam-room' },
  { targetType: 'user', targetId: 'sam' },
] as const;
const TARGET_TYPES = TARGETS.map(({ targetType }) => targetType);

let editor: MemberClient;

beforeEach(async () => {
  const text = 'Spam';
  const room = { title: 'A title', topic: 'A topic' };
  [editor] = await Promise.all([
    createMemberClient({ id: 'editor', role: 'editor' }),
    createMember({ id: 'sam', bio: text }),
    seedPost(admin, { id: 'sam-post', authorId: 'sam', text }),
    seedPost(admin, {
      id: 'ana-post',
      authorId: 'ana',
      text: 'Amen',
      replies: [{ authorId: 'sam', text }],
    }),
    seedDiscussion(admin, { ...room, id: 'sam-room', memberIds: ['sam'] }),
    seedDiscussion(admin, {
      ...room,
      id: 'ana-room',
      memberIds: ['ana', 'sam'],
      messages: [{ senderId: 'sam', text }],
    }),
  ]);
});

function storeReport(id: string, overrides: Partial<ReportSeed> = {}) {
  return seedReport(admin, { id, authorId: 'sam', targetId: 'sam-post', ...overrides });
}

function resolveReport(reportId: string, action: ReportResolution['action']) {
  return editor.call(resolveReportContract, { reportId, action });
}

function suspendMember(userId: string, removalScope: Suspension['removalScope'] = 'none') {
  return editor.call(suspendMemberContract, { userId, removalScope });
}

async function readReportStates() {
  return Object.fromEntries((await listDocuments('reports')).map(({ id, state }) => [id, state]));
}

/** The types of `TARGETS` that have not been removed. */
async function listRemainingTypes() {
  const isRemaining = {
    post: (await readDocument('posts/sam-post'))?.state !== 'removed',
    reply: await readDocument('posts/ana-post/replies/reply-0'),
    message: await readDocument('rooms/ana-room/messages/message-0'),
    discussion: await readDocument('rooms/sam-room'),
    user: (await readDocument('users/sam'))?.bio !== null,
  };
  return TARGET_TYPES.filter((targetType) => isRemaining[targetType]);
}

describe.each<{ contract: CallableContract; input: object }>([
  { contract: resolveReportContract, input: { reportId: 'report', action: 'remove' } },
  { contract: suspendMemberContract, input: { userId: 'sam', removalScope: 'all' } },
  { contract: reinstateMemberContract, input: { userId: 'sam' } },
  { contract: updateModerationSettingsContract, input: { isNewAccountPostingPaused: true } },
])('$contract.name', ({ contract, input }) => {
  it.each([
    ['a visitor', null, 'sign-in-required'],
    ['a member', { role: 'member' }, 'editor-required'],
    ['a suspended editor', { role: 'editor', status: 'suspended' }, 'suspended'],
  ] as const)('refuses %s', async (_description, profile, code) => {
    const caller = profile ? await createMemberClient(profile) : createVisitorClient();

    await expect(caller.call(contract, input)).rejects.toMatchObject({ code });
  });
});

describe('resolveReport', () => {
  it('closes the reports on one target and no others', async () => {
    await storeReport('first');
    await storeReport('second');
    await storeReport('other', { targetId: 'other-post' });

    await resolveReport('first', 'dismiss');

    expect(await readReportStates()).toEqual({
      first: 'dismissed',
      second: 'dismissed',
      other: 'open',
    });
  });

  it('removes nothing on dismissal', async () => {
    await storeReport('report');

    await resolveReport('report', 'dismiss');

    expect(await listRemainingTypes()).toEqual(TARGET_TYPES);
  });

  it.each(TARGETS)('removes only the reported $targetType', async (target) => {
    await storeReport('report', target);

    await resolveReport('report', 'remove');

    expect(await listRemainingTypes()).toEqual(
      TARGET_TYPES.filter((targetType) => targetType !== target.targetType),
    );
  });

  it.each(TARGETS)('closes a report whose $targetType no longer exists', async (target) => {
    await storeReport('report', { ...target, targetId: 'missing' });

    await resolveReport('report', 'remove');

    expect(await readReportStates()).toEqual({ report: 'actioned' });
  });

  it('clears the flag when two distinct items are left', async () => {
    for (const id of ['a', 'b', 'c'])
      await storeReport(id, { targetId: id, isAuthorFlagged: true });

    await resolveReport('a', 'dismiss');

    expect(await readDocument('reports/b')).toMatchObject({ isAuthorFlagged: false });
  });

  it('accepts a retry', async () => {
    await storeReport('report');
    await resolveReport('report', 'remove');

    await expect(resolveReport('report', 'remove')).resolves.toBeNull();
  });

  it('refuses a removal after a dismissal', async () => {
    await storeReport('report', { state: 'dismissed' });

    await expect(resolveReport('report', 'remove')).rejects.toMatchObject({
      code: 'already-reviewed',
    });
  });

  it('refuses a missing report', async () => {
    await expect(resolveReport('missing', 'dismiss')).rejects.toMatchObject({ code: 'not-found' });
  });
});

describe('suspendMember', () => {
  it('sets the status', async () => {
    await suspendMember('sam');

    expect(await readDocument('users/sam')).toMatchObject({ status: 'suspended' });
  });

  it('suspends a member who has no Auth user', async () => {
    await admin.auth.deleteUser('sam');

    await suspendMember('sam');

    expect(await readDocument('users/sam')).toMatchObject({ status: 'suspended' });
  });

  it('does not record an unverified address', async () => {
    await admin.auth.updateUser('sam', { email: 'ana@example.org', emailVerified: false });

    await suspendMember('sam');

    expect(await listDocuments('suspendedEmails')).toEqual([]);
  });

  it('deletes the location share', async () => {
    await admin.firestore.doc('locationShares/sam').set({ userId: 'sam' });

    await suspendMember('sam');

    expect(await listDocuments('locationShares')).toEqual([]);
  });

  it('cancels hosted live talks', async () => {
    const startsAt = Date.now() + DAY_MS;
    await seedLiveTalk(admin, {
      id: 'talk',
      roomId: 'ana-room',
      hostId: 'sam',
      topic: 'A topic',
      startsAt,
    });

    await suspendMember('sam');

    expect(await readDocument('liveTalks/talk')).toMatchObject({ state: 'cancelled' });
  });

  it('closes the reports about the member and no others', async () => {
    await storeReport('about');
    await storeReport('other', { authorId: 'ana', targetId: 'ana-post', reporterId: 'sam' });

    await suspendMember('sam');

    expect(await readReportStates()).toEqual({ about: 'actioned', other: 'open' });
  });

  it.each([
    ['none', TARGET_TYPES],
    ['reported', ['reply', 'message', 'discussion', 'user']],
    ['all', []],
  ] as const)('with removalScope %s leaves %j', async (removalScope, expectedTypes) => {
    await storeReport('report');

    await suspendMember('sam', removalScope);

    expect(await listRemainingTypes()).toEqual(expectedTypes);
  });

  it('removes all content of a member who is already suspended', async () => {
    await suspendMember('sam');

    await suspendMember('sam', 'all');

    expect(await listRemainingTypes()).toEqual([]);
  });

  it.each([
    ['editor', 'cannot-target-self'],
    ['unknown', 'member-unavailable'],
  ])('refuses the userId %s with %s', async (userId, code) => {
    await expect(suspendMember(userId)).rejects.toMatchObject({ code });
  });
});

describe('reinstateMember', () => {
  it('restores the status', async () => {
    await suspendMember('sam');

    await editor.call(reinstateMemberContract, { userId: 'sam' });

    expect(await readDocument('users/sam')).toMatchObject({ status: 'active' });
  });

  it('deletes the hash of the address', async () => {
    await suspendMember('sam');
    expect(await listDocuments('suspendedEmails')).toHaveLength(1);

    await editor.call(reinstateMemberContract, { userId: 'sam' });

    expect(await listDocuments('suspendedEmails')).toEqual([]);
  });

  it('refuses an account whose deletion is in progress', async () => {
    const { id: userId } = await createMember({ status: 'deleted' });

    await expect(editor.call(reinstateMemberContract, { userId })).rejects.toMatchObject({
      code: 'member-unavailable',
    });
  });
});
