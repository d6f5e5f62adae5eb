import type { Initiative } from '@emmaus/contracts/curated/collections';
import Check from 'lucide-react-native/icons/check';
import Contrast from 'lucide-react-native/icons/contrast';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import type { IconComponent } from '@/components/Icon';
import { Text } from '@/components/Text';
import { spacing, type Tone } from '@/theme';

import {
  formatCalendarDate,
  STATUS_NAMES,
  type RegionProgress,
  type RegionStatus,
} from '../../domain/regionProgress';

const BADGE_APPEARANCES: Record<RegionStatus, { tone: Tone; icon?: IconComponent }> = {
  achieved: { tone: 'secondary', icon: Check },
  partial: { tone: 'secondary', icon: Contrast },
  proposed: { tone: 'warning', icon: Hourglass },
  none: { tone: 'neutral' },
  unknown: { tone: 'neutral' },
};

interface RegionFactsProps {
  initiative: Initiative;
  region: RegionProgress;
}

/** The content of a region's card, under the map and in the list. */
export function RegionFacts({ initiative, region }: RegionFactsProps) {
  const { name, status, since, note } = region;
  return (
    <View style={styles.facts}>
      <View style={styles.titleRow}>
        <Text variant="subheading" style={styles.name}>
          {name}
        </Text>
        <Badge label={STATUS_NAMES[status]} {...BADGE_APPEARANCES[status]} />
      </View>
      {status !== 'unknown' && <Text color="textSecondary">{initiative.statusLabels[status]}</Text>}
      {!!since && <Text variant="label">{`Since ${formatCalendarDate(since)}`}</Text>}
      {!!note && (
        <Text variant="caption" color="textSecondary">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xs },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    rowGap: spacing.xs,
  },
  name: { flexShrink: 1 },
});
