import { createContext, use } from 'react';
import { useStore, type StoreApi } from 'zustand';

import type { Player } from '../player.store';

export const PlayerStoreContext = createContext<StoreApi<Player> | null>(null);

/** The position changes twice a second, so select it only in the component that draws it. */
export function usePlayer<Selection>(selector: (player: Player) => Selection): Selection {
  const store = use(PlayerStoreContext);
  if (!store) throw new Error('usePlayer requires an PlaybackProvider ancestor');
  return useStore(store, selector);
}
