import type { Page } from 'playwright-core';

import { openDevToolsSession } from './chromium';

/** Gives `page` a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const devTools = await openDevToolsSession(page);
  await devTools.send('WebAuthn.enable');
  await devTools.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
