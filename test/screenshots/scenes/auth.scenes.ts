import type { Page } from 'playwright-core';

import { pressButton, signInByEmail } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
}

export const scenes: Scene[] = [
  { name: 'email', path: '/sign-in', expectedText: 'Welcome to Emmaus' },
  {
    name: 'offline',
    path: '/sign-in',
    async act(page) {
      await page.getByText('Welcome to Emmaus').waitFor();
      await page.context().setOffline(true);
      await requestCode(page, 'ana@example.org');
    },
    expectedText: 'You are offline',
  },
  {
    name: 'wrong-code',
    path: '/sign-in',
    async act(page) {
      await requestCode(page, 'ana@example.org');
      await page.getByRole('textbox', { name: 'Code' }).fill('000000');
      await pressButton(page, 'Continue');
    },
    expectedText: 'That code isn’t right',
  },
  {
    name: 'profile-setup',
    path: '/sign-in',
    act: (page) => signInByEmail(page, 'new@example.org'),
    expectedText: 'Display name',
  },
  {
    name: 'profile-errors',
    path: '/sign-in',
    async act(page) {
      await signInByEmail(page, 'new@example.org');
      await pressButton(page, 'Join Emmaus');
    },
    expectedText: 'Choose your age group.',
  },
  {
    name: 'denomination',
    path: '/sign-in',
    async act(page) {
      await signInByEmail(page, 'new@example.org');
      await pressButton(page, 'Denomination: Choose');
    },
    expectedText: 'Lutheran',
  },
  {
    name: 'under-13',
    path: '/sign-in',
    async act(page) {
      await signInByEmail(page, 'new@example.org');
      await page.getByRole('radio', { name: 'Under 13' }).click();
    },
    expectedText: 'You are welcome here',
  },
];
