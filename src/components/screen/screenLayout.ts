import { createContext, use } from 'react';
import {
  useWindowDimensions,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { layout, spacing } from '@/theme';

export interface ScreenLayout {
  /** Keeps content clear of the header, the bottom bars and the screen's edges. */
  contentPadding: { paddingTop: number; paddingBottom: number; paddingHorizontal: number };
  /** Collapses the header. */
  onScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
}

export const ScreenLayoutContext = createContext<ScreenLayout | null>(null);

export function useScreenLayout(): ScreenLayout {
  const screenLayout = use(ScreenLayoutContext);
  if (!screenLayout) throw new Error('useScreenLayout requires a Screen ancestor');
  return screenLayout;
}

/** The distance from the bottom edge to a floating bar. */
export function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, spacing.lg);
}

/** The side padding that centers content on a wide screen. */
export function useGutter(): number {
  return Math.max(layout.gutter, (useWindowDimensions().width - layout.maxContentWidth) / 2);
}
