import { MINUTE_MS } from '@emmaus/contracts/time';
import { screen, waitFor } from '@testing-library/react-native';

import { admin, createMember, readDocument } from '../support/admin';
import { setAppState } from '../support/appState';
import { interceptRequests } from '../support/connection';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { createFakeNetwork } from '../support/fakes/fakeNetwork';
import { openFriendsNear, startSharing } from '../support/friendsNear';
import { press } from '../support/interactions';
import { createSharingMember, LENOX_HILL, MIDTOWN } from '../support/locationShares';
import { renderApp } from '../support/renderApp';
import { sleep, waitUntil } from '../support/waitUntil';

const UPLOAD_DELAY_MS = 500;
const KAMPALA = { lat: 0.3476, lng: 32.5825 };

const readShare = () => readDocument('locationShares/ana');
const toggleSharing = () => press(/Share my location/, 'switch');
const waitForShareDeletion = () => waitFor(async () => expect(await readShare()).toBeUndefined());

describe('turning sharing on', () => {
  it('explains before the system prompts', async () => {
    const { device } = await openFriendsNear();

    await screen.findByText('Anyone can join Emmaus');

    expect(device.location.requestPermission).not.toHaveBeenCalled();
  });

  it('is not implied by a granted permission', async () => {
    const device = createFakeDevice();
    device.location.setAccess('granted');
    await openFriendsNear(device);

    expect(await screen.findByRole('switch')).not.toBeChecked();
    expect(device.location.getPosition).not.toHaveBeenCalled();
  });

  it('uploads only the rounded position', async () => {
    const device = createFakeDevice();
    device.location.setPosition(LENOX_HILL);

    await startSharing(device);

    expect(await readShare()).toMatchObject({ lat: 40.77, lng: -73.97 });
  });

  it('works from the settings, after the explanation', async () => {
    await renderApp('/profile', { member: await createMember({ id: 'ana' }) });
    await toggleSharing();
    await screen.findByText('Anyone can join Emmaus');

    await press('Start sharing');

    await waitFor(async () => expect(await readShare()).toMatchObject(MIDTOWN));
  });

  it('uploads nothing in a restricted country', async () => {
    const { device } = await openFriendsNear();
    device.location.setPosition(KAMPALA);

    await press('Start sharing');

    await screen.findByText('Sharing is paused for your safety');
    expect(await readShare()).toBeUndefined();
  });
});

describe('while sharing is on', () => {
  it('keeps the position through a restart after 10 minutes', async () => {
    const app = await startSharing();
    app.device.location.setPosition(LENOX_HILL);

    app.device.clock.advanceTime(10 * MINUTE_MS);
    await app.restart();

    await screen.findByText('Nobody within 25 km yet');
    expect(await readShare()).toMatchObject(MIDTOWN);
  });

  it('refreshes the position after 15 minutes', async () => {
    const { device } = await startSharing();
    device.location.setPosition(LENOX_HILL);

    device.clock.advanceTime(15 * MINUTE_MS);

    await waitFor(async () => expect((await readShare())?.lat).toBe(40.77));
  });

  it('deletes the row on arrival in a restricted country', async () => {
    const { device } = await startSharing();
    device.location.setPosition(KAMPALA);

    device.clock.advanceTime(15 * MINUTE_MS);

    await waitForShareDeletion();
  });

  it.each([
    ['the permission is revoked', 'denied', 'Location is turned off'],
    ['location services are turned off', 'services-off', 'Location services are off'],
  ] as const)('deletes the row when %s', async (_title, access, bannerTitle) => {
    const { device } = await startSharing();

    device.location.setAccess(access);
    setAppState('active');

    await screen.findByText(bannerTitle);
    await waitForShareDeletion();
  });

  it('does not resume when a revoked permission is granted again', async () => {
    const { device } = await startSharing();
    device.location.setAccess('denied');
    setAppState('active');
    await waitForShareDeletion();

    device.location.setAccess('granted');
    setAppState('active');

    expect(await screen.findByText('Off on this phone')).toBeVisible();
  });

  it('offers to share again after another phone deleted the row', async () => {
    await startSharing();
    await admin.firestore.doc('locationShares/ana').delete();

    await press('5 km', 'radio');
    await press('Share again');

    expect(await screen.findByText('Nobody within 5 km yet')).toBeVisible();
  });
});

describe('turning sharing off', () => {
  it('says "Not yet hidden" offline, and deletes the row at the next start online', async () => {
    const app = await startSharing();
    app.device.network.setOnline(false);
    await toggleSharing();
    await screen.findByText(/^Not yet hidden/);
    const offlineApp = await app.restart();
    await screen.findByText(/^Not yet hidden/);

    // A new adapter is online, and only the next start uses it.
    app.device.network = createFakeNetwork();
    await offlineApp.restart();

    await screen.findByText('Off on this phone');
    expect(await readShare()).toBeUndefined();
  });

  it('never sends a position that failed offline', async () => {
    const { device } = await openFriendsNear();
    await screen.findByText('Off on this phone');
    device.network.setOnline(false);
    await press('Start sharing');
    await screen.findByText('You are offline');

    await toggleSharing();
    await screen.findByText('Start sharing');
    const observedSizes: number[] = [];
    const unsubscribe = admin.firestore
      .collection('locationShares')
      .onSnapshot(({ size }) => observedSizes.push(size));
    await waitUntil(() => observedSizes.length > 0);
    device.network.setOnline(true);

    await screen.findByText('Off on this phone').finally(unsubscribe);
    expect(observedSizes).toEqual([0]);
  });

  it('deletes the row only after an upload in progress has arrived', async () => {
    await openFriendsNear();
    const answeredCommits: string[] = [];
    let isUploadSent = false;
    interceptRequests(async (url, sendRequest) => {
      if (!url.includes(':commit')) return sendRequest();
      const commit = isUploadSent ? 'deletion' : 'upload';
      isUploadSent = true;
      if (commit === 'upload')
        await screen.findByText('Not yet hidden').then(() => sleep(UPLOAD_DELAY_MS));
      return sendRequest().finally(() => answeredCommits.push(commit));
    });
    await press('Start sharing');
    await waitUntil(() => isUploadSent);

    await toggleSharing();

    await waitFor(() => expect(answeredCommits).toEqual(['upload', 'deletion']));
    expect(await readShare()).toBeUndefined();
  });

  it('is offered for a row that another phone uploaded', async () => {
    await renderApp('/near', { member: await createSharingMember(MIDTOWN, { id: 'ana' }) });

    await press('Hide me now');

    await waitForShareDeletion();
  });
});
