import Delete from 'lucide-react-native/icons/delete';
import { useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, createThemedStyles, fonts, radii, spacing } from '@/theme';

const DIGIT_ROWS = ['123', '456', '789'];
const SHORT_WINDOW_HEIGHT = 740;

interface KeypadProps {
  isDisabled: boolean;
  onDigit: (digit: string) => void;
  onDelete: () => void;
}

/** Drawn by the app, so that no third-party keyboard sees or learns the PIN. */
export function Keypad({ isDisabled, onDigit, onDelete }: KeypadProps) {
  const styles = useStyles();
  const diameter = useWindowDimensions().height < SHORT_WINDOW_HEIGHT ? 60 : 76;
  const keySize = { width: diameter, height: diameter };

  function renderDigit(digit: string) {
    return (
      <Touchable
        key={digit}
        label={digit}
        disabled={isDisabled}
        onPress={() => onDigit(digit)}
        style={[styles.key, styles.digitKey, keySize]}
      >
        <Text variant="title" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE} style={styles.digit}>
          {digit}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.keypad, isDisabled && styles.disabled]}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        {renderDigit('0')}
        <Touchable
          label="Delete the last digit"
          disabled={isDisabled}
          onPress={() => onDelete()}
          style={[styles.key, keySize]}
        >
          <Icon icon={Delete} color="textSecondary" size={28} />
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  keypad: { alignSelf: 'center', gap: spacing.md },
  row: { flexDirection: 'row', justifyContent: 'flex-end', gap: spacing.xxl },
  key: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  digitKey: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    boxShadow: shadows.card,
  },
  digit: { fontFamily: fonts.semibold },
  disabled: { opacity: 0.4 },
}));
