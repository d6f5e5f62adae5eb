import { useMemo } from 'react';

import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';

import { storedFavorites } from '../../data/favorites.storage';

export function useFavorites() {
  const { clock } = useServices();
  const { value: favorites, updateValue } = useStoredValue(storedFavorites);
  const favoriteIds = useMemo(() => new Set(favorites.map(({ refId }) => refId)), [favorites]);

  function toggleFavorite(itemId: string): void {
    void updateValue((current) =>
      current.some(({ refId }) => refId === itemId)
        ? current.filter(({ refId }) => refId !== itemId)
        : [...current, { refId: itemId, createdAt: clock.getTime() }],
    );
  }

  return { favoriteIds, toggleFavorite };
}
