import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { BottomAccessoryContext } from '@/components/screen/BottomAccessoryContext';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';

import { PLAYER_BAR_HEIGHT, MiniPlayer } from './components/MiniPlayer';
import { PlayerStoreContext } from './hooks/usePlayer';
import { createPlayerStore } from './player.store';

// A constant, so that screens re-render only when the player opens or closes.
const MINI_PLAYER_ACCESSORY = { element: <MiniPlayer />, height: PLAYER_BAR_HEIGHT };

export function PlaybackProvider({ children }: { children: ReactNode }) {
  const { audio } = useServices();
  const [store] = useState(() => createPlayerStore(audio));
  const isOpen = useStore(store, (player) => player.item !== null);

  // What a member was listening to is personal data too.
  const erasureCount = useSessionStore((session) => session.erasureCount);
  useEffect(() => {
    return () => store.getState().closePlayer();
  }, [store, erasureCount]);

  return (
    <PlayerStoreContext value={store}>
      <BottomAccessoryContext value={isOpen ? MINI_PLAYER_ACCESSORY : null}>
        {children}
      </BottomAccessoryContext>
    </PlayerStoreContext>
  );
}
