import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/core/domain/AppError';

import { createMember, listDocuments } from '../support/admin';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, signInByEmail } from '../support/interactions';
import { completeProfileSetup, confirmDeletion, signOut } from '../support/profileInteractions';
import { renderApp } from '../support/renderApp';

function createPasskeyDevice() {
  const device = createFakeDevice();
  device.passkeys.isSupported.mockResolvedValue(true);
  return device;
}

async function addPasskeyInSettings() {
  const member = await createMember({ displayName: 'Ana' });
  const app = await renderApp('/profile', { member, device: createPasskeyDevice() });
  await press('Passkeys');
  await press('Add a passkey');
  await screen.findByText('iCloud Keychain');
  return app;
}

async function openPasskeyOffer() {
  await renderApp('/profile', { device: createPasskeyDevice() });
  await press('Sign in');
  await signInByEmail('maria@example.org');
  await completeProfileSetup('Maria');
  await screen.findByText('Skip the code next time');
}

describe('passkey sign-in', () => {
  it('signs in the member who added the passkey', async () => {
    await addPasskeyInSettings();
    await press('Back');
    await signOut();

    await press('Sign in');
    await press('Use a passkey');

    expect(await screen.findByText('Ana')).toBeVisible();
  });

  it('has no button on a phone that cannot use passkeys', async () => {
    const { device } = await renderApp('/sign-in');

    await waitFor(() => expect(device.passkeys.isSupported).toHaveBeenCalled());

    expect(screen.queryByText('Use a passkey')).toBeNull();
  });

  it('shows no error after a cancellation', async () => {
    const { device } = await renderApp('/sign-in', { device: createPasskeyDevice() });
    device.passkeys.getAssertion.mockResolvedValue(null);
    await screen.findByText('Use a passkey');
    const textCount = screen.getAllByText(/./).length;

    await press('Use a passkey');

    await waitFor(() => expect(device.passkeys.getAssertion).toHaveBeenCalled());
    await screen.findByRole('button', { name: 'Use a passkey', disabled: false });
    expect(screen.getAllByText(/./).length).toBe(textCount);
  });

  it('points to the emailed code when the phone has no passkey', async () => {
    const { device } = await renderApp('/sign-in', { device: createPasskeyDevice() });
    device.passkeys.getAssertion.mockRejectedValue(new AppError('passkey-missing'));

    await press('Use a passkey');

    expect(await screen.findByText(/You can use an emailed code instead/)).toBeOnTheScreen();
  });
});

describe('the passkey offer after the first sign-in', () => {
  it('adds a passkey and returns to the prior screen', async () => {
    await openPasskeyOffer();

    await press('Add a passkey');

    await screen.findByText('Edit profile');
    expect(await listDocuments('passkeys')).toHaveLength(1);
  });

  it('can be declined', async () => {
    await openPasskeyOffer();

    await press('Not now');

    await screen.findByText('Edit profile');
    expect(await listDocuments('passkeys')).toEqual([]);
  });
});

describe('removing a passkey', () => {
  it('deletes it from the server and from the password manager', async () => {
    const { device } = await addPasskeyInSettings();

    await press('Remove iCloud Keychain');
    await press('Remove passkey');

    await screen.findByText('No passkeys yet');
    expect(await listDocuments('passkeys')).toEqual([]);
    expect(device.passkeys.removeCredential).toHaveBeenCalledTimes(1);
  });

  it('follows the deletion of the account in the password manager', async () => {
    const { device } = await addPasskeyInSettings();
    await press('Back');
    await press('Delete account');

    await confirmDeletion();

    await waitFor(() => expect(device.passkeys.removeCredential).toHaveBeenCalledTimes(1));
  });
});
