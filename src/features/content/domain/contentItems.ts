import type { ContentItem } from '@emmaus/contracts/curated/collections';
import type { ContentSection } from '@emmaus/contracts/curated/contentItem';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { createSearchFilter } from '@/core/domain/search';

const ROTATION_START = new Date(2000, 0, 1);

export const searchContentItems = createSearchFilter((item: ContentItem) => [
  item.title,
  item.body,
  item.source,
  item.region,
]);

export function selectSection(items: ContentItem[], section: ContentSection): ContentItem[] {
  return items
    .filter((item) => item.section === section)
    .sort((first, second) => first.sortOrder - second.sortOrder);
}

/** Moves to the next item at local midnight. */
export function selectDailyItem(items: ContentItem[], now: number): ContentItem | undefined {
  return items.at(differenceInCalendarDays(now, ROTATION_START) % items.length);
}

/** A word of hope is a quotation; a prayer stands without quotation marks. */
export function formatReadingBody({ section, body }: ContentItem): string {
  return section === 'hope' ? `“${body}”` : body;
}

/** Does not name the app, because that could out the sender. */
export function formatShareText(item: ContentItem): string {
  const title = item.section === 'prayer' ? item.title : null;
  return [title, formatReadingBody(item), item.source && `— ${item.source}`]
    .filter(Boolean)
    .join('\n\n');
}
