import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow, type ListRowProps } from '@/components/ListRow';
import { useHasLargeText } from '@/components/useHasLargeText';
import { spacing } from '@/theme';

interface MemberActionCardProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'leading' | 'onPress'
> {
  actionLabel: string;
  onAction: () => void;
}

/** A member's row with one button, which moves under the name when the text is large. */
export function MemberActionCard({ actionLabel, onAction, ...rowProps }: MemberActionCardProps) {
  const hasLargeText = useHasLargeText();
  const button = (
    <Button
      label={actionLabel}
      variant="secondary"
      isCompact
      onPress={onAction}
      style={hasLargeText && styles.stackedButton}
    />
  );
  return (
    <Card isFlush>
      <ListRow {...rowProps} action={!hasLargeText && button} trailing={null} />
      {hasLargeText && button}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedButton: { margin: spacing.md, marginTop: 0 },
});
