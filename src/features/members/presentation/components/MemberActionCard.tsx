import { StyleSheet, useWindowDimensions } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/theme';

const MIN_WIDTH_FOR_INLINE_BUTTON = 360;

interface MemberActionCardProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'onPress'
> {
  actionLabel: string;
  onAction: () => void;
}

/** A member's row with one button, which moves under the name when the two do not fit side by side. */
export function MemberActionCard({ actionLabel, onAction, ...rowProps }: MemberActionCardProps) {
  const hasLargeText = useHasLargeText();
  const { width } = useWindowDimensions();
  const isStacked = hasLargeText || width < MIN_WIDTH_FOR_INLINE_BUTTON;
  const button = (
    <Button
      label={actionLabel}
      variant="secondary"
      isCompact
      onPress={onAction}
      style={isStacked && styles.stackedButton}
    />
  );
  return (
    <Card isFlush>
      <ListRow {...rowProps} action={!isStacked && button} trailing={null} />
      {isStacked && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedButton: { margin: spacing.md, marginTop: 0 },
});
