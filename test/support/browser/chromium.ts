import { chromium, type Browser, type BrowserContextOptions, type Page } from 'playwright-core';

import { findExecutable } from '../../../dev/launcher/prerequisites';
import { CommandError } from '../../../scripts/runCommand';
import { takeSignInCode } from '../inbox';
import { PREVIEW_URL } from './preview';

const ACTION_TIMEOUT_MS = 30_000;

export function launchChromium(): Promise<Browser> {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser', 'google-chrome'].map(findExecutable).find(Boolean);
  if (!executablePath) {
    throw new CommandError('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  }
  return chromium.launch({
    executablePath,
    // The Firestore SDK probes a Google URL after a network error; no name but localhost resolves.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP localhost 127.0.0.1, MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  });
}

/** Sets a phone's safe areas. Every session must, because one without them clears them on navigation. */
export async function openDevToolsSession(page: Page) {
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 44, bottom: 24 } });
  return devTools;
}

interface PhoneOptions extends BrowserContextOptions {
  isFirstRun?: boolean;
}

/** A page with the size and safe areas of a phone, and storage of its own. */
export async function openPhonePage(
  browser: Browser,
  { isFirstRun = false, ...options }: PhoneOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...options,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  if (!isFirstRun)
    await context.addInitScript("localStorage.setItem('device/hasSeenWelcome', 'true')");

  const page = await context.newPage();
  await openDevToolsSession(page);
  return page;
}

/** `name` is the button's label, or one of the texts inside it. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  const buttonsWithText = page
    .getByRole('button')
    .filter({ has: page.getByText(name, { exact: true }) });
  await page.getByRole('button', { name, exact: true }).or(buttonsWithText).last().click();
}

/** Completes the open sign-in screen with the code from the inbox. */
export async function signInByEmail(page: Page, email: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await pressButton(page, 'Email me a code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await takeSignInCode(email));
  await pressButton(page, 'Continue');
  await page.getByText('Check your email').waitFor({ state: 'hidden' });
}
