import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, spacing } from '@/theme';

import { REGION_STATUSES, STATUS_NAMES } from '../../domain/regionProgress';
import { useStatusFills } from '../hooks/useStatusFills';

export function StatusLegend() {
  const styles = useStyles();
  const fills = useStatusFills();
  return (
    <View role="group" aria-label="Legend" style={styles.legend}>
      {REGION_STATUSES.map((status) => (
        <View key={status} style={styles.entry}>
          <View style={[styles.swatch, { backgroundColor: fills[status] }]} />
          <Text variant="tag" color="textSecondary">
            {STATUS_NAMES[status]}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  entry: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: {
    width: 12,
    height: 12,
    borderColor: colors.borderStrong,
    borderRadius: 4,
    borderWidth: 1,
  },
}));
