import { deleteAccountContract } from '@emmaus/contracts/account';
import { reinstateMemberContract, suspendMemberContract } from '@emmaus/contracts/moderation';
import { createReportContract, type ReportTarget } from '@emmaus/contracts/reports';
import { deletePostContract, updatePostContract } from '@emmaus/contracts/wall';
import { screen, waitFor } from '@testing-library/react-native';
import { doc, getDocFromServer } from 'firebase/firestore';

import { seedBlock } from '../../dev/demo/seedBlock';
import { seedPost } from '../../dev/demo/seedPost';
import { seedDirectChat, seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, listDocuments, readDocument } from '../support/admin';
import { createMemberClient, type MemberClient } from '../support/client';
import { takeSignInCode } from '../support/inbox';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let editor: MemberClient;
let ana: MemberClient;
let sam: MemberClient;

beforeEach(async () => {
  [editor, ana, sam] = await Promise.all([
    createMemberClient({ displayName: 'Ruth', role: 'editor' }),
    createMemberClient({ id: 'ana' }),
    createMemberClient({ id: 'sam', displayName: 'Sam', email: 'sam@example.org' }),
    seedPost(admin, { id: 'first', authorId: 'sam', text: 'The first post' }),
    seedPost(admin, { id: 'second', authorId: 'sam', text: 'The second post' }),
  ]);
});

function reportTarget(target: Partial<ReportTarget> = {}, reporter = ana) {
  return reporter.call(createReportContract, {
    target: { targetType: 'post', targetId: 'first', parentId: null, ...target },
    reason: 'harassment',
  });
}

function openQueue() {
  return renderApp('/editor/reports', { member: editor });
}

async function listStates(collectionPath: string) {
  return (await listDocuments(collectionPath)).map(({ state }) => state);
}

describe('the reports queue', () => {
  it('shows the text as it was reported after its author edits it', async () => {
    await reportTarget();
    await sam.call(updatePostContract, {
      postId: 'first',
      addressee: 'all',
      isQuestion: false,
      text: 'Edited',
    });

    await openQueue();

    expect(await screen.findByText('The first post')).toBeVisible();
  });

  it('shows the text as it was reported after its author deletes it', async () => {
    await reportTarget();
    await sam.call(deletePostContract, { postId: 'first' });

    await openQueue();

    expect(await screen.findByText('The first post')).toBeVisible();
  });

  it('names an author who has blocked the editor', async () => {
    await seedBlock(admin, sam, editor);
    await reportTarget();

    await openQueue();

    expect(await screen.findByText('Sam')).toBeVisible();
  });

  it('shows only the reported message of a direct chat', async () => {
    const messages = ['Earlier message', 'Reported message'].map((text) => ({
      senderId: 'sam',
      text,
    }));
    const roomId = await seedDirectChat(admin, { memberIds: ['sam', 'ana'], messages });
    await reportTarget({ targetType: 'message', targetId: 'message-1', parentId: roomId });

    await openQueue();

    expect(await screen.findByText('Reported message')).toBeVisible();
    expect(screen.queryByText('Earlier message')).toBeNull();
  });

  it('lists a flagged member before an older report, with the number of reporters', async () => {
    await reportTarget({ targetType: 'user', targetId: 'ana' }, sam);
    await seedPost(admin, { id: 'third', authorId: 'sam', text: 'The third post' });
    await reportTarget({ targetId: 'first' });
    await reportTarget({ targetId: 'second' });
    await reportTarget({ targetId: 'third' }, editor);

    await openQueue();

    await screen.findByText('Profile');
    expect(screen.getAllByText('Flagged: 3 items reported by 2 members').length).toBe(3);
    expect(screen.getAllByText(/^(Post|Profile)$/).map(({ props }) => props.children)).toEqual([
      'Post',
      'Post',
      'Post',
      'Profile',
    ]);
  });

  it('dismisses the reports on a post and keeps the post', async () => {
    await reportTarget();
    await reportTarget({}, editor);
    await openQueue();

    await press('Dismiss');
    await press('Dismiss and keep content');

    await screen.findByText('All is well');
    expect(await listStates('reports')).toEqual(['dismissed', 'dismissed']);
    expect(await listStates('posts')).toEqual(['visible', 'visible']);
  });

  it('removes a post, which members can then no longer read', async () => {
    await reportTarget();
    await openQueue();

    await press('Remove');
    await press('Remove content');

    await screen.findByText('All is well');
    await expect(getDocFromServer(doc(ana.firestore, 'posts/first'))).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  it.each([
    ['Reported items', ['removed', 'visible']],
    ['Everything', ['removed', 'removed']],
  ])('suspends the author and removes: %s', async (scopeLabel, expectedPostStates) => {
    await reportTarget();
    await openQueue();

    await press('Suspend');
    await press(scopeLabel, 'radio');
    await press('Suspend member');

    await screen.findByText('All is well');
    expect(await readDocument('users/sam')).toMatchObject({ status: 'suspended' });
    expect(await listStates('posts')).toEqual(expectedPostStates);
  });

  it('updates the count on the console after an action', async () => {
    await reportTarget();
    await renderApp('/editor', { member: editor });
    await screen.findByText('1');
    await press('Open reports');

    await press('Dismiss');
    await press('Dismiss and keep content');
    await waitForTextRemoval('Dismiss and keep content');
    await press('Go back');

    const queueCard = await screen.findByRole('button', { name: 'Open reports' });
    await waitFor(() => expect(queueCard).toHaveTextContent(/^0\s*Open reports/));
  });

  it('is closed to a member', async () => {
    await renderApp('/editor/reports', { member: ana });

    expect(await screen.findByText('For editors only')).toBeVisible();
  });
});

describe('suspension', () => {
  function suspendSam() {
    return editor.call(suspendMemberContract, { userId: 'sam', removalScope: 'none' });
  }

  async function openRoomAsSam() {
    const messages = [{ senderId: 'ana', text: 'Peace be with you' }];
    await seedDiscussion(admin, {
      id: 'room',
      title: 'A title',
      topic: 'A topic',
      memberIds: ['ana', 'sam'],
      messages,
    });
    await renderApp('/rooms/room', { member: sam });
    await screen.findByText('Peace be with you');
  }

  it('replaces an open room with a notice', async () => {
    await openRoomAsSam();

    await suspendSam();

    expect(await screen.findByText('Your account is suspended')).toBeVisible();
    expect(screen.queryByText('Peace be with you')).toBeNull();
  });

  it('restores the open room on reinstatement', async () => {
    await openRoomAsSam();
    await suspendSam();
    await screen.findByText('Your account is suspended');

    await editor.call(reinstateMemberContract, { userId: 'sam' });

    expect(await screen.findByText('Peace be with you')).toBeVisible();
  });

  it('survives account deletion, and is disclosed only after the code is verified', async () => {
    await suspendSam();
    await sam.call(deleteAccountContract, { shouldEraseMessageText: false });
    await renderApp('/sign-in');

    await typeText('Email', 'Sam+2@example.org');
    await press('Email me a code');
    await typeText('Code', await takeSignInCode('sam+2@example.org'));
    expect(screen.queryByText(/suspended/)).toBeNull();
    await press('Continue');

    expect(await screen.findByText('This account is suspended.')).toBeVisible();
  });

  it('can be started from a profile without a report', async () => {
    await renderApp('/members/sam', { member: editor });

    await press('Suspend');
    await press('Suspend member');

    expect(await screen.findByText('Suspended')).toBeVisible();
  });

  it('is ended from the list of suspended members', async () => {
    await suspendSam();
    await renderApp('/editor/suspended', { member: editor });

    await press('Reinstate');
    await press('Reinstate member');

    await screen.findByText('Nobody is suspended');
    expect(await readDocument('users/sam')).toMatchObject({ status: 'active' });
  });
});

describe('safeguards', () => {
  const SETTINGS_PATH = 'moderationSettings/current';

  it('pauses posting for new accounts', async () => {
    await renderApp('/editor/safeguards', { member: editor });

    await press('Pause new accounts', 'switch');

    await screen.findByRole('switch', { checked: true });
    expect(await readDocument(SETTINGS_PATH)).toMatchObject({ isNewAccountPostingPaused: true });
  });

  it('adds a pasted list of blocked words', async () => {
    await renderApp('/editor/safeguards', { member: editor });

    await press('Add words');
    await typeText('Words or phrases', 'Free  Money,\nCasino ');
    await press('Add to the list');

    await screen.findByText('casino');
    expect(await readDocument(SETTINGS_PATH)).toMatchObject({
      blockedWords: ['casino', 'free money'],
    });
  });

  it('removes a blocked word', async () => {
    await admin.firestore.doc(SETTINGS_PATH).set({ blockedWords: ['casino', 'lottery'] });
    await renderApp('/editor/safeguards', { member: editor });

    await press('Remove casino');

    await waitForTextRemoval('casino');
    expect(await readDocument(SETTINGS_PATH)).toMatchObject({ blockedWords: ['lottery'] });
  });
});
