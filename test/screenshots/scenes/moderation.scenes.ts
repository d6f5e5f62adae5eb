import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const QUEUE = { path: '/editor/reports', member: 'ruth' } as const;
const SUSPENDED = { path: '/editor/suspended', member: 'ruth' } as const;
const SAFEGUARDS = { path: '/editor/safeguards', member: 'ruth' } as const;

function pressFirstButton(name: string) {
  return (page: Page) => page.getByRole('button', { name, exact: true }).first().click();
}

export const scenes: Scene[] = [
  { ...QUEUE, name: 'queue', expectedText: 'Victor' },
  {
    ...QUEUE,
    name: 'queue-offline',
    async act(page) {
      await page.getByText('Victor').first().waitFor();
      await page.context().setOffline(true);
    },
    expectedText: 'You are offline',
  },
  {
    ...QUEUE,
    name: 'dismiss',
    act: pressFirstButton('Dismiss'),
    expectedText: 'Dismiss 2 reports?',
  },
  { ...QUEUE, name: 'remove', act: pressFirstButton('Remove'), expectedText: 'Remove this post?' },
  { ...QUEUE, name: 'suspend', act: pressFirstButton('Suspend'), expectedText: 'Suspend Victor?' },
  {
    ...QUEUE,
    name: 'queue-profile',
    async arrange(_page, { firestore }) {
      for (const index of [0, 1, 2]) await firestore.doc(`reports/demo-report-${index}`).delete();
      await firestore.doc('reports/demo-report-3').update({ isAuthorFlagged: false });
    },
    expectedText: 'Ask me how',
  },
  {
    ...QUEUE,
    name: 'queue-empty',
    arrange: (_page, { firestore }) => firestore.recursiveDelete(firestore.collection('reports')),
    expectedText: 'All is well',
  },
  {
    name: 'profile-active',
    path: '/members/demo-victor',
    member: 'ruth',
    expectedText: 'For editors',
  },
  {
    name: 'profile-suspended',
    path: '/members/demo-sam',
    member: 'ruth',
    expectedText: 'Reinstate',
  },
  {
    ...SUSPENDED,
    name: 'suspended',
    arrange: (_page, { firestore }) =>
      firestore.doc('users/demo-max').update({ status: 'suspended' }),
    expectedText: 'Reinstate',
  },
  {
    ...SUSPENDED,
    name: 'reinstate',
    act: pressFirstButton('Reinstate'),
    expectedText: 'Reinstate member',
  },
  {
    ...SUSPENDED,
    name: 'suspended-empty',
    async arrange(_page, { firestore }) {
      await firestore.doc('users/demo-max').update({ status: 'active' });
      await firestore.doc('users/demo-sam').update({ status: 'active' });
    },
    expectedText: 'Nobody is suspended',
  },
  { ...SAFEGUARDS, name: 'safeguards-empty', expectedText: 'Pause new accounts' },
  {
    ...SAFEGUARDS,
    name: 'safeguards',
    arrange: (_page, { firestore }) =>
      firestore.doc('moderationSettings/current').set({
        blockedWords: ['casino', 'double your savings', 'free money', 'wire transfer'],
        isNewAccountPostingPaused: true,
      }),
    expectedText: 'Pause new accounts',
  },
  {
    ...SAFEGUARDS,
    name: 'safeguards-add',
    async act(page) {
      await pressButton(page, 'Add words');
      await page.getByRole('textbox', { name: 'Words or phrases' }).fill('lottery, ***');
      await pressButton(page, 'Add to the list');
    },
    expectedText: 'Each entry needs a letter',
  },
];
