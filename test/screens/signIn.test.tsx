import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { admin, createMember, listDocuments } from '../support/admin';
import { interceptRequests } from '../support/connection';
import { takeSignInCode } from '../support/inbox';
import { press, signInByEmail, typeText } from '../support/interactions';
import { completeProfileSetup, fillProfile } from '../support/profileInteractions';
import { renderApp } from '../support/renderApp';

async function openProfileSetup() {
  const app = await renderApp('/pray');
  await screen.findByLabelText('Search prayers');
  router.push('/sign-in');
  await signInByEmail('maria@example.org');
  await screen.findByLabelText('Display name');
  return app;
}

describe('sign-in', () => {
  it('accepts a code that is pasted with spaces and a line break', async () => {
    await createMember({ email: 'ana@example.org', displayName: 'Ana' });
    await renderApp('/sign-in');
    await typeText('Email', 'ana@example.org');
    await press('Email me a code');
    const code = await takeSignInCode('ana@example.org');

    await typeText('Code', ` ${code.slice(0, 3)} ${code.slice(3)}\n`);
    await press('Continue');

    expect(await screen.findByText(/, Ana$/)).toBeVisible();
  });

  it('explains a malformed address under the field', async () => {
    await renderApp('/sign-in');

    await typeText('Email', 'ana.example.org');
    await press('Email me a code');

    expect(await screen.findByText('Enter an email address, like name@example.org.')).toBeVisible();
  });

  it('offers a retry when the function does not answer within 10 s', async () => {
    await renderApp('/sign-in');
    interceptRequests((url, sendRequest) =>
      url.endsWith('/requestSignInCode') ? new Promise(() => {}) : sendRequest(),
    );
    await typeText('Email', 'ana@example.org');
    await press('Email me a code');
    await screen.findByText('That took too long. Please try again.');

    interceptRequests(null);
    await press('Try again');

    expect(await screen.findByText('Check your email')).toBeVisible();
  });

  it('keeps a member signed in through a restart without a connection', async () => {
    const app = await renderApp('/', { member: await createMember({ displayName: 'Ana' }) });
    await screen.findByText(/, Ana$/);

    app.device.network.setOnline(false);
    const restartedApp = await app.restart();

    expect(await screen.findByText(/, Ana$/)).toBeVisible();
    expect(restartedApp.getPathname()).toBe('/');
  });
});

describe('profile setup', () => {
  it('returns to the prior screen', async () => {
    const app = await openProfileSetup();

    await completeProfileSetup('Maria');

    await waitFor(() => expect(app.getPathname()).toBe('/pray'));
    expect(await listDocuments('users')).toMatchObject([
      { displayName: 'Maria', denomination: 'undisclosed' },
    ]);
  });

  it('stores a photo that was chosen during setup', async () => {
    const photoUrl = 'data:image/jpeg;base64,AAAA';
    const app = await openProfileSetup();
    app.device.photos.pickProfilePhoto.mockResolvedValue(photoUrl);

    await press('Add a photo');
    await completeProfileSetup('Maria');

    await waitFor(() => expect(app.getPathname()).toBe('/pray'));
    expect(await listDocuments('users')).toMatchObject([{ photoUrl }]);
  });

  it.each([
    ['Community guidelines', '/about/guidelines'],
    ['Privacy notice', '/about/privacy'],
  ])('keeps the input while the link “%s” is open', async (label, pathname) => {
    const app = await openProfileSetup();
    await typeText('Display name', 'Maria');

    await press(label, 'link');
    await waitFor(() => expect(app.getPathname()).toBe(pathname));
    await press('Back');

    expect(await screen.findByDisplayValue('Maria')).toBeVisible();
  });

  it('asks before a system back action leaves', async () => {
    await openProfileSetup();

    router.back();

    expect(await screen.findByText('Leave without joining?')).toBeVisible();
  });

  it('can still be left while offline', async () => {
    const app = await openProfileSetup();
    app.device.network.setOnline(false);

    await press('Back');
    await press('Erase and leave');
    await press('Leave and decide later');

    await waitFor(() => expect(app.getPathname()).toBe('/pray'));
  });

  it('creates no profile without consent', async () => {
    await openProfileSetup();

    await fillProfile('Maria');
    await press('Join Emmaus');

    expect(await screen.findByText('We need your agreement to create an account.')).toBeVisible();
    expect(await listDocuments('users')).toEqual([]);
  });

  it('counts a rainbow flag as six units', async () => {
    await openProfileSetup();

    await typeText('Display name', `${'a'.repeat(24)}🏳️‍🌈`);

    expect(await screen.findByText('30 / 30')).toBeVisible();
  });

  it('deletes the Auth user of a child under 13', async () => {
    const app = await openProfileSetup();

    await press('Under 13', 'radio');
    await press('Continue without an account');

    await waitFor(() => expect(app.getPathname()).toBe('/pray'));
    expect((await admin.auth.listUsers()).users).toEqual([]);
  });

  it('deletes the Auth user of a person who leaves without consenting', async () => {
    const app = await openProfileSetup();

    await press('Back');
    await press('Erase and leave');

    await waitFor(() => expect(app.getPathname()).toBe('/pray'));
    expect((await admin.auth.listUsers()).users).toEqual([]);
  });
});
