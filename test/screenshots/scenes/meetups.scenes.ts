import { DAY_MS, HOUR_MS } from '@emmaus/contracts/time';
import type { Page } from 'playwright-core';

import { DEMO_MEMBERS } from '../../../dev/demo/members';
import { DEMO_GROUP } from '../../../dev/demo/seedMeetups';
import type { Admin } from '../../../dev/launcher/emulatorAdmin';
import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const ANA_PROPOSING = { path: '/meet/propose', member: 'ana' } as const;

const scrollToText = (page: Page, text: string) =>
  page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function storeReviewedProposals({ firestore, Timestamp }: Admin) {
  const proposal = {
    ...DEMO_GROUP,
    proposerId: DEMO_MEMBERS.ana.id,
    createdAt: Timestamp.fromMillis(Date.now() - 3 * DAY_MS),
  };
  await firestore
    .batch()
    .set(firestore.doc('groupProposals/demo-choir'), {
      ...proposal,
      name: 'Demo Choir',
      state: 'approved',
      rejectionReason: null,
    })
    .set(firestore.doc('groupProposals/demo-walkers'), {
      ...proposal,
      name: 'Demo Walking Group',
      state: 'rejected',
      rejectionReason: 'The pin looks like a home. Please propose it again with a public place.',
    })
    .commit();
}

export const scenes: Scene[] = [
  { name: 'list-visitor', path: '/meet', expectedText: 'Acceptance Perth' },
  {
    name: 'list-member',
    path: '/meet',
    member: 'ana',
    async arrange(page, { firestore, Timestamp }) {
      await page.addInitScript("localStorage.setItem('standIn/locationAccess', 'granted')");
      await firestore.doc('meetupGroups/demo-choir').set({
        ...DEMO_GROUP,
        name: 'Demo Choir',
        lat: 40.75,
        memberCount: 12,
        nextMeetingAt: Math.floor(Date.now() / DAY_MS + 5) * DAY_MS - HOUR_MS,
        updatedAt: Timestamp.now(),
      });
    },
    expectedText: 'Demo Choir',
  },
  {
    name: 'list-countries',
    path: '/meet',
    act: (page) => pressButton(page, 'Country'),
    expectedText: 'All countries',
  },
  {
    name: 'list-no-matches',
    path: '/meet',
    act: (page) => page.getByRole('searchbox').fill('Atlantis'),
    expectedText: 'No matches',
  },
  { name: 'group-joined', path: '/meet/out-at-st-paul', member: 'ana', expectedText: '3 members' },
  {
    name: 'group-meeting',
    path: '/meet/demo-choir',
    member: 'ana',
    act: (page) => scrollToText(page, 'The pin is approximate'),
    expectedText: 'Next meeting',
  },
  { name: 'group-visitor', path: '/meet/wiara-i-tecza-warsaw', expectedText: 'Sign in to join' },
  { name: 'group-missing', path: '/meet/unknown', expectedText: 'no longer here' },
  { name: 'propose-visitor', path: '/meet/propose', expectedText: 'Sign in to propose it' },
  { ...ANA_PROPOSING, name: 'propose-empty', expectedText: 'This listing will be public' },
  {
    ...ANA_PROPOSING,
    name: 'propose-errors',
    async act(page) {
      await pressButton(page, 'Send for review');
      await scrollToText(page, 'Choose a country.');
    },
    expectedText: 'Place the pin on the map.',
  },
  {
    ...ANA_PROPOSING,
    name: 'propose-pin',
    async act(page) {
      await pressButton(page, 'Country: Choose');
      await page.getByRole('radio', { name: 'Argentina' }).click();
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
      await page.getByLabel('Map for the group’s pin').click();
      await pressButton(page, 'Add the next meeting');
      await scrollToText(page, 'Pin my rough area');
    },
    expectedText: 'Pin placed',
  },
  {
    name: 'proposals',
    path: '/meet/proposals',
    member: 'ana',
    arrange: (_page, admin) => storeReviewedProposals(admin),
    expectedText: 'From the editors',
  },
  {
    name: 'proposals-empty',
    path: '/meet/proposals',
    member: 'mateo',
    expectedText: 'No proposals yet',
  },
];
