import { DAY_MS } from '@emmaus/contracts/time';
import type { Page } from 'playwright-core';
import sharp from 'sharp';

import { DEMO_MEMBERS } from '../../../dev/demo/members';
import type { Admin } from '../../../dev/launcher/emulatorAdmin';
import { choosePhoto } from '../../support/browser/choosePhoto';
import { pressButton } from '../../support/browser/chromium';
import { addVirtualAuthenticator } from '../../support/browser/virtualAuthenticator';
import type { Scene } from '../scene.types';

const SUNRISE_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400">
  <rect width="400" height="400" fill="#FFD9B0"/>
  <circle cx="200" cy="220" r="80" fill="#FF8A5C"/>
  <path d="M0 280Q110 200 220 270T400 250V400H0Z" fill="#4B3A82"/>
</svg>`;

async function seedPasskeys({ firestore, Timestamp }: Admin) {
  const owner = { userId: DEMO_MEMBERS.ana.id, rpId: 'localhost' };
  await firestore.doc('passkeys/phone').set({
    ...owner,
    credentialId: 'phone',
    aaguid: 'fbfc3007-154e-4ecc-8c0b-6e020557d7bd',
    createdAt: Timestamp.fromMillis(Date.now() - 20 * DAY_MS),
    lastUsedAt: Timestamp.now(),
  });
  await firestore.doc('passkeys/tablet').set({
    ...owner,
    credentialId: 'tablet',
    aaguid: 'ea9b8d66-4d01-1d21-3ce4-b6b48cb575d4',
    createdAt: Timestamp.fromMillis(Date.now() - DAY_MS),
    lastUsedAt: null,
  });
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  { name: 'visitor', path: '/profile', expectedText: 'There’s a place for you' },
  { name: 'member', path: '/profile', member: 'ana', expectedText: 'Edit profile' },
  {
    name: 'reminder',
    path: '/profile',
    member: 'ana',
    async act(page) {
      await page.getByText('Edit profile').waitFor();
      await page.getByRole('switch', { name: 'Daily prayer' }).click();
      await scrollToText(page, 'Remind me at');
    },
    expectedText: '8:00 AM',
  },
  {
    name: 'account',
    path: '/profile',
    member: 'ana',
    act: (page) => scrollToText(page, 'Delete account'),
    expectedText: 'Delete account',
  },
  { name: 'editor', path: '/profile', member: 'ruth', expectedText: 'Editor console' },
  { name: 'long-name', path: '/profile', member: 'max', expectedText: 'Edit profile' },
  { name: 'suspended', path: '/profile', member: 'sam', expectedText: 'Your account is suspended' },
  {
    name: 'edit',
    path: '/settings/profile',
    member: 'ana',
    act: async (page) => choosePhoto(page, await sharp(Buffer.from(SUNRISE_SVG)).jpeg().toBuffer()),
    expectedText: 'Change photo',
  },
  {
    name: 'export',
    path: '/profile',
    member: 'ana',
    act: (page) => pressButton(page, 'Download my data'),
    expectedText: 'Create the file',
  },
  {
    name: 'sign-out',
    path: '/profile',
    member: 'ana',
    async act(page) {
      await page.getByText('Edit profile').waitFor();
      await pressButton(page, 'Sign out');
    },
    expectedText: 'Erase and sign out',
  },
  { name: 'delete', path: '/settings/delete-account', member: 'ana', expectedText: 'What stays' },
  {
    name: 'delete-confirmation',
    path: '/settings/delete-account',
    member: 'ana',
    async act(page) {
      await pressButton(page, 'Delete my account');
      await pressButton(page, 'Delete forever');
    },
    expectedText: 'Type the word DELETE',
  },
  {
    name: 'passkeys-empty',
    path: '/settings/passkeys',
    member: 'ana',
    arrange: addVirtualAuthenticator,
    expectedText: 'No passkeys yet',
  },
  {
    name: 'passkeys-unsupported',
    path: '/settings/passkeys',
    member: 'ana',
    expectedText: 'This phone can’t use passkeys',
  },
  {
    name: 'passkeys',
    path: '/settings/passkeys',
    member: 'ana',
    arrange: (page, admin) => Promise.all([addVirtualAuthenticator(page), seedPasskeys(admin)]),
    expectedText: 'iCloud Keychain',
  },
];
