import type { Page } from 'playwright-core';

import { pressButton } from '../../support/browser/chromium';
import type { Scene } from '../scene.types';

async function advanceToSlide(page: Page, slideNumber: number) {
  for (let nextNumber = 2; nextNumber <= slideNumber; nextNumber++) {
    await pressButton(page, 'Next');
    await page.getByLabel(`Page ${nextNumber} of 3`).waitFor();
  }
}

function scrollToText(page: Page, text: string) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

export const scenes: Scene[] = [
  ...['You don’t walk alone', 'Find your people', 'Get started'].map(
    (expectedText, index): Scene => ({
      name: `welcome-${index + 1}`,
      path: '/',
      isFirstRun: true,
      act: (page) => advanceToSlide(page, index + 1),
      expectedText,
    }),
  ),
  { name: 'help', path: '/help', expectedText: 'Call 988' },
  {
    name: 'help-elsewhere',
    path: '/help',
    act: (page) => scrollToText(page, 'Anywhere in the world'),
    expectedText: 'Find A Helpline',
  },
  { name: 'about', path: '/about', expectedText: 'Luke 24:15' },
  { name: 'guidelines', path: '/about/guidelines', expectedText: 'Never out anyone' },
  { name: 'privacy', path: '/about/privacy', expectedText: 'If you only read' },
  {
    name: 'child-safety',
    path: '/about/child-safety',
    act: (page) => scrollToText(page, 'Write to us'),
    expectedText: 'operator@example.org',
  },
  { name: 'credits', path: '/about/credits', expectedText: 'OpenStreetMap contributors' },
];
