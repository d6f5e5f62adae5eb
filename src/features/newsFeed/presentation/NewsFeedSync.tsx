import { DAY_MS } from '@emmaus/contracts/time';

import { useNewsFeed } from './hooks/useNewsFeed';

/** Refreshes a cache that is older than 24 h, so that the feed reads offline without a first visit. */
export function NewsFeedSync() {
  useNewsFeed(DAY_MS);
  return null;
}
