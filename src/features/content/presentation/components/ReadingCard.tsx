import type { ContentItem } from '@emmaus/contracts/curated/collections';
import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { spacing } from '@/theme';

import { FavoriteButton } from './FavoriteButton';
import { formatReadingBody } from '../../domain/contentItems';

export const ReadingCard = memo(function ReadingCard({ item }: { item: ContentItem }) {
  const excerpt = formatReadingBody(item).replace(/\s+/g, ' ');
  return (
    <Card isFlush>
      <Touchable
        label={null}
        onPress={() => router.push(`/readings/${item.id}`)}
        style={styles.content}
      >
        <Text variant="subheading" style={styles.title}>
          {item.title}
        </Text>
        <Text variant="excerpt" numberOfLines={item.section === 'hope' ? 5 : 3}>
          {excerpt}
        </Text>
        <Text variant="caption" color="textSecondary">
          {item.source}
        </Text>
      </Touchable>
      <View style={styles.favorite}>
        <FavoriteButton item={item} />
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  content: { gap: spacing.sm, padding: spacing.lg },
  title: { marginRight: spacing.xxxl },
  favorite: { position: 'absolute', top: spacing.xs, right: spacing.xs },
});
