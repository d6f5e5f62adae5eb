import type { Page } from 'playwright-core';

import { pressButton, signInByEmail } from '../../support/browser/chromium';
import { addVirtualAuthenticator } from '../../support/browser/virtualAuthenticator';
import type { Scene } from '../scene.types';

async function requestCode(page: Page, email: string) {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
}

async function fillProfile(page: Page) {
  await signInByEmail(page, 'maria@example.org');
  await page.getByRole('radio', { name: '18 or older' }).click();
  await pressButton(page, 'Denomination: Choose');
  await page.getByRole('radio', { name: 'Catholic' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await page.getByRole('textbox', { name: 'Display name' }).fill('Maria');
}

export const scenes: Scene[] = [
  {
    name: 'email',
    path: '/sign-in',
    arrange: addVirtualAuthenticator,
    expectedText: 'Use a passkey',
  },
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
  {
    name: 'consent-error',
    path: '/sign-in',
    async act(page) {
      await fillProfile(page);
      await pressButton(page, 'Join Emmaus');
    },
    expectedText: 'We need your agreement',
  },
  {
    name: 'passkey-offer',
    path: '/sign-in',
    arrange: addVirtualAuthenticator,
    async act(page) {
      await fillProfile(page);
      await page.getByRole('checkbox').click();
      await pressButton(page, 'Join Emmaus');
    },
    expectedText: 'Skip the code next time',
  },
];
