import type { ContentItem } from '@emmaus/contracts/curated/collections';
import Info from 'lucide-react-native/icons/info';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { LinkDestination } from '@/components/LinkDestination';
import { Note } from '@/components/Note';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useHasLargeText } from '@/components/useHasLargeText';
import { openWebLink } from '@/core/presentation/openWebLink';
import { isAudioItem } from '@/features/audio/domain/playback';
import { PlayBadge } from '@/features/audio/presentation/components/PlayBadge';
import { usePlayer } from '@/features/audio/presentation/hooks/usePlayer';
import { FavoriteButton } from '@/features/content/presentation/components/FavoriteButton';
import { spacing } from '@/theme';

import { LINK_TYPE_APPEARANCES } from '../resourceAppearance';

/** A press plays the item if it has audio, and otherwise opens its link. */
export const ResourceCard = memo(function ResourceCard({ item }: { item: ContentItem }) {
  const hasLargeText = useHasLargeText();
  const togglePlayback = usePlayer((player) => player.togglePlayback);
  const { label, icon, tone } = LINK_TYPE_APPEARANCES[item.linkType ?? 'website'];

  function openItem() {
    if (isAudioItem(item)) togglePlayback(item);
    else if (item.url) openWebLink(item.url);
  }

  return (
    <Card isFlush>
      <Touchable label={null} onPress={openItem} style={styles.content}>
        <View style={styles.header}>
          {!hasLargeText && <IconTile icon={icon} tone={tone} />}
          <View style={styles.titles}>
            <Text variant="subheading">{item.title}</Text>
            {item.source && (
              <Text variant="caption" color="textSecondary">
                {item.source}
              </Text>
            )}
          </View>
        </View>
        <Text variant="bodySmall">{item.body}</Text>
        {item.context && <Note icon={Info}>{item.context}</Note>}
        <View style={styles.footer}>
          <View style={styles.badges}>
            <Badge label={label} tone={tone} />
            {item.region && <Badge label={item.region} />}
          </View>
          {isAudioItem(item) ? (
            <PlayBadge itemId={item.id} />
          ) : (
            item.url && <LinkDestination url={item.url} />
          )}
        </View>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton item={item} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.md, padding: spacing.lg },
  header: { flexDirection: 'row', gap: spacing.md, marginRight: spacing.xxxl },
  titles: { flex: 1, justifyContent: 'center', gap: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  badges: { maxWidth: '100%', flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  favorite: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
