import { router } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Headphones from 'lucide-react-native/icons/headphones';
import Radio from 'lucide-react-native/icons/radio';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { Note } from '@/components/Note';
import { BottomAccessoryContext } from '@/components/screen/BottomAccessoryContext';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { Text } from '@/components/Text';
import { openWebLink } from '@/core/presentation/openWebLink';
import { FavoriteButton } from '@/features/content/presentation/components/FavoriteButton';
import { spacing } from '@/theme';

import type { AudioItem } from '../../domain/playback';
import { Artwork } from '../components/Artwork';
import { PlayerControls } from '../components/PlayerControls';
import { SeekBar } from '../components/SeekBar';
import { usePlayer } from '../hooks/usePlayer';

/** Of the window's height. It leaves the controls in view on a small phone. */
const ARTWORK_FRACTION = 0.28;

export function PlayerScreen() {
  const item = usePlayer((player) => player.item);
  return (
    <BottomAccessoryContext value={null}>
      <Screen
        title="Now playing"
        actions={item && <FavoriteButton item={item} variant="outlined" />}
      >
        <ScreenScrollView>
          {item ? (
            <NowPlaying item={item} />
          ) : (
            <EmptyState
              icon={Headphones}
              title="Nothing is playing"
              message="Choose a station or a song, and it keeps playing while you read."
              action={{ label: 'Open Listen', onPress: () => router.replace('/library/listen') }}
            />
          )}
        </ScreenScrollView>
      </Screen>
    </BottomAccessoryContext>
  );
}

function StatusBadge() {
  const state = usePlayer((player) => player.state);
  const isLive = usePlayer((player) => player.isLive);
  if (state === 'failed') return <Badge label="This didn’t play" tone="error" icon={CircleAlert} />;
  if (state === 'buffering') return <Badge label="Buffering…" />;
  if (state === 'paused') return <Badge label="Paused" />;
  if (isLive) return <Badge label="Live" tone="primary" icon={Radio} />;
  return <Badge label="Playing" tone="secondary" />;
}

function NowPlaying({ item }: { item: AudioItem }) {
  const { height: windowHeight } = useWindowDimensions();
  const isLive = usePlayer((player) => player.isLive);
  const { url } = item;
  return (
    <>
      <View style={styles.player}>
        <Artwork item={item} size={Math.round(windowHeight * ARTWORK_FRACTION)} />
        <View aria-live="polite" style={styles.status}>
          <StatusBadge />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" align="center">
            {item.title}
          </Text>
          {item.source && (
            <Text variant="caption" color="textSecondary" align="center">
              {item.source}
            </Text>
          )}
        </View>
        {!isLive && <SeekBar />}
        <PlayerControls item={item} />
      </View>
      <Card>
        <Text variant="bodySmall">{item.body}</Text>
        {item.context && (
          <Text variant="bodySmall" color="textSecondary">
            {item.context}
          </Text>
        )}
        {url && (
          <Button
            label="Open the source"
            icon={ExternalLink}
            variant="secondary"
            isCompact
            onPress={() => openWebLink(url)}
          />
        )}
      </Card>
      <Note icon={ShieldCheck} iconColor="success">
        Your lock screen shows the controls, never the title.
      </Note>
    </>
  );
}

const styles = StyleSheet.create({
  player: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.lg },
  status: { flexDirection: 'row', justifyContent: 'center', marginTop: spacing.lg },
  titles: { gap: spacing.xs, marginBottom: spacing.xs },
});
