import type { Page } from 'playwright-core';

import { createMember, listDocuments } from '../support/admin';
import { pressButton, signInByEmail } from '../support/browser/chromium';
import { setUpPreview } from '../support/browser/setUpPreview';
import { addVirtualAuthenticator } from '../support/browser/virtualAuthenticator';

const openPhone = setUpPreview();

async function openPhoneWithPasskey(): Promise<Page> {
  const { email } = await createMember({ id: 'ana', displayName: 'Ana' });
  const page = await openPhone();
  await addVirtualAuthenticator(page);
  await page.goto('/profile');
  await pressButton(page, 'Sign in');
  await signInByEmail(page, email);
  await pressButton(page, 'Passkeys');
  await pressButton(page, 'Add a passkey');
  await page.getByText('Not used yet').waitFor();
  return page;
}

async function signOutAndUsePasskey(page: Page): Promise<void> {
  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Erase and sign out');
  await pressButton(page, 'Sign in');
  await pressButton(page, 'Use a passkey');
}

it('signs in with a passkey that was added in Settings', async () => {
  const page = await openPhoneWithPasskey();

  await signOutAndUsePasskey(page);

  await page.getByRole('heading', { name: 'Ana', exact: true }).waitFor();
  expect(await listDocuments('passkeys')).toMatchObject([
    { userId: 'ana', lastUsedAt: expect.anything() },
  ]);
});

it('refuses a passkey that was removed in Settings', async () => {
  const page = await openPhoneWithPasskey();
  await pressButton(page, 'Remove Passkey');
  await pressButton(page, 'Remove passkey');
  await page.getByText('No passkeys yet').waitFor();

  await signOutAndUsePasskey(page);

  expect(await page.getByText('That passkey didn’t work').textContent()).toBe(
    'That passkey didn’t work. You can use an emailed code instead.',
  );
});

it('adds no second passkey to one authenticator', async () => {
  const page = await openPhoneWithPasskey();

  await pressButton(page, 'Add a passkey');

  await page.getByText('This phone already has a passkey').waitFor();
  expect(await listDocuments('passkeys')).toHaveLength(1);
});
