import { useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { playLightHaptic } from '@/components/haptics';
import { Text } from '@/components/Text';
import { createThemedStyles, radii, spacing } from '@/theme';

import { Keypad } from './Keypad';
import { PIN_LENGTH } from '../../domain/pin';

interface PinEntryProps {
  title: string;
  hint: string;
  /** Replaces the hint. */
  error?: string;
  isDisabled?: boolean;
  /** The digits are cleared once it resolves. It must not reject. */
  onComplete: (pin: string) => Promise<void>;
}

export function PinEntry({ title, hint, error, isDisabled = false, onComplete }: PinEntryProps) {
  const styles = useStyles();
  const [digits, setDigits] = useState('');
  const message = error ?? hint;

  // iOS has no live regions, and a screen reader's focus stays on the keypad.
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
  }, [title, message]);

  async function appendDigit(digit: string): Promise<void> {
    if (digits.length === PIN_LENGTH) return;
    playLightHaptic();
    const pin = digits + digit;
    setDigits(pin);
    if (pin.length < PIN_LENGTH) return;
    await onComplete(pin);
    setDigits('');
  }

  return (
    <View style={styles.entry}>
      <View style={styles.titles}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text variant="bodySmall" color={error ? 'error' : 'textSecondary'} align="center">
          {message}
        </Text>
      </View>
      <View
        accessible
        role="img"
        aria-label={`${digits.length} of ${PIN_LENGTH} digits entered`}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filledDot]} />
        ))}
      </View>
      <Keypad
        isDisabled={isDisabled}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  entry: { gap: spacing.xl },
  titles: { gap: spacing.xs },
  dots: { flexDirection: 'row', alignSelf: 'center', gap: spacing.lg, marginBottom: spacing.md },
  dot: {
    width: 14,
    height: 14,
    borderColor: colors.textSecondary,
    borderRadius: radii.pill,
    borderWidth: 1.5,
  },
  filledDot: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
