import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

const PIN = '042917';
const path = '/settings/app-lock';

async function enterPin(page: Page, pin: string) {
  await page.getByLabel('0 of 6 digits entered').waitFor();
  for (const digit of pin) await pressButton(page, digit);
}

async function enableLock(page: Page) {
  await page.getByRole('switch').click();
  await enterPin(page, PIN);
  await enterPin(page, PIN);
  await page.getByText('Change PIN').waitFor();
}

async function lockApp(page: Page) {
  await enableLock(page);
  await page.reload();
}

export const scenes: Scene[] = [
  { name: 'off', path, expectedText: 'Lock with a PIN' },
  {
    name: 'choose-pin',
    path,
    async act(page) {
      await page.getByRole('switch').click();
      await enterPin(page, '04');
    },
    expectedText: 'Choose a PIN',
  },
  { name: 'on', path, act: enableLock, expectedText: 'Change PIN' },
  { name: 'locked', path, act: lockApp, expectedText: 'Enter your PIN' },
  {
    name: 'delayed',
    path,
    async act(page) {
      await lockApp(page);
      for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(page, '111111');
    },
    expectedText: 'Too many tries',
  },
  {
    name: 'forgotten',
    path,
    async act(page) {
      await lockApp(page);
      await pressButton(page, 'Forgot your PIN?');
    },
    expectedText: 'Erase and start over',
  },
];
