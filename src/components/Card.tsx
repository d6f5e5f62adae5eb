import { View, type ViewProps } from 'react-native';

import { createThemedStyles, radii, spacing } from '@/theme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** Removes the padding, for children that bring their own, such as `ListRow`. */
  isFlush?: boolean;
}

export function Card({ isFlush = false, style, ...props }: CardProps) {
  const styles = useStyles();
  return <View {...props} style={[styles.card, !isFlush && styles.padded, style]} />;
}

/** A card that is one button. A screen reader cannot reach a button inside it. */
export function TouchableCard({ style, ...props }: TouchableProps) {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.card, styles.padded, style]} />;
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.card,
    overflow: 'hidden',
  },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
