import type { ContentItem } from '@emmaus/contracts/curated/collections';
import type { ReadingSection } from '@emmaus/contracts/curated/contentItem';
import { useState } from 'react';

import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';

import { searchContentItems } from '../../domain/contentItems';
import { ContentListFallback } from '../components/ContentListFallback';
import { ReadingCard } from '../components/ReadingCard';
import { useCuratedRefresh } from '../hooks/useCuratedSync';
import { useFavorites } from '../hooks/useFavorites';
import { useSectionItems } from '../hooks/useSectionItems';

const SECTION_TEXTS = {
  hope: { title: 'Words of Hope', searchLabel: 'Search words of hope' },
  prayer: { title: 'Pray', searchLabel: 'Search prayers' },
};

const FAVORITE_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Favorites' },
];

const renderReading = ({ item }: { item: ContentItem }) => <ReadingCard item={item} />;

export function ReadingListScreen({ section }: { section: ReadingSection }) {
  const { title, searchLabel } = SECTION_TEXTS[section];
  const items = useSectionItems(section);
  const refreshItems = useCuratedRefresh('contentItems');
  const { favoriteIds } = useFavorites();
  const [query, setQuery] = useState('');
  const [isFavoritesOnly, setIsFavoritesOnly] = useState(false);

  const matches = searchContentItems(items ?? [], query).filter(
    (item) => !isFavoritesOnly || favoriteIds.has(item.id),
  );

  function clearFilters() {
    setQuery('');
    setIsFavoritesOnly(false);
  }

  return (
    <Screen title={title}>
      <ScreenList
        data={matches}
        keyExtractor={(item) => item.id}
        renderItem={renderReading}
        onRefresh={refreshItems}
        header={
          <>
            <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
            <ChipRow>
              <ChoiceChips
                options={FAVORITE_OPTIONS}
                value={isFavoritesOnly}
                onChange={setIsFavoritesOnly}
              />
            </ChipRow>
          </>
        }
        ListEmptyComponent={
          <ContentListFallback
            items={items}
            query={query}
            isFavoritesOnly={isFavoritesOnly}
            onClearFilters={clearFilters}
          />
        }
      />
    </Screen>
  );
}
