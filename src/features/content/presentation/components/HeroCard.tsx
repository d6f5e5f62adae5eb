import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';
import { RoseWindow } from '@/components/RoseWindow';
import { brand, createThemedStyles, radii, spacing } from '@/theme';

/** The gradient card with the rose-window watermark. */
export function HeroCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.shadow}>
      <View style={styles.card}>
        <BrandGradient />
        <View style={styles.watermark}>
          <RoseWindow size={236} tint={brand.white} opacity={0.1} />
        </View>
        {children}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  shadow: { borderRadius: radii.hero, boxShadow: shadows.brand },
  card: {
    gap: spacing.md,
    padding: spacing.xl,
    backgroundColor: brand.violet,
    borderRadius: radii.hero,
    overflow: 'hidden',
  },
  watermark: { position: 'absolute', top: -58, right: -68 },
}));
