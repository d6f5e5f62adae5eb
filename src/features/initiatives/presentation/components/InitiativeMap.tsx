import type { Initiative } from '@emmaus/contracts/curated/collections';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import type { MapFocus, RegionLevel } from '@/features/map/domain/map.types';
import { AppMap } from '@/features/map/presentation/components/AppMap';
import { spacing } from '@/theme';

import { RegionFacts } from './RegionFacts';
import { StatusLegend } from './StatusLegend';
import { describeAchievedRegions, type RegionProgress } from '../../domain/regionProgress';
import { useStatusFills } from '../hooks/useStatusFills';
import { REGION_TEXTS } from '../regionTexts';

export const INITIATIVE_MAP_HEIGHT = 306;

const DEFAULT_FOCUSES: Record<RegionLevel, MapFocus> = {
  // The Americas and Europe have most of the rows, and would be too small to tap on a whole world.
  country: {
    positions: [
      { lat: 60, lng: -80 },
      { lat: -38, lng: 5 },
    ],
  },
  us_state: { regionCode: 'US' },
};

interface InitiativeMapProps {
  initiative: Initiative;
  regions: RegionProgress[];
  /** A code that is not among `regions` is ignored, here and in `focusedCode`. */
  selectedCode?: string;
  focusedCode?: string;
  onSelect: (regionCode: string | null) => void;
}

/** The map, its legend, and the card of the selected region. */
export function InitiativeMap({
  initiative,
  regions,
  selectedCode,
  focusedCode,
  onSelect,
}: InitiativeMapProps) {
  const level = initiative.regionLevel;
  const fills = useStatusFills();
  const getFill = useMemo(() => {
    const statuses = new Map(regions.map(({ code, status }) => [code, status]));
    return (code: string) => fills[statuses.get(code) ?? 'unknown'];
  }, [regions, fills]);
  const selectedRegion = regions.find(({ code }) => code === selectedCode);
  const focusedRegion = regions.find(({ code }) => code === focusedCode);
  const achievedRegions = describeAchievedRegions(level, regions);

  return (
    <>
      <AppMap
        label={`Map: ${initiative.name}`}
        height={INITIATIVE_MAP_HEIGHT}
        focus={focusedRegion ? { regionCode: focusedRegion.code } : DEFAULT_FOCUSES[level]}
        regions={{ level, getFill, selectedCode: selectedRegion?.code ?? null, onSelect }}
      />
      <StatusLegend />
      <Card testID="selected-region" aria-live="polite" style={styles.card}>
        {selectedRegion ? (
          <RegionFacts initiative={initiative} region={selectedRegion} />
        ) : (
          <Text variant="subheading">{REGION_TEXTS[level].prompt}</Text>
        )}
        {!selectedRegion && !!achievedRegions && (
          <Text color="textSecondary">{`Achieved in ${achievedRegions}.`}</Text>
        )}
        {selectedRegion?.status === 'unknown' && (
          <Text color="textSecondary">Our editors have not recorded the law here yet.</Text>
        )}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
