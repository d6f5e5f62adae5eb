import type { ContentItem } from '@emmaus/contracts/curated/collections';
import Heart from 'lucide-react-native/icons/heart';
import Sprout from 'lucide-react-native/icons/sprout';

import { EmptyState } from '@/components/EmptyState';
import { SkeletonCards } from '@/components/Skeleton';
import { NoEntries } from '@/core/presentation/components/NoEntries';
import { NoMatches } from '@/core/presentation/components/NoMatches';

import { useCuratedRefresh } from '../hooks/useCuratedSync';
import { useFavorites } from '../hooks/useFavorites';

interface ContentListFallbackProps {
  /** The section's items before any filter. */
  items: ContentItem[] | undefined;
  query: string;
  isFavoritesOnly: boolean;
  onClearFilters: () => void;
}

/** Says why a list of content items shows no row. */
export function ContentListFallback({
  items,
  query,
  isFavoritesOnly,
  onClearFilters,
}: ContentListFallbackProps) {
  const refreshItems = useCuratedRefresh('contentItems');
  const { favoriteIds } = useFavorites();
  if (!items) return <SkeletonCards lineCount={2} />;
  if (items.length === 0) {
    return (
      <NoEntries icon={Sprout} message="Our editors are gathering them." onRefresh={refreshItems} />
    );
  }
  if (isFavoritesOnly && !items.some((item) => favoriteIds.has(item.id))) {
    return (
      <EmptyState
        icon={Heart}
        title="No favorites yet"
        message="Tap the heart on anything you want to keep close. Favorites stay on this phone."
        action={{ label: 'Show all', variant: 'secondary', onPress: onClearFilters }}
      />
    );
  }
  return <NoMatches query={query} onClear={onClearFilters} />;
}
