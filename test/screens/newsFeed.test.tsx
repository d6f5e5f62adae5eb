import { NEWS_FEED_PATH, type NewsFeed } from '@emmaus/contracts/newsFeed';
import { HOUR_MS } from '@emmaus/contracts/time';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { readStoredValue, writeStoredValue } from '@/core/data/storage';
import { storedNewsFeed } from '@/features/newsFeed/data/newsFeed.repository';

import { admin } from '../support/admin';
import { createFakeDevice } from '../support/fakes/fakeDevice';
import { press, pullToRefresh } from '../support/interactions';
import { renderApp } from '../support/renderApp';

function createFeed(text: string): NewsFeed {
  const item = { id: text, title: null, text, postedAt: null, url: 'https://example.org/1' };
  return { accountName: 'Parish', items: [item] };
}

function publishPost(text: string) {
  return admin.firestore.doc(NEWS_FEED_PATH).set(createFeed(text));
}

function cachePost(text: string, ageMs = 0) {
  return writeStoredValue(storedNewsFeed, { ...createFeed(text), fetchedAt: Date.now() - ageMs });
}

function renderOffline() {
  const device = createFakeDevice();
  device.network.setOnline(false);
  return renderApp('/news', { device });
}

describe('the news feed', () => {
  it('opens a post in the in-app browser', async () => {
    await publishPost('Vespers');
    await renderApp('/news');

    await press('Vespers');

    expect(jest.mocked(openBrowserAsync).mock.lastCall?.[0]).toBe('https://example.org/1');
  });

  it('shows the cached posts after a restart without a connection', async () => {
    await publishPost('Vespers');
    const app = await renderApp('/news');
    await screen.findByText('Vespers');

    app.device.network.setOnline(false);
    await app.restart();

    expect(await screen.findByText('Vespers')).toBeOnTheScreen();
  });

  it('replaces a fresh cache on pull to refresh', async () => {
    await cachePost('Vespers');
    await publishPost('Compline');
    await renderApp('/news');
    await screen.findByText('Vespers');

    pullToRefresh();

    expect(await screen.findByText('Compline')).toBeOnTheScreen();
  });

  it('refreshes a cache that is 25 hours old at launch', async () => {
    await cachePost('Vespers', 25 * HOUR_MS);
    await publishPost('Compline');

    await renderApp('/');

    await waitFor(async () =>
      expect(await readStoredValue(storedNewsFeed)).toMatchObject(createFeed('Compline')),
    );
  });

  it('keeps the cached posts when a refresh fails', async () => {
    await cachePost('Vespers');
    await renderOffline();
    await screen.findByText('Vespers');

    pullToRefresh();

    await screen.findByText('You are offline. Connect and try again.');
    expect(screen.getByText('Vespers')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    await publishPost('Vespers');
    const { device } = await renderOffline();
    await screen.findByText('You are offline');

    act(() => device.network.setOnline(true));

    expect(await screen.findByText('Vespers')).toBeOnTheScreen();
  });

  it('is empty before the server has fetched a feed', async () => {
    await renderApp('/news');

    expect(await screen.findByText('No news yet')).toBeOnTheScreen();
  });
});
