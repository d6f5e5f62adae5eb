import type { Report } from '@emmaus/contracts/reports';
import { View } from 'react-native';

import { Avatar } from '@/components/Avatar';
import { Text } from '@/components/Text';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { useNow } from '@/core/presentation/hooks/useNow';
import { createThemedStyles, radii, spacing } from '@/theme';

import { getTargetLabel } from '../../domain/targetLabels';

export function ReportedCopy({ report }: { report: Report }) {
  const styles = useStyles();
  const now = useNow();
  const { title, text, photoUrl } = report.content;
  return (
    <View style={styles.copy}>
      <Text variant="overline" color="secondary">
        {getTargetLabel(report)}
      </Text>
      {!!photoUrl && <Avatar id={report.id} photoUrl={photoUrl} size={96} />}
      {!!title && <Text variant="subheading">{title}</Text>}
      {!!text && <Text selectable>{text}</Text>}
      <Text variant="caption" color="textSecondary">
        {`As reported · ${formatTimeAgo(report.createdAt, now)}`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  copy: {
    gap: spacing.xs,
    padding: spacing.md,
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.control,
    overflow: 'hidden',
  },
}));
