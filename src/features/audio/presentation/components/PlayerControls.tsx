import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { View } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';
import { playLightHaptic } from '@/components/haptics';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, createThemedStyles, radii, spacing } from '@/theme';

import { SKIP_SECONDS, type AudioItem } from '../../domain/playback';
import { usePlayer } from '../hooks/usePlayer';
import { PLAYBACK_ACTIONS } from '../playbackActions';

const PLAY_BUTTON_SIZE = 80;

function SkipButton({ isForward }: { isForward: boolean }) {
  const styles = useStyles();
  const canSeek = usePlayer((player) => player.durationSeconds > 0);
  const seekBy = usePlayer((player) => player.seekBy);
  return (
    <Touchable
      label={`${isForward ? 'Forward' : 'Rewind'} ${SKIP_SECONDS} seconds`}
      disabled={!canSeek}
      onPress={() => seekBy(isForward ? SKIP_SECONDS : -SKIP_SECONDS)}
      style={[styles.skipButton, !canSeek && styles.disabled]}
    >
      <Icon icon={isForward ? RotateCw : RotateCcw} size={28} />
      <Text variant="tag" color="textSecondary" maxFontSizeMultiplier={BAR_MAX_FONT_SCALE}>
        {SKIP_SECONDS}
      </Text>
    </Touchable>
  );
}

export function PlayerControls({ item }: { item: AudioItem }) {
  const styles = useStyles();
  const { label, icon, isFilled } = usePlayer((player) => PLAYBACK_ACTIONS[player.state]);
  const isLive = usePlayer((player) => player.isLive);
  const togglePlayback = usePlayer((player) => player.togglePlayback);
  return (
    <View style={styles.controls}>
      {!isLive && <SkipButton isForward={false} />}
      <Touchable
        label={label}
        onPress={() => {
          playLightHaptic();
          togglePlayback(item);
        }}
        style={styles.playButton}
      >
        <BrandGradient borderRadius={PLAY_BUTTON_SIZE / 2} />
        <Icon icon={icon} color="onBrand" size={32} isFilled={isFilled} />
      </Touchable>
      {!isLive && <SkipButton isForward />}
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    marginTop: spacing.sm,
  },
  playButton: {
    width: PLAY_BUTTON_SIZE,
    height: PLAY_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    boxShadow: shadows.brand,
  },
  skipButton: { width: 56, height: 56, alignItems: 'center', justifyContent: 'center' },
  disabled: { opacity: 0.4 },
}));
