import { StyleSheet, View } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { RoseWindow } from '@/components/RoseWindow';
import { brand, createThemedStyles, radii } from '@/theme';

import type { WelcomeSlide } from '../welcomeSlides';

const CORNERS = [
  { tone: 'warning', position: { top: '4%', left: '7%' } },
  { tone: 'secondary', position: { top: '10%', right: '1%' } },
  { tone: 'primary', position: { bottom: '4%', right: '7%' } },
  { tone: 'success', position: { bottom: '10%', left: '1%' } },
] as const;

export function SlideArtwork({ slide, size }: { slide: WelcomeSlide; size: number }) {
  const styles = useStyles();
  const centerSize = Math.round(size * 0.58);
  return (
    <View style={[styles.centered, { width: size, height: size }]}>
      <View style={styles.ring} />
      <View style={[styles.center, styles.centered]}>
        {slide.centerIcon ? (
          <>
            <BrandGradient borderRadius={centerSize / 2} />
            <RoseWindow size={centerSize} tint={brand.white} opacity={0.1} />
            <View style={styles.centerIcon}>
              <Icon icon={slide.centerIcon} color="onBrand" size={centerSize * 0.42} />
            </View>
          </>
        ) : (
          <RoseWindow size={centerSize} />
        )}
      </View>
      {CORNERS.map(({ tone, position }, index) => {
        const icon = slide.cornerIcons[index];
        return (
          <View key={tone} style={[styles.corner, position]}>
            {icon && <IconTile icon={icon} tone={tone} size={Math.round(size * 0.19)} />}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  centered: { alignItems: 'center', justifyContent: 'center' },
  ring: {
    ...StyleSheet.absoluteFill,
    borderColor: colors.secondary,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    opacity: 0.18,
  },
  center: { borderRadius: radii.pill, boxShadow: shadows.brand },
  centerIcon: { position: 'absolute' },
  corner: { position: 'absolute', borderRadius: radii.control, boxShadow: shadows.floating },
}));
