import type { ContentItem } from '@emmaus/contracts/curated/collections';
import type { ContentSection } from '@emmaus/contracts/curated/contentItem';
import { useMemo } from 'react';

import { useCuratedRows } from './useCuratedRows';
import { selectSection } from '../../domain/contentItems';

export function useSectionItems(section: ContentSection): ContentItem[] | undefined {
  const items = useCuratedRows('contentItems');
  return useMemo(() => items && selectSection(items, section), [items, section]);
}
