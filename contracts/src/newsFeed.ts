import { z } from 'zod';

export const NEWS_FEED_PATH = 'newsFeed/latest';

const URL_MAX_LENGTH = 2000;

export const feedUrlSchema = z.url({ protocol: /^https?$/ }).max(URL_MAX_LENGTH);

const feedItemSchema = z.object({
  id: z.string(),
  /** A social network's posts have none. */
  title: z.string().nullable(),
  /** Plain text. It is empty for a post that has only a title or a link. */
  text: z.string(),
  /** In epoch milliseconds, or `null` if the feed gives no readable date. */
  postedAt: z.number().nullable(),
  url: feedUrlSchema.nullable(),
});

export const newsFeedSchema = z.object({
  accountName: z.string().nullable(),
  /** Newest first. */
  items: z.array(feedItemSchema),
});

export type FeedItem = z.infer<typeof feedItemSchema>;
export type NewsFeed = z.infer<typeof newsFeedSchema>;
