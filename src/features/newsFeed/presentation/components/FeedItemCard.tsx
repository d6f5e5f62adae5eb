import type { FeedItem } from '@emmaus/contracts/newsFeed';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, TouchableCard } from '@/components/Card';
import { LinkDestination } from '@/components/LinkDestination';
import { RoseWindow } from '@/components/RoseWindow';
import { Text } from '@/components/Text';
import { formatTimeAgo } from '@/core/domain/formatTime';
import { useNow } from '@/core/presentation/hooks/useNow';
import { openWebLink } from '@/core/presentation/openWebLink';
import { spacing } from '@/theme';

interface FeedItemCardProps {
  item: FeedItem;
  accountName: string;
}

export const FeedItemCard = memo(function FeedItemCard({ item, accountName }: FeedItemCardProps) {
  const now = useNow();
  const { title, text, postedAt, url } = item;
  const content = (
    <>
      <View style={styles.byline}>
        <RoseWindow size={40} />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={2}>
            {accountName}
          </Text>
          {postedAt !== null && (
            <Text variant="caption" color="textSecondary">
              {formatTimeAgo(postedAt, now)}
            </Text>
          )}
        </View>
      </View>
      <View style={styles.post}>
        {title && <Text variant="heading">{title}</Text>}
        {text !== '' && <Text>{text}</Text>}
        {!title && !text && <Text color="textSecondary">Open this post to see it.</Text>}
      </View>
    </>
  );
  if (!url) return <Card>{content}</Card>;
  return (
    <TouchableCard label={null} onPress={() => openWebLink(url)}>
      {content}
      <LinkDestination url={url} />
    </TouchableCard>
  );
});

const styles = StyleSheet.create({
  byline: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1 },
  post: { gap: spacing.xs },
});
