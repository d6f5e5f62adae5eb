import { createContext, type ReactNode } from 'react';

/** A bar, such as a player, that every `Screen` floats above its tab bar or footer. */
export const BottomAccessoryContext = createContext<{ element: ReactNode; height: number } | null>(
  null,
);
