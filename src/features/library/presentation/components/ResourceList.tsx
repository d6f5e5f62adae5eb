import type { ContentItem } from '@emmaus/contracts/curated/collections';
import type { ResourceSection } from '@emmaus/contracts/curated/contentItem';
import { useMemo, useState, type ReactNode } from 'react';

import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SelectChip } from '@/components/SelectChip';
import { OfflineNotice } from '@/core/presentation/components/OfflineNotice';
import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { ContentListFallback } from '@/features/content/presentation/components/ContentListFallback';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { useFavorites } from '@/features/content/presentation/hooks/useFavorites';
import { useSectionItems } from '@/features/content/presentation/hooks/useSectionItems';

import { ResourceCard } from './ResourceCard';
import { EMPTY_FILTER, filterResources, listRegions } from '../../domain/resources';
import { SECTION_TEXTS } from '../resourceAppearance';

const FAVORITE_OPTIONS = [
  { value: false, label: 'All' },
  { value: true, label: 'Favorites' },
];

const renderResource = ({ item }: { item: ContentItem }) => <ResourceCard item={item} />;

interface ResourceListProps {
  section: ResourceSection;
  /** Drawn above the search field. */
  header?: ReactNode;
}

/** The content of a `Screen`: one section's links, with search and filters. */
export function ResourceList({ section, header }: ResourceListProps) {
  const items = useSectionItems(section);
  const refreshItems = useCuratedRefresh('contentItems');
  const isOnline = useIsOnline();
  const { favoriteIds } = useFavorites();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const regionOptions = useMemo(
    () => listRegions(items ?? []).map((region) => ({ value: region, label: region })),
    [items],
  );

  return (
    <ScreenList
      data={filterResources(items ?? [], filter, favoriteIds)}
      keyExtractor={(item) => item.id}
      renderItem={renderResource}
      onRefresh={refreshItems}
      header={
        <>
          {header}
          {!isOnline && <OfflineNotice message="You can browse now, and open links later." />}
          <SearchField
            label={SECTION_TEXTS[section].searchLabel}
            value={filter.query}
            onChangeText={(query) => setFilter({ ...filter, query })}
          />
          <ChipRow>
            <ChoiceChips
              options={FAVORITE_OPTIONS}
              value={filter.isFavoritesOnly}
              onChange={(isFavoritesOnly) => setFilter({ ...filter, isFavoritesOnly })}
            />
            {regionOptions.length > 0 && (
              <SelectChip
                label="Region"
                allLabel="All regions"
                options={regionOptions}
                value={filter.region}
                onChange={(region) => setFilter({ ...filter, region })}
              />
            )}
          </ChipRow>
        </>
      }
      ListEmptyComponent={
        <ContentListFallback
          items={items}
          query={filter.query}
          isFavoritesOnly={filter.isFavoritesOnly}
          onClearFilters={() => setFilter(EMPTY_FILTER)}
        />
      }
    />
  );
}
