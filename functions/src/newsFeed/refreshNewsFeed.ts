import { NEWS_FEED_PATH } from '@emmaus/contracts/newsFeed';
import { defineString } from 'firebase-functions/params';
import { onSchedule } from 'firebase-functions/scheduler';

import { downloadFeed } from './downloadFeed';
import { parseNewsFeed } from './parseNewsFeed';
import { firestore } from '../core/admin';

const newsFeedUrl = defineString('NEWS_FEED_URL', {
  description: 'RSS, Atom or JSON Feed URL of the group’s account. Leave it empty for no feed.',
});

/** A failure rejects before the write, so the last good copy stays and the run is logged as failed. */
export const refreshNewsFeed = onSchedule('every 30 minutes', async () => {
  const feedUrl = newsFeedUrl.value();
  if (!feedUrl) return;
  const newsFeed = parseNewsFeed(await downloadFeed(feedUrl), feedUrl);
  await firestore.doc(NEWS_FEED_PATH).set(newsFeed);
});
