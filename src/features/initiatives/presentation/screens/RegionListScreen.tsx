import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { TouchableCard } from '@/components/Card';
import { ChipRow, ChoiceChips } from '@/components/ChipRow';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';
import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';
import { NoMatches } from '@/core/presentation/components/NoMatches';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';

import {
  REGION_STATUSES,
  searchRegionProgress,
  STATUS_NAMES,
  type RegionStatus,
} from '../../domain/regionProgress';
import { AsOfNote } from '../components/AsOfNote';
import { RegionFacts } from '../components/RegionFacts';
import { useInitiativesRefresh, useRegionProgress } from '../hooks/useRegionProgress';
import { REGION_TEXTS } from '../regionTexts';

const STATUS_OPTIONS = [
  { value: null, label: 'All' },
  ...REGION_STATUSES.map((status) => ({ value: status, label: STATUS_NAMES[status] })),
];

export function RegionListScreen() {
  const { initiativeId } = useLocalSearchParams<{ initiativeId: string }>();
  const initiatives = useCuratedRows('initiatives');
  const initiative = initiatives?.find(({ id }) => id === initiativeId);
  const regions = useRegionProgress(initiative);
  const refreshInitiatives = useInitiativesRefresh();
  const [query, setQuery] = useState('');
  const [statusFilter, setStatusFilter] = useState<RegionStatus | null>(null);

  if (!initiative || !regions) {
    return <MissingItemScreen title="Families" isLoading={!initiatives || !!initiative} />;
  }

  const matches = searchRegionProgress(regions, query).filter(
    ({ status }) => statusFilter === null || status === statusFilter,
  );

  function clearFilters() {
    setQuery('');
    setStatusFilter(null);
  }

  function showOnMap(code: string) {
    router.dismissTo({
      pathname: '/families',
      params: { initiativeId, selectedCode: code, focusedCode: code },
    });
  }

  return (
    <Screen title={REGION_TEXTS[initiative.regionLevel].listTitle} subtitle={initiative.name}>
      <ScreenList
        data={matches}
        keyExtractor={({ code }) => code}
        getItemType={({ status }) => status}
        renderItem={({ item }) => (
          <TouchableCard
            label={null}
            accessibilityHint="Shows it on the map"
            onPress={() => showOnMap(item.code)}
          >
            <RegionFacts initiative={initiative} region={item} />
          </TouchableCard>
        )}
        onRefresh={refreshInitiatives}
        header={
          <>
            <SearchField
              label={REGION_TEXTS[initiative.regionLevel].searchLabel}
              value={query}
              onChangeText={setQuery}
            />
            <ChipRow>
              <ChoiceChips
                options={STATUS_OPTIONS}
                value={statusFilter}
                onChange={setStatusFilter}
              />
            </ChipRow>
            <AsOfNote asOf={initiative.asOf} />
          </>
        }
        ListEmptyComponent={<NoMatches query={query} onClear={clearFilters} />}
      />
    </Screen>
  );
}
