import { NEWS_FEED_PATH, newsFeedSchema, type NewsFeed } from '@emmaus/contracts/newsFeed';
import { doc, getDocFromServer } from 'firebase/firestore';
import { z } from 'zod';

import { runRequest } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

export const storedNewsFeed = defineStoredValue(
  'device',
  'newsFeed',
  newsFeedSchema.extend({ fetchedAt: z.number() }).nullable(),
  null,
);

export function fetchNewsFeed({ firestore }: Backend): Promise<NewsFeed> {
  return runRequest(async () => {
    const snapshot = await getDocFromServer(doc(firestore, NEWS_FEED_PATH));
    return newsFeedSchema.parse(snapshot.data() ?? { accountName: null, items: [] });
  });
}
