import { router } from 'expo-router';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useNow } from '@/core/presentation/hooks/useNow';
import { radii, spacing } from '@/theme';

import { FavoriteButton } from './FavoriteButton';
import { HeroCard } from './HeroCard';
import { ShareSheet } from './ShareSheet';
import { formatReadingBody, selectDailyItem } from '../../domain/contentItems';
import { useSectionItems } from '../hooks/useSectionItems';

export function DailyWordCard() {
  const items = useSectionItems('hope');
  const now = useNow();
  const [isSharing, setIsSharing] = useState(false);
  if (!items) return <Skeleton height={216} borderRadius={radii.hero} />;

  const item = selectDailyItem(items, now);
  if (!item) return null;
  return (
    <HeroCard>
      <Touchable
        label={null}
        onPress={() => router.push(`/readings/${item.id}`)}
        style={styles.quotation}
      >
        <Text variant="overline" color="onBrand">
          Today’s word of hope
        </Text>
        <Text variant="quotation" color="onBrand" numberOfLines={6}>
          {formatReadingBody(item)}
        </Text>
      </Touchable>
      <View style={styles.footer}>
        <Text variant="caption" color="onBrand" style={styles.source}>
          {item.source}
        </Text>
        <FavoriteButton item={item} color="onBrand" />
        <IconButton
          icon={Share2}
          label="Share"
          variant="plain"
          color="onBrand"
          onPress={() => setIsSharing(true)}
        />
      </View>
      <ShareSheet item={item} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  quotation: { gap: spacing.md },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
    marginTop: -spacing.xs,
  },
  source: { flex: 1 },
});
