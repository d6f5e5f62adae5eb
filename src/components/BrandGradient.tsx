import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { brand } from '@/theme';

/** Fills its parent. Place it first, with the parent's corner radius. */
export function BrandGradient({ borderRadius = 0 }: { borderRadius?: number }) {
  return (
    <LinearGradient
      colors={brand.gradient}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[StyleSheet.absoluteFill, { borderRadius }]}
    />
  );
}
