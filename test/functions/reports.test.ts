import { createReportContract, type ReportTarget } from '@emmaus/contracts/reports';

import { seedBlock } from '../../dev/demo/seedBlock';
import type { MemberSeed } from '../../dev/demo/seedMember';
import { seedPost } from '../../dev/demo/seedPost';
import { seedDirectChat, seedDiscussion } from '../../dev/demo/seedRoom';
import { eraseReportData, exportReportData } from '../../functions/src/reports/memberData';
import { admin, createMember, listDocuments } from '../support/admin';
import { createMemberClient, type MemberClient } from '../support/client';

const POST: ReportTarget = { targetType: 'post', targetId: 'post', parentId: null };
const REPLY: ReportTarget = { targetType: 'reply', targetId: 'reply-0', parentId: 'post' };
const DISCUSSION: ReportTarget = { targetType: 'discussion', targetId: 'room', parentId: null };
const MESSAGE: ReportTarget = { targetType: 'message', targetId: 'message-0', parentId: 'room' };
const DIRECT_MESSAGE: ReportTarget = { ...MESSAGE, parentId: 'ana_sam' };
const PROFILE: ReportTarget = { targetType: 'user', targetId: 'sam', parentId: null };
const PHOTO_URL = 'data:image/jpeg;base64,AAAA';

let ana: MemberClient;
let sam: MemberSeed;

beforeEach(async () => {
  [ana, sam] = await Promise.all([
    createMemberClient({ id: 'ana' }),
    createMember({ id: 'sam', displayName: 'Sam', bio: 'A bio', photoUrl: PHOTO_URL }),
    seedPost(admin, {
      id: 'post',
      authorId: 'sam',
      text: 'A post',
      replies: [{ authorId: 'sam', text: 'A reply' }],
    }),
    seedDiscussion(admin, {
      id: 'room',
      title: 'A title',
      topic: 'A topic',
      memberIds: ['sam'],
      messages: [{ senderId: 'sam', text: 'A message' }],
    }),
    seedDirectChat(admin, {
      memberIds: ['sam', 'ana'],
      messages: [{ senderId: 'sam', text: 'A direct message' }],
    }),
  ]);
});

function reportTarget(target: ReportTarget, reporter = ana) {
  return reporter.call(createReportContract, { target, reason: 'spam', details: null });
}

async function listFlags() {
  return (await listDocuments('reports')).map(({ isAuthorFlagged }) => isAuthorFlagged);
}

describe('createReport', () => {
  it.each([
    ['a post', POST, { text: 'A post' }],
    ['a reply', REPLY, { text: 'A reply' }],
    ['a discussion', DISCUSSION, { title: 'A title', text: 'A topic' }],
    ['a message in a discussion', MESSAGE, { text: 'A message' }],
    ['a direct message', DIRECT_MESSAGE, { text: 'A direct message' }],
    ['a profile', PROFILE, { title: 'Sam', text: 'A bio', photoUrl: PHOTO_URL }],
  ])('stores the author and a copy of %s', async (_description, target, content) => {
    await reportTarget(target);

    expect(await listDocuments('reports')).toMatchObject([
      { ...target, content, authorId: 'sam', reporterId: 'ana', reason: 'spam', state: 'open' },
    ]);
  });

  it('ignores a copy and an author that the caller supplies', async () => {
    const extraFields = { authorId: 'joy', content: { text: 'Forged' } };

    await ana.call(createReportContract, {
      ...extraFields,
      target: { ...POST, ...extraFields },
      reason: 'spam',
    });

    expect(await listDocuments('reports')).toMatchObject([
      { authorId: 'sam', content: { text: 'A post' } },
    ]);
  });

  it('stores a retry once', async () => {
    await reportTarget(POST);
    await reportTarget(POST);

    expect(await listDocuments('reports')).toHaveLength(1);
  });

  it('stores a second report after the target is edited', async () => {
    await reportTarget(POST);
    await admin.firestore.doc('posts/post').update({ text: 'An edited post' });
    await reportTarget(POST);

    expect(await listDocuments('reports')).toHaveLength(2);
  });

  it('accepts a direct message whose sender has since blocked the reporter', async () => {
    await seedBlock(admin, sam, ana);

    await expect(reportTarget(DIRECT_MESSAGE)).resolves.toBeNull();
  });

  it('refuses a message in the direct chat of two other members', async () => {
    await expect(reportTarget(DIRECT_MESSAGE, await createMemberClient())).rejects.toMatchObject({
      code: 'not-found',
    });
  });

  it.each([POST, REPLY])('refuses a $targetType once the post is removed', async (target) => {
    await admin.firestore.doc('posts/post').update({ state: 'removed' });

    await expect(reportTarget(target)).rejects.toMatchObject({ code: 'not-found' });
  });

  it('refuses a profile that a block hides', async () => {
    await seedBlock(admin, sam, ana);

    await expect(reportTarget(PROFILE)).rejects.toMatchObject({ code: 'not-found' });
  });

  it.each([
    ['a missing post', { ...POST, targetId: 'missing' }, 'not-found'],
    ['the profile of the caller', { ...PROFILE, targetId: 'ana' }, 'cannot-target-self'],
    ['a reply without a parentId', { ...REPLY, parentId: null }, 'invalid-input'],
    ['a post with a parentId', { ...POST, parentId: 'room' }, 'invalid-input'],
  ])('refuses %s', async (_description, target, code) => {
    await expect(reportTarget(target)).rejects.toMatchObject({ code });
  });

  it('refuses a suspended member', async () => {
    const reporter = await createMemberClient({ status: 'suspended' });

    await expect(reportTarget(POST, reporter)).rejects.toMatchObject({ code: 'suspended' });
  });

  it('refuses the 21st report in a day', async () => {
    const timestamps = Array.from({ length: 19 }, () => Date.now());
    await admin.firestore.doc('rateLimits/reports_ana').set({ timestamps });
    await reportTarget(POST);

    await expect(reportTarget(REPLY)).rejects.toMatchObject({ code: 'rate-limited' });
  });

  it('flags a member with open reports on three distinct items', async () => {
    for (const target of [POST, REPLY, MESSAGE]) await reportTarget(target);

    expect(await listFlags()).toEqual([true, true, true]);
  });

  it('does not flag a member with three reports on two items', async () => {
    await reportTarget(POST);
    await reportTarget(REPLY);
    await reportTarget(POST, await createMemberClient());

    expect(await listFlags()).toEqual([false, false, false]);
  });
});

describe('report data', () => {
  it('exports the reports of a reporter without the copy', async () => {
    await reportTarget(POST);

    expect((await exportReportData('ana')).reports).toEqual([
      {
        targetType: 'post',
        reason: 'spam',
        details: null,
        state: 'open',
        createdAt: expect.any(String),
      },
    ]);
  });

  it('exports nothing to the reported member', async () => {
    await reportTarget(POST);

    expect(await exportReportData('sam')).toEqual({ reports: [] });
  });

  it.each([
    ['ana', { reporterId: null, authorId: 'sam' }],
    ['sam', { reporterId: 'ana', authorId: null }],
  ])('keeps the copy and erases the id of %s', async (userId, expectedIds) => {
    await reportTarget(DIRECT_MESSAGE);

    await eraseReportData(userId);

    expect(await listDocuments('reports')).toMatchObject([
      { ...expectedIds, parentId: null, content: { text: 'A direct message' } },
    ]);
  });

  it('deletes the reports on the profile of an erased member', async () => {
    await reportTarget(PROFILE);

    await eraseReportData('sam');

    expect(await listDocuments('reports')).toEqual([]);
  });
});
