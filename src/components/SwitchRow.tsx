import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { brand, createThemedStyles, radii } from '@/theme';

import { playLightHaptic } from './haptics';
import { ListRow, type ListRowProps } from './ListRow';
import { Touchable } from './Touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'tone'> {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 160 }) }],
  }));
  return (
    <Touchable
      label={null}
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => {
        playLightHaptic();
        onChange(!value);
      }}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.trackOn, isDisabled && styles.disabled]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { width: 51, padding: 2, backgroundColor: colors.borderStrong, borderRadius: radii.pill },
  trackOn: { backgroundColor: brand.rose },
  thumb: { width: 27, height: 27, backgroundColor: brand.white, borderRadius: radii.pill },
  disabled: { opacity: 0.45 },
}));
