import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { useHasLargeText } from './useHasLargeText';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  subtitleLineLimit?: number;
  icon?: IconComponent;
  tone?: Tone;
  /** In place of the icon tile, such as an `Avatar`. */
  leading?: ReactNode;
  /** Not interactive, such as a `Badge`. A pressable row has a chevron by default; `null` removes it. */
  trailing?: ReactNode;
  /** A control of its own. It stands beside the pressable area, where a screen reader can reach it. */
  action?: ReactNode;
  onPress?: () => void;
}

/** Place it in a `ListGroup` or a flush `Card`. */
export function ListRow({
  title,
  subtitle,
  subtitleLineLimit,
  icon,
  tone = 'secondary',
  leading,
  onPress,
  trailing = onPress && <Icon icon={ChevronRight} color="textSecondary" />,
  action,
}: ListRowProps) {
  const hasLargeText = useHasLargeText();
  const content = (
    <>
      {leading ?? (icon && !hasLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <Text variant="subheading" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineLimit}>
            {subtitle}
          </Text>
        )}
      </View>
      {!action && trailing}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable label={null} onPress={() => onPress()} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action && <View style={styles.action}>{action}</View>}
    </View>
  );
}

const ROW_PADDING = 14;

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: ROW_PADDING,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 1, overflow: 'hidden' },
  action: { paddingRight: ROW_PADDING },
});
