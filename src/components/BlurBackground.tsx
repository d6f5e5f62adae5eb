import { BlurView } from 'expo-blur';
import { Platform, StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme';

const FILLS = {
  header: { opaque: 'background', tint: 'headerTint' },
  bar: { opaque: 'surface', tint: 'barTint' },
} as const;

/** Fills its parent. Android gets an opaque fill, because its blur redraws the content behind it. */
export function BlurBackground({ variant }: { variant: keyof typeof FILLS }) {
  const { colors, scheme } = useTheme();
  const { opaque, tint } = FILLS[variant];
  if (Platform.OS === 'android') {
    return <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[opaque] }]} />;
  }
  return (
    <BlurView intensity={60} tint={scheme} style={StyleSheet.absoluteFill}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors[tint] }]} />
    </BlurView>
  );
}
