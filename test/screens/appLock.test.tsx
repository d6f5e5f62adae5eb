import { MINUTE_MS, SECOND_MS } from '@emmaus/contracts/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';

import { readStoredValue, writeStoredValue } from '@/core/data/storage';
import { storedLockTimeoutMs } from '@/features/appLock/data/appLock.storage';
import { savePin, verifyPin } from '@/features/appLock/data/pin.repository';
import { storedFavorites } from '@/features/content/data/favorites.storage';

import { createMember } from '../support/admin';
import { setAppState } from '../support/appState';
import { createFakeDevice, type FakeDevice } from '../support/fakes/fakeDevice';
import { press, typeText } from '../support/interactions';
import { renderApp } from '../support/renderApp';

const PIN = '042917';
const OTHER_PIN = '135790';

async function enterPin(pin: string) {
  await screen.findByLabelText('0 of 6 digits entered');
  for (const digit of pin) fireEvent.press(screen.getByLabelText(digit));
}

async function renderLockedApp(url: string, options: { member?: { id: string } } = {}) {
  const device = createFakeDevice();
  await savePin(device.secureStorage, PIN);
  await writeStoredValue(storedLockTimeoutMs, 0);
  const app = await renderApp(url, { ...options, device });
  await screen.findByText('Enter your PIN');
  return app;
}

async function renderUnlockedApp(url: string) {
  const app = await renderLockedApp(url);
  await enterPin(PIN);
  await screen.findByLabelText('Back');
  return app;
}

function leaveAndReturn({ clock }: FakeDevice, durationMs = 0) {
  act(() => setAppState('background'));
  act(() => clock.advanceTime(durationMs));
  act(() => setAppState('active'));
}

async function failFiveTimes() {
  for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) await enterPin(OTHER_PIN);
  await screen.findByText('Too many tries. Wait 1 minute.');
}

async function resetForgottenPin() {
  await press('Forgot your PIN?');
  await press('Erase and start over');
  await screen.findByText('Today’s word of hope');
}

describe('unlocking', () => {
  it('mounts no screen before the PIN is entered', async () => {
    await renderLockedApp('/help');

    expect(screen.queryByText('Need help now?', { includeHiddenElements: true })).toBeNull();
  });

  it('opens the destination of a link after the PIN is entered', async () => {
    await renderLockedApp('/help');

    await enterPin(PIN);

    expect(await screen.findByText('Need help now?')).toBeVisible();
  });

  it('refuses a wrong PIN', async () => {
    await renderLockedApp('/');

    await enterPin(OTHER_PIN);

    expect(await screen.findByText('That PIN isn’t right.')).toBeVisible();
  });

  it('keeps the retry delay through a restart', async () => {
    const app = await renderLockedApp('/');
    await failFiveTimes();

    await app.restart();

    await screen.findByText('Too many tries. Wait 1 minute.');
    expect(screen.getByLabelText('1')).toBeDisabled();
  });

  it('accepts the PIN once the retry delay has passed', async () => {
    const { device } = await renderLockedApp('/help');
    await failFiveTimes();

    act(() => device.clock.advanceTime(61 * SECOND_MS));
    await enterPin(PIN);

    expect(await screen.findByText('Need help now?')).toBeVisible();
  });

  it('stays locked when the keychain has lost the PIN', async () => {
    const { device } = await renderLockedApp('/');
    device.secureStorage.items.clear();

    await enterPin(PIN);

    expect(await screen.findByText('This phone couldn’t check your PIN.')).toBeVisible();
  });

  it('ignores a PIN that the keychain kept through a reinstall', async () => {
    const app = await renderLockedApp('/');

    await AsyncStorage.clear();
    await app.restart();

    expect(await screen.findByText('You don’t walk alone')).toBeVisible();
  });
});

describe('leaving the app', () => {
  it('covers the app in the app switcher without a PIN', async () => {
    const { device } = await renderApp('/help');
    await screen.findByText('Need help now?');

    act(() => setAppState('inactive'));

    expect(screen.getByTestId('splash-cover')).toBeVisible();
    expect(screen.queryByText('Need help now?')).toBeNull();
    expect(device.screenPrivacy.protectAppSwitcher).toHaveBeenCalledTimes(1);
  });

  it('keeps the screen and its typed text behind the lock', async () => {
    const { device } = await renderUnlockedApp('/pray');
    await typeText('Search prayers', 'peace');

    leaveAndReturn(device);
    expect(screen.queryByDisplayValue('peace')).toBeNull();
    await enterPin(PIN);

    expect(await screen.findByDisplayValue('peace')).toBeVisible();
  });

  it('hides a screen that a link opens while the app is locked', async () => {
    const { device } = await renderUnlockedApp('/player');
    leaveAndReturn(device);

    router.push('/help');

    const title = await screen.findByText('Need help now?', { includeHiddenElements: true });
    expect(title).not.toBeVisible();
  });

  it('draws the lock screen above an open sheet', async () => {
    const { device } = await renderUnlockedApp('/settings/app-lock');
    await press('Lock when I leave the app: Right away');
    await screen.findByText('After 5 minutes');

    leaveAndReturn(device);

    expect(
      within(screen.UNSAFE_getByType(Modal)).getAllByText('Enter your PIN', {
        includeHiddenElements: true,
      }),
    ).toHaveLength(1);
  });

  it('closes the in-app browser', async () => {
    const { device } = await renderUnlockedApp('/player');

    act(() => setAppState('background'));

    expect(device.screenPrivacy.closeInAppBrowser).toHaveBeenCalledTimes(1);
  });

  it('does not lock for a permission prompt', async () => {
    await renderUnlockedApp('/player');

    act(() => setAppState('inactive'));
    act(() => setAppState('active'));

    expect(screen.getByText('Now playing')).toBeVisible();
  });

  it.each([
    { elapsedMinutes: 2, expectedText: 'App lock' },
    { elapsedMinutes: 5, expectedText: 'Enter your PIN' },
    { elapsedMinutes: -2, expectedText: 'Enter your PIN' },
  ])(
    'shows "$expectedText" after $elapsedMinutes minutes with a timeout of 5',
    async ({ elapsedMinutes, expectedText }) => {
      const { device } = await renderUnlockedApp('/settings/app-lock');
      await press('Lock when I leave the app: Right away');
      await press('After 5 minutes', 'radio');
      await screen.findByLabelText('Lock when I leave the app: After 5 minutes');

      leaveAndReturn(device, elapsedMinutes * MINUTE_MS);

      expect(screen.getByText(expectedText)).toBeVisible();
    },
  );
});

describe('a forgotten PIN', () => {
  it('signs a member out', async () => {
    const { backend } = await renderLockedApp('/', { member: await createMember() });

    await resetForgottenPin();

    expect(backend.auth.currentUser).toBeNull();
  });

  it('erases the favorites of a visitor', async () => {
    await writeStoredValue(storedFavorites, [{ refId: 'seek-outreach', createdAt: 1 }]);
    await renderLockedApp('/');

    await resetForgottenPin();

    expect(await readStoredValue(storedFavorites)).toEqual([]);
  });

  it('discards the covered screens and their typed text', async () => {
    const { device } = await renderUnlockedApp('/pray');
    await typeText('Search prayers', 'peace');
    leaveAndReturn(device);

    await resetForgottenPin();

    expect(screen.queryByDisplayValue('peace', { includeHiddenElements: true })).toBeNull();
  });

  it('is not asked for again after a restart', async () => {
    const app = await renderLockedApp('/');
    await resetForgottenPin();

    await app.restart();

    expect(await screen.findByText('Today’s word of hope')).toBeVisible();
  });
});

describe('app lock settings', () => {
  async function choosePin(pin: string) {
    await screen.findByText('Choose a PIN');
    await enterPin(pin);
    await enterPin(pin);
    await screen.findByText('Your PIN is set.');
  }

  it('asks for a new PIN at the next start', async () => {
    const app = await renderApp('/settings/app-lock');
    await press('Lock with a PIN', 'switch');
    await choosePin(PIN);

    await app.restart();

    expect(await screen.findByText('Enter your PIN')).toBeVisible();
  });

  it('stores no PIN when the confirmation differs', async () => {
    const { device } = await renderApp('/settings/app-lock');
    await press('Lock with a PIN', 'switch');

    await enterPin(PIN);
    await enterPin(OTHER_PIN);

    await screen.findByText('Those didn’t match. Choose again.');
    expect(device.secureStorage.items.size).toBe(0);
  });

  it('changes the PIN after the current one is entered', async () => {
    const { device } = await renderUnlockedApp('/settings/app-lock');

    await press('Change PIN');
    await enterPin(PIN);
    await choosePin(OTHER_PIN);

    expect(await verifyPin(device.secureStorage, OTHER_PIN, Date.now())).toBe(true);
  });

  it('deletes the PIN when the lock is turned off', async () => {
    const { device } = await renderUnlockedApp('/settings/app-lock');

    await press('Lock with a PIN', 'switch');
    await enterPin(PIN);

    await screen.findByText('App lock is off.');
    expect(device.secureStorage.items.size).toBe(0);
  });

  it('leaves the lock on when the PIN entry is abandoned', async () => {
    await renderUnlockedApp('/settings/app-lock');
    await press('Lock with a PIN', 'switch');

    await press('Back');

    expect(await screen.findByRole('switch', { name: 'Lock with a PIN' })).toBeChecked();
  });
});
