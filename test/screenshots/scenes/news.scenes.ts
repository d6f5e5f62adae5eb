import { NEWS_FEED_PATH } from '@emmaus/contracts/newsFeed';

import { buildDemoFeed } from '../../../dev/newsFeed/demoFeed';
import { parseNewsFeed } from '../../../functions/src/newsFeed/parseNewsFeed';
import type { Scene } from '../scene.types';

const storeDemoFeed: Scene['arrange'] = (_page, { firestore }) =>
  firestore
    .doc(NEWS_FEED_PATH)
    .set(parseNewsFeed(buildDemoFeed(Date.now()), 'https://example.org'));

export const scenes: Scene[] = [
  { name: 'empty', path: '/news', expectedText: 'No news yet' },
  {
    name: 'error',
    path: '/news',
    arrange: (_page, { firestore }) => firestore.doc(NEWS_FEED_PATH).set({ items: 'invalid' }),
    expectedText: 'This didn’t load',
  },
  { name: 'feed', path: '/news', arrange: storeDemoFeed, expectedText: 'An evening for parents' },
  {
    name: 'offline',
    path: '/news',
    arrange: storeDemoFeed,
    async act(page) {
      await page.getByText('An evening for parents').waitFor();
      await page.context().setOffline(true);
    },
    expectedText: 'You are offline',
  },
];
