import { createHash } from 'node:crypto';

import { feedUrlSchema, type FeedItem, type NewsFeed } from '@emmaus/contracts/newsFeed';

import { parseFeedDate } from './feedDate';
import { parseFeedEntries, type FeedEntry } from './feedEntries';
import { convertToPlainText } from './plainText';

const MAX_ITEM_COUNT = 30;
const TITLE_MAX_LENGTH = 200;
const TEXT_MAX_LENGTH = 600;

function resolveLink(link: string | undefined, feedUrl: string): string | null {
  if (!link || !URL.canParse(link, feedUrl)) return null;
  return feedUrlSchema.safeParse(new URL(link, feedUrl).href).data ?? null;
}

function createFeedItem(entry: FeedEntry, postedAt: number | null, feedUrl: string): FeedItem {
  const title = convertToPlainText(entry.title, TITLE_MAX_LENGTH);
  const text = convertToPlainText(entry.body, TEXT_MAX_LENGTH);
  const fields = {
    title: title && title !== text ? title : null,
    text,
    postedAt,
    url: resolveLink(entry.link, feedUrl),
  };
  // A feed's own ids can be missing or repeated.
  return { id: createHash('sha256').update(JSON.stringify(fields)).digest('hex'), ...fields };
}

/** Returns the latest 30 posts as plain text. Throws if `source` is malformed or has no post. */
export function parseNewsFeed(source: string, feedUrl: string): NewsFeed {
  const { title, entries = [] } = parseFeedEntries(source);
  const sortedEntries = entries
    .map((entry) => ({ entry, postedAt: parseFeedDate(entry.date) }))
    .sort((first, second) => (second.postedAt ?? 0) - (first.postedAt ?? 0));

  const itemsById = new Map<string, FeedItem>();
  for (const { entry, postedAt } of sortedEntries) {
    const item = createFeedItem(entry, postedAt, feedUrl);
    if (item.title || item.text || item.url) itemsById.set(item.id, item);
    if (itemsById.size === MAX_ITEM_COUNT) break;
  }
  if (itemsById.size === 0) {
    throw new Error(`feed has no readable post among its ${entries.length} entries`);
  }
  return {
    accountName: convertToPlainText(title, TITLE_MAX_LENGTH) || null,
    items: [...itemsById.values()],
  };
}
