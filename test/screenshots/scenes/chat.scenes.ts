import type { Page } from 'playwright-core';

import { seedDirectChat } from '../../../dev/demo/seedRoom';
import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const GOSPEL_ROOM = { path: '/rooms/demo-gospel', member: 'ana' } as const;
const TALK_LIST = { path: '/talk', member: 'ana' } as const;

function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

async function submitText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await pressButton(page, 'Send');
}

function selectFilter(page: Page, name: string) {
  return page.getByRole('radio', { name }).click();
}

export const scenes: Scene[] = [
  { name: 'list', ...TALK_LIST, expectedText: 'New message ·' },
  {
    name: 'list-joined',
    ...TALK_LIST,
    act: (page) => selectFilter(page, 'Joined'),
    expectedText: 'Telling our families',
  },
  {
    name: 'list-offline',
    ...TALK_LIST,
    async act(page) {
      for (const text of ['Mateo', 'Maximiliana', 'New message ·']) {
        await page.getByText(text).waitFor();
      }
      await page.context().setOffline(true);
    },
    expectedText: 'You are offline',
  },
  { name: 'list-visitor', path: '/talk', expectedText: 'Talk with people who understand' },
  {
    name: 'room',
    ...GOSPEL_ROOM,
    arrange: (page) => page.route('**/sendMessage', (route) => route.abort()),
    async act(page) {
      await submitText(page, 'Thank you, truly.');
      await page.getByText('Failed · Tap to retry').waitFor();
      // Clears the toast. The failed message survives.
      await page.reload();
    },
    expectedText: 'Teresa',
  },
  {
    name: 'room-offline',
    path: '/rooms/demo-family',
    member: 'ana',
    async act(page) {
      await page.getByText('Teresa').waitFor();
      await page.context().setOffline(true);
    },
    expectedText: 'You are offline',
  },
  { name: 'room-not-joined', path: '/rooms/demo-hymns', member: 'ana', expectedText: 'Mateo' },
  {
    name: 'room-empty',
    path: '/rooms/demo-night-prayer',
    member: 'ana',
    async act(page) {
      await pressButton(page, 'Join discussion');
      await getComposer(page).waitFor();
    },
    expectedText: 'Be the first to say hello',
  },
  {
    name: 'room-too-long',
    ...GOSPEL_ROOM,
    act: (page) => getComposer(page).fill('Thank you all for listening. '.repeat(36)),
    expectedText: 'Use at most 1,000 characters.',
  },
  { name: 'room-unavailable', path: '/rooms/removed', member: 'ana', expectedText: 'unavailable' },
  {
    name: 'menu-room',
    ...GOSPEL_ROOM,
    act: (page) => pressButton(page, 'Discussion options'),
    expectedText: 'Leave discussion',
  },
  {
    name: 'menu-about',
    ...GOSPEL_ROOM,
    async act(page) {
      await pressButton(page, 'Discussion options');
      await pressButton(page, 'About this discussion');
    },
    expectedText: /^About$/,
  },
  {
    name: 'menu-selection',
    ...GOSPEL_ROOM,
    async act(page) {
      await pressButton(page, 'Discussion options');
      await pressButton(page, 'Choose a message');
    },
    expectedText: 'Tap a message',
  },
  {
    name: 'menu-message',
    ...GOSPEL_ROOM,
    act: (page) => pressButton(page, 'Welcome home, Ana.'),
    expectedText: 'Block Teresa',
  },
  {
    name: 'menu-delete',
    ...GOSPEL_ROOM,
    async act(page) {
      await pressButton(page, /^You: I needed that/);
      await pressButton(page, 'Delete message');
    },
    expectedText: 'Delete this message?',
  },
  { name: 'direct', path: '/rooms/demo-ana_demo-mateo', member: 'ana', expectedText: 'Mateo' },
  {
    name: 'direct-unanswered',
    path: '/rooms/demo-ana_demo-max',
    member: 'ana',
    expectedText: 'You can send 2 more messages',
  },
  {
    name: 'direct-waiting',
    path: '/rooms/demo-ana_demo-max',
    member: 'ana',
    async act(page) {
      await submitText(page, 'Mine never ripen.');
      await submitText(page, 'No hurry, though.');
    },
    expectedText: 'Waiting for an answer',
  },
  {
    name: 'direct-deleted-member',
    path: '/rooms/deleted_demo-ana',
    member: 'ana',
    async arrange(_, admin) {
      const roomId = await seedDirectChat(admin, {
        memberIds: ['demo-ana', 'deleted'],
        messages: [
          { senderId: 'demo-ana', text: 'Thinking of you today.' },
          { id: 'erased', senderId: null, text: '' },
        ],
      });
      await admin.firestore.doc(`rooms/${roomId}`).update({ memberIds: ['demo-ana'] });
      await admin.firestore.doc(`rooms/${roomId}/messages/erased`).update({ isErased: true });
    },
    expectedText: 'Message erased',
  },
  {
    name: 'new-discussion',
    path: '/new-discussion',
    member: 'ana',
    async act(page) {
      await page.getByRole('textbox', { name: 'Title' }).fill('Sunday homily');
      await pressButton(page, 'Start discussion');
    },
    expectedText: 'Say in a few words',
  },
  {
    name: 'loading',
    ...GOSPEL_ROOM,
    arrange: (page) => page.route('**/Listen/**', () => {}),
    expectedText: 'Talk',
  },
  {
    name: 'empty-list',
    ...TALK_LIST,
    async arrange(_, { firestore }) {
      await firestore.recursiveDelete(firestore.collection('rooms'));
      await firestore.recursiveDelete(firestore.collection('roomMemberships'));
    },
    expectedText: 'No discussions yet',
  },
  {
    name: 'empty-joined',
    ...TALK_LIST,
    act: (page) => selectFilter(page, 'Joined'),
    expectedText: 'Nothing joined yet',
  },
  {
    name: 'empty-direct',
    ...TALK_LIST,
    act: (page) => selectFilter(page, 'Direct'),
    expectedText: 'No direct chats yet',
  },
];
