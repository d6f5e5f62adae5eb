import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { RoseWindow } from './RoseWindow';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

const SHORT_WINDOW_HEIGHT = 700;

// The compact sizes keep the action above the tab bar.
const SIZES = {
  regular: { mark: 176, icon: 28, iconPadding: 18, verticalPadding: spacing.xxxl },
  compact: { mark: 104, icon: 20, iconPadding: 10, verticalPadding: spacing.sm },
};

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: Omit<ButtonProps, 'style'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const sizes = useHasLargeText() || isShortWindow ? SIZES.compact : SIZES.regular;
  return (
    <View style={[styles.container, { paddingVertical: sizes.verticalPadding }]}>
      <View style={[styles.mark, { width: sizes.mark, height: sizes.mark }]}>
        <View style={StyleSheet.absoluteFill}>
          <RoseWindow size={sizes.mark} tint={colors.secondary} opacity={0.14} />
        </View>
        <View style={[styles.iconDisc, { padding: sizes.iconPadding }]}>
          <Icon icon={icon} color="secondary" size={sizes.icon} />
        </View>
      </View>
      <Text role="heading" variant="heading" align="center" style={styles.text}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.text}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: {
    width: '100%',
    maxWidth: 340,
    alignSelf: 'center',
    alignItems: 'center',
    gap: spacing.sm,
  },
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  iconDisc: { backgroundColor: colors.surface, borderRadius: radii.pill },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.lg },
}));
