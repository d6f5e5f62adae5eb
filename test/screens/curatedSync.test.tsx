import { HOUR_MS } from '@emmaus/contracts/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { readStoredValue } from '@/core/data/storage';
import {
  readCuratedRows,
  storedSyncTime,
  syncCuratedCollection,
} from '@/features/content/data/curated.repository';

import { admin, FieldValue } from '../support/admin';
import { createVisitorClient } from '../support/client';
import { interceptRequests, setConnected } from '../support/connection';
import { PRAYER_FIELDS, storeCuratedDocument } from '../support/curatedFixtures';
import { pullToRefresh, waitForTextRemoval } from '../support/interactions';
import { renderApp } from '../support/renderApp';
import { waitUntil } from '../support/waitUntil';

async function openSyncedApp() {
  const app = await renderApp('/pray');
  await waitUntil(() => readStoredValue(storedSyncTime));
  return app;
}

async function readTitles() {
  return (await readCuratedRows('contentItems')).map(({ title }) => title);
}

describe('at launch', () => {
  it('syncs a store that is older than 24 h', async () => {
    const app = await openSyncedApp();
    await storeCuratedDocument('contentItems/new', PRAYER_FIELDS);

    app.device.clock.advanceTime(25 * HOUR_MS);
    await app.restart();

    expect(await screen.findByText('Example prayer')).toBeVisible();
  });

  it('draws Home for a visitor without a request while the store is fresh', async () => {
    const app = await openSyncedApp();
    const requestedUrls: string[] = [];

    app.device.clock.advanceTime(23 * HOUR_MS);
    await app.restart('/');
    interceptRequests((url, sendRequest) => {
      requestedUrls.push(url);
      return sendRequest();
    });

    await screen.findByText('Today’s word of hope');
    expect(requestedUrls.filter((url) => !url.includes('TYPE=terminate'))).toEqual([]);
  });
});

describe('pull to refresh', () => {
  it('removes a bundled item that an editor deleted', async () => {
    await openSyncedApp();
    const prayer = (await readCuratedRows('contentItems')).find(
      ({ title }) => title === 'Hail Mary',
    );
    await screen.findByText('Hail Mary');
    await storeCuratedDocument(`contentItems/${prayer?.id}`, { isDeleted: true });

    pullToRefresh();

    await waitForTextRemoval('Hail Mary');
    expect(await readTitles()).not.toContain('Hail Mary');
  });

  it('keeps the list when the phone is offline', async () => {
    await storeCuratedDocument('contentItems/new', PRAYER_FIELDS);
    const app = await openSyncedApp();

    app.device.network.setOnline(false);
    pullToRefresh();

    await screen.findByText('You are offline. Connect and try again.');
    expect(screen.getByText('Example prayer')).toBeVisible();
  });
});

describe('syncCuratedCollection', () => {
  const syncItems = () => syncCuratedCollection(createVisitorClient(), 'contentItems');

  beforeEach(() => storeCuratedDocument('contentItems/new', PRAYER_FIELDS));

  it('downloads only what changed since the last sync', async () => {
    await syncItems();
    await storeCuratedDocument('contentItems/newer', PRAYER_FIELDS);

    expect([await syncItems(), await syncItems()]).toEqual([1, 0]);
  });

  it('pages through documents that share one updatedAt', async () => {
    const batch = admin.firestore.batch();
    for (let index = 0; index < 300; index += 1) {
      batch.set(admin.firestore.doc(`contentItems/item-${index}`), {
        ...PRAYER_FIELDS,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();

    await syncItems();

    expect((await readTitles()).filter((title) => title === 'Example prayer')).toHaveLength(301);
  });

  it('leaves the local copy unchanged when the server is unreachable', async () => {
    await syncItems();
    const expectedTitles = await readTitles();

    setConnected(false);

    await expect(syncItems()).rejects.toMatchObject({ code: 'unreachable' });
    expect(await readTitles()).toEqual(expectedTitles);
  });

  it('skips an invalid document', async () => {
    await storeCuratedDocument('contentItems/invalid', { title: 'Invalid' });

    await syncItems();

    expect((await readTitles()).at(-1)).toBe('Example prayer');
  });

  it('downloads a corrupt replica again', async () => {
    await syncItems();
    await AsyncStorage.setItem('device/curated/contentItems/0', '[{"id":');

    await syncItems();

    expect(await readTitles()).toContain('Example prayer');
  });
});
