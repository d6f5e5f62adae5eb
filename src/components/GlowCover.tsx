import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '@/theme';

import { useBottomMargin } from './screen/screenLayout';

/** A screen outside the navigator. It fills its parent, and keeps `children` inside the safe area. */
export function GlowCover({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const padding = { paddingTop: useSafeAreaInsets().top, paddingBottom: useBottomMargin() };
  return (
    <View style={[styles.cover, padding]}>
      <LinearGradient colors={[colors.glow, colors.background]} style={styles.glow} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cover: { ...StyleSheet.absoluteFill, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 400 },
}));
