import { StyleSheet, View } from 'react-native';

import { createThemedStyles, radii, spacing, useTheme } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { RoseWindow } from './RoseWindow';
import { Text } from './Text';

const MARK_SIZE = 176;

export interface EmptyStateProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: Omit<ButtonProps, 'style'>;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.mark}>
        <View style={StyleSheet.absoluteFill}>
          <RoseWindow size={MARK_SIZE} tint={colors.secondary} opacity={0.14} />
        </View>
        <View style={styles.iconDisc}>
          <Icon icon={icon} color="secondary" size={28} />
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
    paddingVertical: spacing.xxxl,
  },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.md,
  },
  iconDisc: { padding: 18, backgroundColor: colors.surface, borderRadius: radii.pill },
  text: { alignSelf: 'stretch' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: spacing.lg },
}));
