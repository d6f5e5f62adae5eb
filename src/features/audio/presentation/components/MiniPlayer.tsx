import { router } from 'expo-router';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import X from 'lucide-react-native/icons/x';
import { ActivityIndicator, View } from 'react-native';

import { BlurBackground } from '@/components/BlurBackground';
import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { BAR_MAX_FONT_SCALE, brand, createThemedStyles, radii, spacing } from '@/theme';

import { usePlayer } from '../hooks/usePlayer';
import { PLAYBACK_ACTIONS } from '../playbackActions';
import type { Player } from '../player.store';

export const PLAYER_BAR_HEIGHT = 64;

function selectSubtitle({ item, state, isLive }: Player): string {
  if (state === 'failed') return 'This didn’t play';
  if (state === 'buffering') return 'Buffering…';
  return [isLive && 'Live', item?.source].filter(Boolean).join(' · ');
}

function ProgressLine() {
  const styles = useStyles();
  const fraction = usePlayer(({ positionSeconds, durationSeconds }) =>
    durationSeconds > 0 ? positionSeconds / durationSeconds : 0,
  );
  return <View style={[styles.progress, { width: `${fraction * 100}%` }]} />;
}

export function MiniPlayer() {
  const styles = useStyles();
  const item = usePlayer((player) => player.item);
  const state = usePlayer((player) => player.state);
  const subtitle = usePlayer(selectSubtitle);
  const togglePlayback = usePlayer((player) => player.togglePlayback);
  const closePlayer = usePlayer((player) => player.closePlayer);
  if (!item) return null;

  const lineProps = { numberOfLines: 1, maxFontSizeMultiplier: BAR_MAX_FONT_SCALE };
  return (
    <View style={styles.bar}>
      <BlurBackground variant="bar" />
      <Touchable
        label={`Open the player: ${item.title}. ${subtitle}`}
        onPress={() => router.navigate('/player')}
        style={styles.summary}
      >
        <View style={styles.thumbnail}>
          <BrandGradient borderRadius={radii.control} />
          {state === 'buffering' ? (
            <ActivityIndicator aria-hidden color={brand.white} />
          ) : (
            <Icon icon={AudioLines} color="onBrand" />
          )}
        </View>
        <View style={styles.titles}>
          <Text {...lineProps} variant="label">
            {item.title}
          </Text>
          <Text
            {...lineProps}
            variant="caption"
            color={state === 'failed' ? 'error' : 'textSecondary'}
          >
            {subtitle}
          </Text>
        </View>
      </Touchable>
      <IconButton
        {...PLAYBACK_ACTIONS[state]}
        variant="plain"
        onPress={() => togglePlayback(item)}
      />
      <IconButton
        icon={X}
        label="Close the player"
        variant="plain"
        color="textSecondary"
        onPress={closePlayer}
      />
      <ProgressLine />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    height: PLAYER_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.sm,
    paddingRight: spacing.xs,
    borderColor: colors.borderStrong,
    borderRadius: radii.card,
    borderWidth: 1,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  summary: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  thumbnail: { width: 46, height: 46, alignItems: 'center', justifyContent: 'center' },
  titles: { flex: 1 },
  progress: {
    position: 'absolute',
    left: 0,
    bottom: 0,
    height: 2,
    backgroundColor: colors.primary,
  },
}));
