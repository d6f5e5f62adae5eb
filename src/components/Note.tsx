import { StyleSheet, View } from 'react-native';

import { spacing, type ColorName } from '@/theme';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';

interface NoteProps {
  icon: IconComponent;
  iconColor?: ColorName;
  children: string;
}

/** A line of small print with an icon. */
export function Note({ icon, iconColor = 'textSecondary', children }: NoteProps) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} color={iconColor} size={18} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: spacing.sm },
  text: { flexShrink: 1 },
});
