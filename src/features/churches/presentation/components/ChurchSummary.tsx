import type { Church } from '@emmaus/contracts/curated/collections';
import { DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import { computeDistanceKm, formatDistance, type Position } from '@emmaus/contracts/geo';
import ChurchIcon from 'lucide-react-native/icons/church';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { IconTile } from '@/components/IconTile';
import { Text } from '@/components/Text';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/theme';

import { WelcomeBadge } from './WelcomeBadge';
import { formatLocality } from '../../domain/church';

export interface ChurchSummaryProps {
  church: Church;
  /** The position from which the distance is shown. */
  origin?: Position | null;
}

/** The top of a church's card. */
export function ChurchSummary({ church, origin }: ChurchSummaryProps) {
  const hasLargeText = useHasLargeText();
  return (
    <>
      <View style={styles.heading}>
        {!hasLargeText && <IconTile icon={ChurchIcon} tone="secondary" />}
        <View style={styles.titles}>
          <Text variant="subheading">{church.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatLocality(church)}
            {origin && ` · ${formatDistance(computeDistanceKm(origin, church))}`}
          </Text>
        </View>
      </View>
      <View style={styles.badges}>
        <WelcomeBadge welcome={church.welcome} />
        <Badge label={DENOMINATION_LABELS[church.denomination]} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
