import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import { useMemo, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SearchField } from '@/components/SearchField';
import { SkeletonCards } from '@/components/Skeleton';
import { showToast } from '@/components/Toast';
import { NoMatches } from '@/core/presentation/components/NoMatches';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';
import { useDevicePosition } from '@/features/nearby/presentation/hooks/useDevicePosition';

import {
  buildDirectory,
  filterDirectory,
  NO_FILTERS,
  type DirectoryFilters,
} from '../../domain/directory';
import { ChurchCard } from '../components/ChurchCard';
import { ChurchListHeading } from '../components/ChurchListHeading';
import { ChurchMap } from '../components/ChurchMap';
import { DirectoryFilterChips } from '../components/DirectoryFilterChips';
import { NoChurches } from '../components/NoChurches';

/** How many of the nearest churches the map fits when the phone's position is known. */
const NEAREST_FOCUS_COUNT = 5;

export function ChurchDirectoryScreen() {
  const churches = useCuratedRows('churches');
  const refreshChurches = useCuratedRefresh('churches');
  const { position, isLocating, requestPosition } = useDevicePosition();
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isMapShown, setIsMapShown] = useState(true);

  const directory = useMemo(() => buildDirectory(churches ?? [], position), [churches, position]);
  const matches = useMemo(() => filterDirectory(directory, filters), [directory, filters]);

  function updateFilters(changes: Partial<DirectoryFilters>) {
    setFilters((current) => ({ ...current, ...changes }));
    // The map would push the matches under the keyboard.
    if (changes.query !== undefined) setIsMapShown(changes.query === '');
  }

  async function sortByDistance() {
    if (await requestPosition())
      showToast('This list is sorted on your phone. Nothing is uploaded.');
  }

  function renderMap() {
    if (!isMapShown) {
      return (
        <Button
          label="Show on map"
          icon={MapIcon}
          variant="secondary"
          isCompact
          onPress={() => setIsMapShown(true)}
        />
      );
    }
    const focus = position ? { positions: matches.slice(0, NEAREST_FOCUS_COUNT) } : undefined;
    return <ChurchMap churches={matches} focus={focus} />;
  }

  function renderFallback() {
    if (!churches) return <SkeletonCards lineCount={1} />;
    if (churches.length === 0) return <NoChurches onRefresh={refreshChurches} />;
    return <NoMatches query={filters.query} onClear={() => updateFilters(NO_FILTERS)} />;
  }

  return (
    <Screen
      title="Church Directory"
      subtitle={position ? 'Nearest first' : undefined}
      actions={
        <IconButton
          icon={LocateFixed}
          label="Show nearest first"
          color={position ? 'secondary' : 'text'}
          isBusy={isLocating}
          onPress={sortByDistance}
        />
      }
    >
      <ScreenList
        data={matches}
        keyExtractor={(church) => church.id}
        renderItem={({ item }) => <ChurchCard church={item} origin={position} />}
        onRefresh={refreshChurches}
        header={
          <>
            <SearchField
              label="Search by name or city"
              value={filters.query}
              onChangeText={(query) => updateFilters({ query })}
            />
            {churches && (
              <DirectoryFilterChips
                churches={churches}
                filters={filters}
                onChange={updateFilters}
              />
            )}
            {matches.length > 0 && (
              <>
                {renderMap()}
                <ChurchListHeading churchCount={matches.length} />
              </>
            )}
          </>
        }
        ListEmptyComponent={renderFallback()}
      />
    </Screen>
  );
}
