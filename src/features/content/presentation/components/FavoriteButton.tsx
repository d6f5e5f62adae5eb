import type { ContentItem } from '@emmaus/contracts/curated/collections';
import Heart from 'lucide-react-native/icons/heart';

import { playLightHaptic } from '@/components/haptics';
import { IconButton, type IconButtonProps } from '@/components/IconButton';

import { useFavorites } from '../hooks/useFavorites';

interface FavoriteButtonProps extends Pick<IconButtonProps, 'variant' | 'color'> {
  item: ContentItem;
}

export function FavoriteButton({ item, variant = 'plain', color }: FavoriteButtonProps) {
  const { favoriteIds, toggleFavorite } = useFavorites();
  const isFavorite = favoriteIds.has(item.id);
  return (
    <IconButton
      icon={Heart}
      label={isFavorite ? `Remove ${item.title} from favorites` : `Add ${item.title} to favorites`}
      variant={variant}
      color={color ?? (isFavorite ? 'primary' : 'textSecondary')}
      isFilled={isFavorite}
      onPress={() => {
        playLightHaptic();
        toggleFavorite(item.id);
      }}
    />
  );
}
