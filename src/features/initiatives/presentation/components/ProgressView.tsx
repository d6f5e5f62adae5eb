import { router, useLocalSearchParams } from 'expo-router';
import List from 'lucide-react-native/icons/list';
import Sprout from 'lucide-react-native/icons/sprout';

import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionTitle } from '@/components/SectionTitle';
import { Skeleton, SkeletonCards } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { NoEntries } from '@/core/presentation/components/NoEntries';
import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { radii } from '@/theme';

import { AsOfNote } from './AsOfNote';
import { INITIATIVE_MAP_HEIGHT, InitiativeMap } from './InitiativeMap';
import { InitiativePicker } from './InitiativePicker';
import { useInitiativesRefresh, useRegionProgress } from '../hooks/useRegionProgress';
import { REGION_TEXTS } from '../regionTexts';

/** The selection is kept in the route's parameters, so that the list screen can set it. */
export function ProgressView() {
  const { initiativeId, selectedCode, focusedCode } = useLocalSearchParams<{
    initiativeId?: string;
    selectedCode?: string;
    focusedCode?: string;
  }>();
  const initiatives = useCuratedRows('initiatives');
  const initiative = initiatives?.find(({ id }) => id === initiativeId) ?? initiatives?.[0];
  const regions = useRegionProgress(initiative);
  const refreshInitiatives = useInitiativesRefresh();

  if (initiatives?.length === 0) {
    return (
      <NoEntries
        icon={Sprout}
        message="Our editors are preparing the maps."
        onRefresh={refreshInitiatives}
      />
    );
  }
  if (!initiatives || !initiative || !regions) {
    return (
      <>
        <Skeleton width="70%" height={36} borderRadius={radii.pill} />
        <Skeleton height={INITIATIVE_MAP_HEIGHT} borderRadius={radii.card} />
        <SkeletonCards cardCount={2} />
      </>
    );
  }

  return (
    <>
      <InitiativePicker
        options={initiatives.map(({ id, name }) => ({ value: id, label: name }))}
        value={initiative.id}
        onChange={(id) => router.setParams({ initiativeId: id, focusedCode: '' })}
      />
      <InitiativeMap
        initiative={initiative}
        regions={regions}
        selectedCode={selectedCode}
        focusedCode={focusedCode}
        onSelect={(code) => router.setParams({ selectedCode: code ?? '' })}
      />
      <Card isFlush>
        <ListRow
          icon={List}
          tone="success"
          title={REGION_TEXTS[initiative.regionLevel].listLink}
          onPress={() => router.push(`/families/${initiative.id}`)}
        />
      </Card>
      <AsOfNote asOf={initiative.asOf} />
      <SectionTitle>About this map</SectionTitle>
      <Text variant="bodySmall" color="textSecondary">
        {initiative.description}
      </Text>
    </>
  );
}
