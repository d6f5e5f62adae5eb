import { View } from 'react-native';

import { createThemedStyles, layout, radii, spacing } from '@/theme';

import { playLightHaptic } from './haptics';
import type { ChoiceProps } from './option.types';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TRACK_PADDING = 3;

export function SegmentedPicker<Value>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value> & { label: string }) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => {
              playLightHaptic();
              onChange(option.value);
            }}
            style={styles.target}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text variant="label" color={isSelected ? 'text' : 'textSecondary'} align="center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  track: {
    flexDirection: 'row',
    backgroundColor: colors.surfaceMuted,
    borderRadius: radii.control,
  },
  target: { flex: 1, minHeight: layout.touchTarget, padding: TRACK_PADDING },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.control - TRACK_PADDING,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: shadows.card },
}));
