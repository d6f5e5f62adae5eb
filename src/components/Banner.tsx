import { StyleSheet, View } from 'react-native';

import { radii, spacing, tones, useTheme, type Tone } from '@/theme';

import { Button, type ButtonProps } from './Button';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface BannerProps {
  icon: IconComponent;
  tone: Tone;
  title?: string;
  message?: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'isBusy'>;
}

export function Banner({ icon, tone, title, message, action }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View aria-live="polite" style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={title ? 22 : 20} />
      <View style={styles.content}>
        {title && <Text variant="subheading">{title}</Text>}
        {message && <Text variant="bodySmall">{message}</Text>}
        {action && <Button {...action} variant="solid" isCompact style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', maxWidth: '100%', marginTop: spacing.sm },
});
