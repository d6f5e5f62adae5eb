import { screen, waitFor } from '@testing-library/react-native';

import { AppError } from '@/core/domain/AppError';
import { themes } from '@/theme';

import type { MemberSeed } from '../../dev/demo/seedMember';
import { createMember, readDocument } from '../support/admin';
import { press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PHOTO_URL = 'data:image/jpeg;base64,AAAA';

const VISITOR_ROWS = ['App lock', 'Daily prayer', 'Need help now?', 'About Emmaus'];
const SUSPENDED_ROWS = [...VISITOR_ROWS, 'Download my data', 'Sign out', 'Delete account'];
const TEEN_ROWS = [...SUSPENDED_ROWS, 'Edit profile', 'Blocked members', 'Live talks', 'Passkeys'];
const ADULT_ROWS = [...TEEN_ROWS, 'Share my location', 'Allow direct messages'];
const EDITOR_ROWS = [...ADULT_ROWS, 'Editor console'];

function listVisibleRows(): string[] {
  return EDITOR_ROWS.filter((title) => screen.queryByText(title));
}

async function openProfile(overrides: Partial<MemberSeed> = {}) {
  const app = await renderApp('/profile', {
    member: await createMember({ id: 'ana', ...overrides }),
  });
  await screen.findByText('Ana');
  return app;
}

async function openProfileEditor(overrides: Partial<MemberSeed> = {}) {
  const app = await openProfile(overrides);
  await press('Edit profile');
  return app;
}

async function saveProfile() {
  await press('Save');
  await screen.findByText('App lock');
}

async function enablePrayerReminder() {
  const app = await renderApp('/profile');
  await press('Daily prayer', 'switch');
  await screen.findByText('8:00 AM');
  return app;
}

describe('the Profile tab', () => {
  it('gives a visitor the settings that need no account', async () => {
    await renderApp('/profile');
    await screen.findByText('Sign in');

    expect(listVisibleRows()).toEqual(VISITOR_ROWS);
  });

  it.each([
    ['a suspended member', { status: 'suspended' }, SUSPENDED_ROWS],
    ['a teenager', { ageGroup: 'teen' }, TEEN_ROWS],
    ['an adult', {}, ADULT_ROWS],
    ['an editor', { role: 'editor' }, EDITOR_ROWS],
  ] as const)('shows the rows for %s', async (_description, overrides, expectedRows) => {
    await openProfile(overrides);

    expect(listVisibleRows()).toEqual(expectedRows);
  });

  it('keeps the dark appearance through a restart', async () => {
    const app = await renderApp('/profile');
    await press('Dark', 'radio');

    await app.restart();

    await waitFor(() =>
      expect(screen.getByText('App lock')).toHaveStyle({ color: themes.dark.colors.text }),
    );
  });
});

describe('editing the profile', () => {
  it('shows a new name at the limit on the Profile tab', async () => {
    const displayName = `${'a'.repeat(24)}🏳️‍🌈`;
    await openProfileEditor();

    await typeText('Display name', displayName);
    await saveProfile();

    expect(await screen.findByText(displayName)).toBeVisible();
  });

  it('refuses a name with nothing visible', async () => {
    await openProfileEditor();

    await typeText('Display name', '\u200B\u200B');
    await press('Save');

    expect(await screen.findByText('Enter a name. A nickname is fine.')).toBeVisible();
  });

  it('stores a chosen photo', async () => {
    const { device } = await openProfileEditor();
    device.photos.pickProfilePhoto.mockResolvedValue(PHOTO_URL);

    await press('Add a photo');
    await screen.findByLabelText('Remove photo');
    await saveProfile();

    expect((await readDocument('users/ana'))?.photoUrl).toBe(PHOTO_URL);
  });

  it('removes the photo', async () => {
    await openProfileEditor({ photoUrl: PHOTO_URL });

    await press('Remove photo');
    await saveProfile();

    expect((await readDocument('users/ana'))?.photoUrl).toBeNull();
  });

  it('explains a photo that cannot be read', async () => {
    const { device } = await openProfileEditor();
    device.photos.pickProfilePhoto.mockRejectedValue(new AppError('photo-unreadable'));

    await press('Add a photo');

    expect(await screen.findByText(/^We couldn’t use that photo/)).toBeOnTheScreen();
  });

  it('keeps the input when saving fails offline', async () => {
    const { device } = await openProfileEditor();
    await typeText('Display name', 'Anita');
    device.network.setOnline(false);

    await press('Save');

    await screen.findByText('You are offline. Connect and try again.');
    expect(screen.getByDisplayValue('Anita')).toBeVisible();
  });

  it('asks before it discards a change', async () => {
    await openProfileEditor();
    await typeText('Display name', 'Anita');

    await press('Back');

    expect(await screen.findByText('Discard your changes?')).toBeVisible();
  });
});

describe('direct messages', () => {
  it('are turned off on the server', async () => {
    await openProfile();

    await press('Allow direct messages', 'switch');

    await waitFor(async () =>
      expect((await readDocument('privateProfiles/ana'))?.acceptsDirectChats).toBe(false),
    );
  });

  it('still show as allowed when the change fails offline', async () => {
    const { device } = await openProfile();
    device.network.setOnline(false);

    await press('Allow direct messages', 'switch');

    await screen.findByText('You are offline. Connect and try again.');
    await waitFor(() =>
      expect(screen.getByRole('switch', { name: 'Allow direct messages' })).toBeChecked(),
    );
  });
});

describe('the daily prayer reminder', () => {
  it('is scheduled with text that does not mention prayer', async () => {
    const { device } = await enablePrayerReminder();

    expect(device.notifications.listScheduled()).toEqual([
      {
        id: 'dailyPrayer',
        title: 'Daily reminder',
        body: 'Take a quiet moment.',
        path: '/pray',
        trigger: { type: 'daily', hour: 8, minute: 0 },
      },
    ]);
  });

  it('moves to the chosen time', async () => {
    const { device } = await enablePrayerReminder();

    await press('Remind me at: 8:00 AM');
    await device.dateTimePicker.chooseValue(new Date(2027, 2, 10, 21, 30).getTime());

    await screen.findByText('9:30 PM');
    expect(device.notifications.listScheduled()).toMatchObject([
      { trigger: { hour: 21, minute: 30 } },
    ]);
  });

  it('is cancelled when it is turned off', async () => {
    const { device } = await enablePrayerReminder();

    await press('Daily prayer', 'switch');

    await waitFor(() => expect(device.notifications.listScheduled()).toEqual([]));
  });

  it('is not scheduled while notifications are denied', async () => {
    const { device } = await renderApp('/profile');
    device.notifications.setPermissionGranted(false);

    await press('Daily prayer', 'switch');

    await screen.findByText('Notifications are turned off');
    expect(device.notifications.listScheduled()).toEqual([]);
  });
});
