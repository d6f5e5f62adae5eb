import { blockMemberContract } from '@emmaus/contracts/blocks';
import { HOUR_MS } from '@emmaus/contracts/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedBlock } from '../../dev/demo/seedBlock';
import type { MemberSeed } from '../../dev/demo/seedMember';
import { seedLiveTalk, seedPost } from '../../dev/demo/seedPost';
import { seedDirectChat, seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, createMember, listDocuments } from '../support/admin';
import { createMemberClient, type MemberClient } from '../support/client';
import { press, typeText, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';

let ana: MemberClient;
let ben: MemberSeed;

beforeEach(async () => {
  ana = await createMemberClient({ id: 'ana' });
  ben = await createMember({
    id: 'ben',
    displayName: 'Ben',
    bio: 'Sings in the choir',
    denomination: 'lutheran',
    createdAt: Date.UTC(2025, 5, 15),
  });
  await seedPost(admin, { id: 'by-ben', authorId: 'ben', text: 'An unkind post' });
});

describe('a member profile', () => {
  it('shows the name, the denomination, the bio and the month of joining', async () => {
    await renderApp('/members/ben', { member: ana });

    for (const text of ['Ben', 'Lutheran', 'Sings in the choir', 'Member since June 2025']) {
      expect(await screen.findByText(text)).toBeVisible();
    }
  });

  it.each(['suspended', 'deleted', 'not_an_id'])('is unavailable for the id %s', async (userId) => {
    await createMember({ id: 'suspended', status: 'suspended' });

    await renderApp(`/members/${userId}`, { member: ana });

    expect(await screen.findByText('This member is unavailable')).toBeVisible();
  });

  it('opens a direct chat', async () => {
    const app = await renderApp('/members/ben', { member: ana });

    await press('Message');

    await screen.findByPlaceholderText('Message');
    expect(app.getPathname()).toBe('/rooms/ana_ben');
  });

  it('offers no direct chat to a member under 18', async () => {
    await renderApp('/members/ben', { member: await createMember({ ageGroup: 'teen' }) });

    await screen.findByText('Sings in the choir');

    expect(screen.queryByRole('button', { name: 'Message' })).toBeNull();
  });
});

describe('blocking', () => {
  it('hides a post that the block was started from', async () => {
    await renderApp('/write', { member: ana });

    await press('Post options');
    await press('Block Ben');
    await press('Block');

    await waitForTextRemoval('An unkind post');
    expect(await listDocuments('blocks')).toMatchObject([{ id: 'ana_ben' }]);
  });

  it('leaves no unread mark, banner, message or reply of the blocked member', async () => {
    await seedDiscussion(admin, {
      id: 'room',
      title: 'Sunday homily',
      topic: 'A topic',
      memberIds: ['ana', 'ben'],
      unreadMemberIds: ['ana'],
      messages: [
        { senderId: 'ana', text: 'Own message' },
        { senderId: 'ben', text: 'Message by Ben' },
      ],
    });
    const startsAt = Date.now() + HOUR_MS;
    await seedLiveTalk(admin, {
      id: 'talk',
      roomId: 'room',
      hostId: 'ben',
      topic: 'Talk by Ben',
      startsAt,
    });
    const replies = [
      { authorId: 'ben', text: 'Reply by Ben' },
      { authorId: 'ana', text: 'Own reply' },
    ];
    await seedPost(admin, { id: 'by-ana', authorId: 'ana', text: 'Own post', replies });
    await renderApp('/', { member: ana });
    await screen.findByText('Talk by Ben');
    router.navigate('/talk');
    await screen.findByLabelText('Unread');

    await ana.call(blockMemberContract, { userId: 'ben' });

    await waitFor(() => expect(screen.queryAllByLabelText('Unread').length).toBe(0));
    expect(screen.getByText('Sunday homily')).toBeVisible();
    for (const [path, loadedText] of [
      ['/', 'Words of Hope'],
      ['/rooms/room', 'Own message'],
      ['/posts/by-ana', 'Own reply'],
    ] as const) {
      router.navigate(path);
      await screen.findByText(loadedText);
      expect(screen.queryAllByText(/\bBen\b/).length).toBe(0);
    }
  });

  it('shows the posts again after Unblock', async () => {
    await seedBlock(admin, ana, ben);
    await renderApp('/settings/blocked', { member: ana });

    await press('Unblock');
    await screen.findByText('Unblock Ben?');
    await press('Unblock');

    await screen.findByText('You haven’t blocked anyone');
    router.push('/posts/by-ben');
    expect(await screen.findByText('An unkind post')).toBeVisible();
  });
});

describe('reporting', () => {
  async function openPostReport() {
    const app = await renderApp('/write', { member: ana });
    await press('Post options');
    await press('Report post');
    await press('Hate or harassment');
    return app;
  }

  async function sendReport() {
    await press('Send report');
    await waitForTextRemoval('Send report');
  }

  it('sends the reason and the details from the menu of a post', async () => {
    await openPostReport();
    await typeText(/^Anything to add/, ' It is about me. ');

    await sendReport();

    expect(await listDocuments('reports')).toMatchObject([
      { targetId: 'by-ben', reason: 'harassment', details: 'It is about me.' },
    ]);
  });

  it('reports a member from the profile', async () => {
    await renderApp('/members/ben', { member: ana });
    await press('Report');
    await press('Spam or a scam');

    await sendReport();

    expect(await listDocuments('reports')).toMatchObject([{ targetType: 'user', targetId: 'ben' }]);
  });

  it('reports and blocks in one step after a long press on a direct message', async () => {
    const messages = [{ senderId: 'ben', text: 'An unkind message' }];
    const roomId = await seedDirectChat(admin, { memberIds: ['ben', 'ana'], messages });
    await renderApp(`/rooms/${roomId}`, { member: ana });
    fireEvent(await screen.findByText('An unkind message'), 'longPress');
    await press('Report message');
    await press('Hate or harassment');
    await press('Also block Ben', 'checkbox');

    await sendReport();

    expect(await screen.findByText('This conversation is unavailable')).toBeVisible();
    expect(await listDocuments('reports')).toMatchObject([
      { content: { text: 'An unkind message' } },
    ]);
  });

  it('explains details over 500 characters under the field', async () => {
    await openPostReport();
    await typeText(/^Anything to add/, 'a'.repeat(501));

    await press('Send report');

    expect(await screen.findByText('Use at most 500 characters.')).toBeVisible();
  });

  it('keeps the input when sending fails', async () => {
    const { device } = await openPostReport();
    await typeText(/^Anything to add/, 'It is about me.');
    device.network.setOnline(false);

    await press('Send report');

    await screen.findByText('You are offline. Connect and try again.');
    expect(screen.getByDisplayValue('It is about me.')).toBeVisible();
  });

  it('offers neither Report nor Block on an own post', async () => {
    await renderApp('/write', { member: ben });

    await press('Post options');

    await screen.findByText(/^Delete/);
    expect(screen.queryAllByText(/^(Report|Block)/).length).toBe(0);
  });
});
