import { randomUUID } from 'node:crypto';

import { createDiscussionContract, sendMessageContract } from '@emmaus/contracts/chat';
import {
  updateModerationSettingsContract,
  type ModerationSettingsChange,
} from '@emmaus/contracts/moderation';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';
import {
  createPostContract,
  createReplyContract,
  updatePostContract,
} from '@emmaus/contracts/wall';

import { seedPost } from '../../dev/demo/seedPost';
import { seedReport, type ReportSeed } from '../../dev/demo/seedReport';
import { seedDiscussion } from '../../dev/demo/seedRoom';
import { sendEditorNotification } from '../../functions/src/moderation/editorNotification';
import {
  deleteExpiredModerationRecords,
  notifyEditors,
} from '../../functions/src/moderation/scheduled';
import { admin, createMember, listDocuments, readDocument, Timestamp } from '../support/admin';
import { createMemberClient, type MemberClient } from '../support/client';
import { listEmails } from '../support/inbox';

const SCHEDULE_EVENT = { scheduleTime: '2027-01-01T00:00:00Z' };

async function updateSettings(change: ModerationSettingsChange) {
  const editor = await createMemberClient({ role: 'editor' });
  return editor.call(updateModerationSettingsContract, change);
}

function storeReport(id: string, overrides: Partial<ReportSeed> = {}) {
  return seedReport(admin, { id, authorId: 'sam', targetId: 'post', ...overrides });
}

async function listIds(collectionPath: string) {
  return (await listDocuments(collectionPath)).map(({ id }) => id);
}

describe('updateModerationSettings', () => {
  it('merges the changes of different editors', async () => {
    await updateSettings({ wordsToAdd: [' Lottery ', 'casino'] });
    await updateSettings({ isNewAccountPostingPaused: true });
    await updateSettings({ wordsToAdd: ['Free  Money', 'lottery'], wordsToRemove: ['casino'] });

    expect(await readDocument('moderationSettings/current')).toEqual({
      blockedWords: ['free money', 'lottery'],
      isNewAccountPostingPaused: true,
    });
  });

  it('refuses the 501st word', async () => {
    await updateSettings({ wordsToAdd: Array.from({ length: 500 }, (_, index) => `w${index}`) });

    await expect(updateSettings({ wordsToAdd: ['casino'] })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});

describe('assertMayPublish', () => {
  const postFields = { addressee: 'all', isQuestion: false } as const;
  const publishers = {
    post: ({ call }, text) =>
      call(createPostContract, { ...postFields, postId: randomUUID(), text }),
    edit: ({ call }, text) => call(updatePostContract, { ...postFields, postId: 'post', text }),
    reply: ({ call }, text) => call(createReplyContract, { postId: 'post', replyId: 'new', text }),
    message: ({ call }, text) =>
      call(sendMessageContract, { roomId: 'room', messageId: 'new', text }),
    discussion: ({ call }, topic) =>
      call(createDiscussionContract, { roomId: 'new', title: 'A title', topic }),
  } satisfies Record<string, (author: MemberClient, text: string) => Promise<unknown>>;

  async function createAuthor(accountAgeMs: number) {
    const author = await createMemberClient({ createdAt: Date.now() - accountAgeMs });
    await seedPost(admin, { id: 'post', authorId: author.id, text: 'A post' });
    await seedDiscussion(admin, {
      id: 'room',
      title: 'A title',
      topic: 'A topic',
      memberIds: [author.id],
    });
    return author;
  }

  it.each(Object.entries(publishers))('refuses a blocked word: %s', async (_kind, publishText) => {
    await updateSettings({ wordsToAdd: ['casino'] });

    await expect(publishText(await createAuthor(0), 'Try my CASINO!')).rejects.toMatchObject({
      code: 'blocked-word',
    });
  });

  it('accepts a word as soon as it is removed from the list', async () => {
    const author = await createAuthor(0);
    await updateSettings({ wordsToAdd: ['casino'] });
    await publishers.post(author, 'Amen');

    await updateSettings({ wordsToRemove: ['casino'] });

    await expect(publishers.post(author, 'casino')).resolves.toBeNull();
  });

  it.each(Object.entries(publishers))(
    'pauses a 23-hour-old account: %s',
    async (_kind, publishText) => {
      await updateSettings({ isNewAccountPostingPaused: true });

      await expect(publishText(await createAuthor(23 * HOUR_MS), 'Amen')).rejects.toMatchObject({
        code: 'posting-paused',
      });
    },
  );

  it('does not pause a 25-hour-old account', async () => {
    await updateSettings({ isNewAccountPostingPaused: true });

    await expect(publishers.post(await createAuthor(25 * HOUR_MS), 'Amen')).resolves.toBeNull();
  });
});

describe('notifyEditors', () => {
  const EDITOR_EMAIL = 'ruth@example.org';

  beforeEach(() => createMember({ role: 'editor', email: EDITOR_EMAIL }));

  /** Returns the time at which the e-mail was sent. */
  async function sendFirstEmail() {
    const sentAt = Date.now();
    await storeReport('first', { createdAt: sentAt - MINUTE_MS });
    await sendEditorNotification(sentAt);
    return sentAt;
  }

  it('sends an e-mail with no content in it', async () => {
    await storeReport('report', { content: { text: 'Reported text' }, details: 'A note' });

    await notifyEditors.run(SCHEDULE_EVENT);

    const emails = await listEmails(EDITOR_EMAIL);
    expect(emails.map(({ subject, text }) => [subject, text.trim()])).toEqual([
      [
        'Reports are waiting for review',
        'Reports are waiting for review. Please open the editor console when you can.',
      ],
    ]);
  });

  it.each([{ role: 'member' }, { role: 'editor', status: 'suspended' }] as const)(
    'sends nothing to %j',
    async (profile) => {
      const { email } = await createMember(profile);

      await sendFirstEmail();

      expect(await listEmails(email)).toEqual([]);
    },
  );

  it('sends nothing when no report is open', async () => {
    await storeReport('report', { state: 'dismissed' });

    await notifyEditors.run(SCHEDULE_EVENT);

    expect(await listEmails(EDITOR_EMAIL)).toEqual([]);
  });

  it.each([
    [59, 1],
    [60, 2],
  ])('with a new report, after %i minutes has sent %i in total', async (minutes, emailCount) => {
    const sentAt = await sendFirstEmail();
    await storeReport('second', { createdAt: sentAt + MINUTE_MS });

    await sendEditorNotification(sentAt + minutes * MINUTE_MS);

    expect(await listEmails(EDITOR_EMAIL)).toHaveLength(emailCount);
  });

  it.each([
    [23, 1],
    [24, 2],
  ])('with no new report, after %i hours has sent %i in total', async (hours, emailCount) => {
    const sentAt = await sendFirstEmail();

    await sendEditorNotification(sentAt + hours * HOUR_MS);

    expect(await listEmails(EDITOR_EMAIL)).toHaveLength(emailCount);
  });
});

describe('deleteExpiredModerationRecords', () => {
  it('deletes a report 90 days after its resolution', async () => {
    const now = Date.now();
    await storeReport('expired', { state: 'actioned', resolvedAt: now - 90 * DAY_MS });
    await storeReport('open', { createdAt: now - 200 * DAY_MS });
    await storeReport('recent', { state: 'dismissed', resolvedAt: now - 89 * DAY_MS });

    await deleteExpiredModerationRecords.run(SCHEDULE_EVENT);

    expect(await listIds('reports')).toEqual(['open', 'recent']);
  });

  it('deletes the expired hashes of suspended addresses', async () => {
    const suspendedEmails = admin.firestore.collection('suspendedEmails');
    await suspendedEmails
      .doc('current')
      .set({ expiresAt: Timestamp.fromMillis(Date.now() + DAY_MS) });
    await suspendedEmails.doc('expired').set({ expiresAt: Timestamp.now() });

    await deleteExpiredModerationRecords.run(SCHEDULE_EVENT);

    expect(await listIds('suspendedEmails')).toEqual(['current']);
  });
});
