import type { Church } from '@emmaus/contracts/curated/collections';
import { router } from 'expo-router';
import Search from 'lucide-react-native/icons/search';
import { useMemo, useState } from 'react';

import { IconButton } from '@/components/IconButton';
import { Screen } from '@/components/screen/Screen';
import { ScreenList } from '@/components/screen/ScreenList';
import { SegmentedPicker } from '@/components/SegmentedPicker';
import { SkeletonCards } from '@/components/Skeleton';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';

import { selectFeaturedChurches } from '../../domain/directory';
import { ChurchListHeading } from '../components/ChurchListHeading';
import { ChurchMap } from '../components/ChurchMap';
import { FeaturedChurchCard } from '../components/FeaturedChurchCard';
import { NoChurches } from '../components/NoChurches';

const CITY_OPTIONS = [
  { value: 'ny', label: 'New York' },
  { value: 'la', label: 'Los Angeles' },
] as const;

const renderChurch = ({ item }: { item: Church }) => <FeaturedChurchCard church={item} />;

export function FeaturedChurchesScreen() {
  const churches = useCuratedRows('churches');
  const refreshChurches = useCuratedRefresh('churches');
  const [city, setCity] = useState<Church['isFeaturedCity']>('ny');
  const cityChurches = useMemo(
    () => selectFeaturedChurches(churches ?? [], city),
    [churches, city],
  );

  return (
    <Screen
      title="NY/LA Churches"
      actions={
        <IconButton
          icon={Search}
          label="Search all churches"
          onPress={() => router.push('/churches')}
        />
      }
    >
      <ScreenList
        data={cityChurches}
        keyExtractor={(church) => church.id}
        renderItem={renderChurch}
        onRefresh={refreshChurches}
        header={
          <>
            <SegmentedPicker label="City" options={CITY_OPTIONS} value={city} onChange={setCity} />
            {cityChurches.length > 0 && (
              <>
                <ChurchMap churches={cityChurches} />
                <ChurchListHeading churchCount={cityChurches.length} />
              </>
            )}
          </>
        }
        ListEmptyComponent={
          churches ? <NoChurches onRefresh={refreshChurches} /> : <SkeletonCards lineCount={4} />
        }
      />
    </Screen>
  );
}
