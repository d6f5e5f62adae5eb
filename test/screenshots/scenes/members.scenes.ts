import type { Page } from 'playwright-core';

import { DEMO_MEMBERS } from '../../../dev/demo/members';
import { seedBlock } from '../../../dev/demo/seedBlock';
import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const PROFILE = { path: '/members/demo-mateo', member: 'ana' } as const;
const BLOCKED_LIST = { path: '/settings/blocked', member: 'ana' } as const;

async function openReportSheet(page: Page, reason?: string) {
  await page.getByRole('button', { name: /^Report/ }).click();
  if (reason) await pressButton(page, reason);
}

export const scenes: Scene[] = [
  { ...PROFILE, name: 'profile', expectedText: 'Sings in the choir' },
  { ...PROFILE, name: 'profile-long', path: '/members/demo-max', expectedText: 'Organist' },
  { ...PROFILE, name: 'profile-own', path: '/members/demo-ana', expectedText: 'Edit profile' },
  {
    name: 'profile-as-teen',
    path: '/members/demo-ruth',
    member: 'eli',
    expectedText: 'start at 18',
  },
  {
    ...PROFILE,
    name: 'profile-unavailable',
    path: '/members/demo-sam',
    expectedText: 'unavailable',
  },
  { name: 'profile-visitor', path: PROFILE.path, expectedText: 'Profiles are for members' },
  {
    ...PROFILE,
    name: 'block',
    act: (page) => page.getByRole('button', { name: /^Block/ }).click(),
    expectedText: 'Block Mateo?',
  },
  {
    ...PROFILE,
    name: 'report-reasons',
    act: (page) => openReportSheet(page),
    expectedText: 'Spam',
  },
  {
    ...PROFILE,
    name: 'report-details',
    act: (page) => openReportSheet(page, 'Hate or harassment'),
    expectedText: 'Send report',
  },
  {
    ...PROFILE,
    name: 'report-danger',
    act: (page) => openReportSheet(page, 'Someone is in danger'),
    expectedText: 'See helplines',
  },
  { ...BLOCKED_LIST, name: 'blocked-empty', expectedText: 'You haven’t blocked anyone' },
  {
    ...BLOCKED_LIST,
    name: 'blocked-list',
    async arrange(_page, admin) {
      await seedBlock(admin, DEMO_MEMBERS.ana, DEMO_MEMBERS.max);
      await seedBlock(admin, DEMO_MEMBERS.ana, DEMO_MEMBERS.sam);
    },
    expectedText: 'Unblock',
  },
  {
    ...BLOCKED_LIST,
    name: 'blocked-unblock',
    act: (page) => page.getByRole('button', { name: 'Unblock' }).first().click(),
    expectedText: 'Unblock Sam?',
  },
];
