import { create } from 'zustand';

interface SessionState {
  /** `undefined` while the stored sign-in is being restored, and `null` for a visitor. */
  userId: string | null | undefined;
  /** Increases whenever personal data is erased, so that a late write from before can be dropped. */
  erasureCount: number;
}

export const useSessionStore = create<SessionState>(() => ({ userId: undefined, erasureCount: 0 }));
