import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScreenLayout } from './screenLayout';

/** The area of a `Screen` below its header, for content that does not scroll under it. */
export function ScreenBody({ children }: { children: ReactNode }) {
  const { paddingTop } = useScreenLayout().contentPadding;
  return <View style={[styles.body, { paddingTop }]}>{children}</View>;
}

const styles = StyleSheet.create({
  body: { flex: 1 },
});
