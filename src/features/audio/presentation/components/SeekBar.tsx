import Slider from '@react-native-community/slider';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { layout, spacing, useTheme } from '@/theme';

import { formatPlaybackTime, SKIP_SECONDS } from '../../domain/playback';
import { usePlayer } from '../hooks/usePlayer';

const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

export function SeekBar() {
  const { colors } = useTheme();
  const positionSeconds = usePlayer((player) => Math.floor(player.positionSeconds));
  const durationSeconds = usePlayer((player) => player.durationSeconds);
  const seekTo = usePlayer((player) => player.seekTo);
  const seekBy = usePlayer((player) => player.seekBy);
  // The slider's value stays at `fromSeconds` during a drag, or progress would pull the thumb back.
  const [drag, setDrag] = useState<{ fromSeconds: number; toSeconds: number } | null>(null);

  const elapsedTime = formatPlaybackTime(drag?.toSeconds ?? positionSeconds);
  const totalTime = formatPlaybackTime(durationSeconds);
  return (
    // The native slider does not call onSlidingComplete for every screen reader's adjustment.
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuemin={0}
      aria-valuemax={Math.ceil(durationSeconds)}
      aria-valuenow={positionSeconds}
      aria-valuetext={`${elapsedTime} of ${totalTime}`}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        seekBy(nativeEvent.actionName === 'increment' ? SKIP_SECONDS : -SKIP_SECONDS)
      }
    >
      <View aria-hidden>
        <Slider
          testID="seek-slider"
          value={drag?.fromSeconds ?? positionSeconds}
          maximumValue={Math.max(durationSeconds, 1)}
          disabled={durationSeconds === 0}
          tapToSeek
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.primary}
          onSlidingStart={(toSeconds) => setDrag({ fromSeconds: positionSeconds, toSeconds })}
          onValueChange={(toSeconds) => setDrag((current) => current && { ...current, toSeconds })}
          onSlidingComplete={(toSeconds) => {
            seekTo(toSeconds);
            setDrag(null);
          }}
          style={styles.slider}
        />
      </View>
      <View style={styles.times}>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {elapsedTime}
        </Text>
        <Text variant="caption" color="textSecondary" style={styles.time}>
          {totalTime}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: layout.touchTarget },
  times: { flexDirection: 'row', justifyContent: 'space-between', marginTop: -spacing.xs },
  time: { fontVariant: ['tabular-nums'] },
});
