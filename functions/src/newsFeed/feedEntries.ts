import { parseFeed, type AtomFeed, type JsonFeed, type RssFeed } from 'feedsmith';

const ROOT_END_TAG = /<\/(\w+:)?(rss|rdf|feed)\s*>/i;

/** A post in any feed format, as published: `title` and `body` can hold HTML. */
export interface FeedEntry {
  title?: string;
  body?: string;
  link?: string;
  date?: string;
}

/** Also reads RSS 1.0 (RDF), whose fields are a subset. */
function convertRssItem(item: RssFeed.Item<string>): FeedEntry {
  const { value: guid, isPermaLink = true } = item.guid ?? {};
  return {
    title: item.title,
    body: item.description ?? item.content?.encoded,
    link: item.link ?? (isPermaLink && guid?.startsWith('http') ? guid : undefined),
    date: item.pubDate ?? item.dc?.dates?.[0],
  };
}

function convertAtomEntry(entry: AtomFeed.Entry<string>): FeedEntry {
  // YouTube has the text only here.
  const mediaDescription = entry.media?.groups?.[0]?.description;
  return {
    title: entry.title?.value,
    body: entry.summary?.value ?? entry.content?.value ?? mediaDescription?.value,
    link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: entry.published ?? entry.updated,
  };
}

function convertJsonItem(item: JsonFeed.Item<string>): FeedEntry {
  return {
    title: item.title,
    body: item.summary ?? item.content_text ?? item.content_html,
    link: item.url ?? item.external_url,
    date: item.date_published ?? item.date_modified,
  };
}

/** Throws if `source` is not a complete RSS, Atom or JSON Feed document. */
export function parseFeedEntries(source: string): { title?: string; entries?: FeedEntry[] } {
  const { format, feed } = parseFeed(source);
  // feedsmith accepts XML that is cut off between two tags.
  if (format !== 'json' && !ROOT_END_TAG.test(source)) {
    throw new SyntaxError(`${format} source is truncated after ${source.length} characters`);
  }
  switch (format) {
    case 'rss':
    case 'rdf':
      return { title: feed.title, entries: feed.items?.map(convertRssItem) };
    case 'atom':
      return { title: feed.title?.value, entries: feed.entries?.map(convertAtomEntry) };
    case 'json':
      return { title: feed.title, entries: feed.items?.map(convertJsonItem) };
  }
}
