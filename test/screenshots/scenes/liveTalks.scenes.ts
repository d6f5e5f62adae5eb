import { MINUTE_MS } from '@emmaus/contracts/time';

import { seedLiveTalk } from '../../../dev/demo/seedPost';
import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const home = { path: '/', member: 'ana' } as const;
const room = { path: '/rooms/demo-gospel', member: 'ana' } as const;
const form = { path: '/schedule-talk?roomId=demo-gospel', member: 'ana' } as const;
const announcement = { path: '/posts/demo-talk', member: 'joy' } as const;

export const scenes: Scene[] = [
  {
    name: 'home-reminder',
    ...home,
    act: (page) => pressButton(page, 'Remind me'),
    expectedText: 'We’ll remind you',
  },
  {
    name: 'permission-denied',
    ...home,
    arrange: (page) =>
      page.addInitScript("localStorage.setItem('standIn/notifications', 'denied')"),
    act: (page) => pressButton(page, 'Remind me'),
    expectedText: 'Notifications are turned off',
  },
  { name: 'banner', ...room, expectedText: 'Hosted by Joy' },
  { name: 'form', ...form, expectedText: 'Duration' },
  {
    name: 'form-picker',
    ...form,
    act: (page) => pressButton(page, /^Date:/),
    expectedText: 'Done',
  },
  {
    name: 'form-errors',
    ...form,
    async act(page) {
      await pressButton(page, /^Date:/);
      await page.locator('input[type=date]').fill('2020-01-01');
      await pressButton(page, 'Done');
      await pressButton(page, 'Schedule');
    },
    expectedText: 'Choose a start at least 10 minutes from now.',
  },
  { name: 'announcement', ...announcement, expectedText: 'Cancel live talk' },
  {
    name: 'cancel',
    ...announcement,
    act: (page) => pressButton(page, 'Cancel live talk'),
    expectedText: 'Cancel this live talk?',
  },
  {
    name: 'live-banner',
    ...room,
    arrange: (_page, admin) =>
      seedLiveTalk(admin, {
        id: 'live-talk',
        roomId: 'demo-gospel',
        hostId: 'demo-max',
        topic: 'Praying the psalms when you are angry with God, and other honest habits',
        startsAt: Date.now() - 5 * MINUTE_MS,
      }),
    expectedText: 'Hosted by Maximiliana',
  },
  {
    name: 'live-list',
    ...room,
    act: (page) => pressButton(page, /Hosted by/),
    expectedText: 'Next live talks here',
  },
  { name: 'live-home', ...home, expectedText: 'Live talk · until' },
  {
    name: 'live-and-cancelled',
    path: '/write',
    member: 'ana',
    async arrange(_page, { firestore, Timestamp }) {
      await firestore.doc('liveTalks/demo-talk').update({ state: 'cancelled' });
      await firestore.doc('posts/demo-talk').update({ createdAt: Timestamp.now() });
    },
    expectedText: 'Canceled',
  },
];
