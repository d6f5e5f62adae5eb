import type { Server } from 'node:http';

import { MINUTE_MS } from '@emmaus/contracts/time';
import type { Browser, Page } from 'playwright-core';

import { launchChromium, openPhonePage } from './chromium';
import { buildPreview, servePreview } from './preview';

const BUILD_TIMEOUT_MS = 10 * MINUTE_MS;

/** Serves the preview for the calling test file, and returns a function that opens a new phone. */
export function setUpPreview(): () => Promise<Page> {
  let server: Server;
  let browser: Browser;

  beforeAll(async () => {
    await buildPreview();
    server = await servePreview();
    browser = await launchChromium();
  }, BUILD_TIMEOUT_MS);

  afterEach(() => Promise.all(browser.contexts().map((context) => context.close())));

  afterAll(async () => {
    await browser.close();
    server.close();
  });

  return () => openPhonePage(browser);
}
