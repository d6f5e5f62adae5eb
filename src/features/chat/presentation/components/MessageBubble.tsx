import { View } from 'react-native';

import { playLightHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { brand, createThemedStyles, radii, type ColorName } from '@/theme';

const TEXT_COLORS = {
  incoming: 'text',
  outgoing: 'onBrand',
  failed: 'text',
} satisfies Record<string, ColorName>;

// Hundreds of blank lines in one message would push the whole conversation off the screen.
const BLANK_LINES = /\n\s*\n/g;

interface MessageBubbleProps {
  text: string;
  variant: keyof typeof TEXT_COLORS;
  isFirstInGroup: boolean;
  /** Says whose message it is, which the layout alone shows. */
  label: string;
  onPress: () => void;
  onLongPress: () => void;
}

export function MessageBubble({
  text,
  variant,
  isFirstInGroup,
  label,
  onPress,
  onLongPress,
}: MessageBubbleProps) {
  const styles = useStyles();
  const groupedStyle = variant === 'incoming' ? styles.groupedAtStart : styles.groupedAtEnd;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      onLongPress={() => {
        playLightHaptic();
        onLongPress();
      }}
      style={[styles.bubble, styles[variant], !isFirstInGroup && groupedStyle]}
    >
      <Text color={TEXT_COLORS[variant]}>{text.replace(BLANK_LINES, '\n\n')}</Text>
    </Touchable>
  );
}

export function ErasedMessageBubble() {
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.erased]}>
      <Text color="textSecondary">Message erased</Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderColor: 'transparent',
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  incoming: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderBottomStartRadius: radii.small,
  },
  erased: { backgroundColor: colors.surfaceMuted, borderBottomStartRadius: radii.small },
  outgoing: { backgroundColor: brand.violet, borderBottomEndRadius: radii.small },
  failed: { backgroundColor: colors.errorMuted, borderBottomEndRadius: radii.small },
  groupedAtStart: { borderTopStartRadius: radii.small },
  groupedAtEnd: { borderTopEndRadius: radii.small },
}));
