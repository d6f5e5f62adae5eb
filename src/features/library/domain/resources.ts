import type { ContentItem } from '@emmaus/contracts/curated/collections';
import { RESOURCE_SECTIONS, type ResourceSection } from '@emmaus/contracts/curated/contentItem';

import { searchContentItems } from '@/features/content/domain/contentItems';

export interface ResourceFilter {
  query: string;
  /** `null` is every region. */
  region: string | null;
  isFavoritesOnly: boolean;
}

export const EMPTY_FILTER: ResourceFilter = { query: '', region: null, isFavoritesOnly: false };

export function isResourceSection(value: unknown): value is ResourceSection {
  return RESOURCE_SECTIONS.some((section) => section === value);
}

export function filterResources(
  items: ContentItem[],
  { query, region, isFavoritesOnly }: ResourceFilter,
  favoriteIds: ReadonlySet<string>,
): ContentItem[] {
  return searchContentItems(items, query)
    .filter((item) => region === null || item.region === region)
    .filter((item) => !isFavoritesOnly || favoriteIds.has(item.id));
}

/** The distinct regions of `items`, in alphabetical order. */
export function listRegions(items: ContentItem[]): string[] {
  const regions = new Set(items.flatMap((item) => item.region ?? []));
  return [...regions].sort((first, second) => first.localeCompare(second));
}
