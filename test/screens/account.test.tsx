import { HOUR_MS } from '@emmaus/contracts/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { seedLiveTalk } from '../../dev/demo/seedPost';
import { seedDiscussion } from '../../dev/demo/seedRoom';
import { admin, createMember, readDocument } from '../support/admin';
import { interceptRequests } from '../support/connection';
import { press, signInByEmail, typeText } from '../support/interactions';
import { confirmDeletion, signOut } from '../support/profileInteractions';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

const ANA = { id: 'member-ana', email: 'ana@example.org', displayName: 'Ana Lima' };
const DRAFT = 'I have not told anyone';
const ANA_DATA_PATTERN = new RegExp([...Object.values(ANA), DRAFT].join('|'));

async function openProfile() {
  const app = await renderApp('/profile', { member: await createMember(ANA) });
  await screen.findByText(ANA.displayName);
  return app;
}

async function openProfileWithReminder() {
  const app = await openProfile();
  await press('Daily prayer', 'switch');
  await screen.findByText('8:00 AM');
  return app;
}

async function openProfileWhileSharing() {
  const app = await openProfile();
  await press('Share my location', 'switch');
  await press('Start sharing');
  await waitUntil(() => readDocument(`locationShares/${ANA.id}`));
  return app;
}

async function serializeStorage(): Promise<string> {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}

function serializeQueryCache(): string {
  const queryClient: QueryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  const queries = queryClient.getQueryCache().getAll();
  return JSON.stringify(queries.map(({ queryKey, state }) => [queryKey, state.data]));
}

/** Also keeps the function from running on into the next test. */
function waitForErasure() {
  return waitUntil(async () => !(await readDocument(`users/${ANA.id}`)));
}

describe('signing out', () => {
  it('leaves nothing of one member for the next, without a restart', async () => {
    const joy = await createMember({ displayName: 'Joy' });
    await seedDiscussion(admin, {
      id: 'homily',
      title: 'Sunday homily',
      topic: 'The readings',
      memberIds: [joy.id, ANA.id],
    });
    await seedLiveTalk(admin, {
      id: 'talk',
      roomId: 'homily',
      hostId: joy.id,
      topic: 'Advent',
      startsAt: Date.now() + HOUR_MS,
    });
    const { device } = await openProfile();
    router.push('/rooms/homily');
    await typeText('Message', DRAFT);
    await press('Remind me');
    await waitUntil(() => device.notifications.listScheduled().length === 1);
    router.back();

    await signOut();
    await press('Sign in');
    await signInByEmail(joy.email);
    await screen.findByText('Edit profile');
    router.push('/rooms/homily');

    expect(await screen.findByLabelText('Message')).toHaveDisplayValue('');
    expect(await serializeStorage()).not.toMatch(ANA_DATA_PATTERN);
    expect(serializeQueryCache()).not.toMatch(ANA_DATA_PATTERN);
    expect(device.notifications.listScheduled()).toEqual([]);
  });

  it('cancels notifications when Firebase ends the session', async () => {
    const { backend, device } = await openProfileWithReminder();

    await backend.auth.signOut();

    await screen.findByText('Sign in');
    expect(device.notifications.listScheduled()).toEqual([]);
  });

  it('erases storage even if deleting the shared files fails', async () => {
    const { device } = await openProfile();
    device.sharing.deleteSharedFiles.mockRejectedValue(new Error('file is locked'));

    await signOut();

    expect(await serializeStorage()).not.toMatch(ANA_DATA_PATTERN);
  });

  it('works offline for a member who shares no location', async () => {
    const { backend, device } = await openProfile();
    device.network.setOnline(false);

    await signOut();

    expect(backend.auth.currentUser).toBeNull();
  });

  it('deletes the location share', async () => {
    await openProfileWhileSharing();

    await signOut();

    expect(await readDocument(`locationShares/${ANA.id}`)).toBeUndefined();
  });

  it('warns first when the location cannot be hidden', async () => {
    const { device } = await openProfileWhileSharing();
    device.network.setOnline(false);
    await press('Sign out');
    await press('Erase and sign out');
    await screen.findByText('Your location isn’t hidden yet');

    await press('Sign out anyway');

    expect(await screen.findByText('Sign in')).toBeVisible();
  });
});

describe('downloading my data', () => {
  it('shares one JSON file with a neutral name', async () => {
    const { device } = await openProfile();

    await press('Download my data');
    await press('Create the file');

    const [fileName, json] = await waitUntil(() => device.sharing.shareJsonFile.mock.lastCall);
    expect([fileName, JSON.parse(json)]).toMatchObject([
      'my-data.json',
      { email: ANA.email, profile: { displayName: ANA.displayName } },
    ]);
  });

  it('has its file deleted at sign-out', async () => {
    const { device } = await openProfile();

    await signOut();

    expect(device.sharing.deleteSharedFiles).toHaveBeenCalledTimes(1);
  });
});

describe('deleting the account', () => {
  it('needs the typed confirmation', async () => {
    await openProfile();
    await press('Delete account');
    await press('Delete my account');

    await press('Delete forever');

    await screen.findByText('Type the word DELETE to go ahead.');
    expect((await readDocument(`users/${ANA.id}`))?.status).toBe('active');
  });

  it('erases the text of messages when that is chosen', async () => {
    const messages = [{ id: 'amen', senderId: ANA.id, text: 'Amen' }];
    await seedDiscussion(admin, {
      id: 'homily',
      title: 'Sunday homily',
      topic: 'The readings',
      memberIds: [ANA.id],
      messages,
    });
    await openProfile();
    await press('Delete account');

    await press('Also erase the text of my messages', 'checkbox');
    await confirmDeletion();

    await waitForErasure();
    expect((await readDocument('rooms/homily/messages/amen'))?.text).toBe('');
  });

  it('signs out without waiting for the response', async () => {
    const { backend } = await openProfile();
    interceptRequests(async (url, sendRequest) => {
      const response = await sendRequest();
      return url.endsWith('/deleteAccount') ? new Promise(() => {}) : response;
    });
    await press('Delete account');

    await confirmDeletion();

    await waitForErasure();
    expect(backend.auth.currentUser).toBeNull();
  });

  it('erases a second phone that was offline during the deletion', async () => {
    const { device } = await openProfileWithReminder();
    device.network.setOnline(false);
    await admin.firestore.doc(`users/${ANA.id}`).delete();

    device.network.setOnline(true);

    await screen.findByText('Sign in');
    await waitFor(async () => expect(await serializeStorage()).not.toMatch(ANA_DATA_PATTERN));
  });
});
