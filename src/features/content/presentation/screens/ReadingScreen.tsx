import type { ContentItem } from '@emmaus/contracts/curated/collections';
import { useLocalSearchParams } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Flame from 'lucide-react-native/icons/flame';
import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { Screen } from '@/components/screen/Screen';
import { ScreenScrollView } from '@/components/screen/ScreenScrollView';
import { SectionTitle } from '@/components/SectionTitle';
import { Text } from '@/components/Text';
import { MissingItemScreen } from '@/core/presentation/components/MissingItemScreen';
import { openWebLink } from '@/core/presentation/openWebLink';
import { spacing } from '@/theme';

import { formatReadingBody } from '../../domain/contentItems';
import { FavoriteButton } from '../components/FavoriteButton';
import { HeroCard } from '../components/HeroCard';
import { ShareSheet } from '../components/ShareSheet';
import { useCuratedRows } from '../hooks/useCuratedRows';

export function ReadingScreen() {
  const { itemId } = useLocalSearchParams<{ itemId: string }>();
  const items = useCuratedRows('contentItems');
  const item = items?.find(({ id }) => id === itemId);
  return item ? <Reading item={item} /> : <MissingItemScreen title="Reading" isLoading={!items} />;
}

function Reading({ item }: { item: ContentItem }) {
  const [isSharing, setIsSharing] = useState(false);
  const { url } = item;
  const isPrayer = item.section === 'prayer';
  return (
    <Screen
      title={isPrayer ? 'Prayer' : 'Word of Hope'}
      actions={
        <>
          <FavoriteButton item={item} variant="outlined" />
          <IconButton icon={Share2} label="Share" onPress={() => setIsSharing(true)} />
        </>
      }
    >
      <ScreenScrollView>
        {isPrayer ? (
          <Card style={styles.prayer}>
            <IconTile icon={Flame} tone="warning" />
            <Text role="heading" variant="heading">
              {item.title}
            </Text>
            <Text variant="scripture" selectable>
              {item.body}
            </Text>
          </Card>
        ) : (
          <HeroCard>
            <Text role="heading" variant="overline" color="onBrand">
              {item.title}
            </Text>
            <Text variant="quotation" color="onBrand" selectable>
              {formatReadingBody(item)}
            </Text>
          </HeroCard>
        )}
        <SectionTitle>Source</SectionTitle>
        <Card>
          <Text variant="subheading">{item.source}</Text>
          {item.context && <Text color="textSecondary">{item.context}</Text>}
          {url && (
            <Button
              label="Read the source"
              icon={ExternalLink}
              variant="secondary"
              isCompact
              onPress={() => openWebLink(url)}
            />
          )}
        </Card>
      </ScreenScrollView>
      <ShareSheet item={item} isOpen={isSharing} onClose={() => setIsSharing(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  prayer: { padding: spacing.xl },
});
