import Music from 'lucide-react-native/icons/music';
import Radio from 'lucide-react-native/icons/radio';
import { StyleSheet, View } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { RoseWindow } from '@/components/RoseWindow';
import { brand, createThemedStyles, radii } from '@/theme';

import type { AudioItem } from '../../domain/playback';

/** Drawn in code, because fetching a cover image would disclose the listener's IP address. */
export function Artwork({ item, size }: { item: AudioItem; size: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.artwork, styles.centered, { width: size, height: size }]}>
      <BrandGradient borderRadius={radii.hero} />
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <RoseWindow size={size * 0.86} tint={brand.white} opacity={0.22} />
      </View>
      <View style={[styles.disc, { padding: size * 0.08 }]}>
        <Icon icon={item.section === 'music' ? Music : Radio} color="onBrand" size={size * 0.14} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ shadows }) => ({
  artwork: { alignSelf: 'center', borderRadius: radii.hero, boxShadow: shadows.brand },
  centered: { alignItems: 'center', justifyContent: 'center' },
  disc: { backgroundColor: brand.markGround, borderRadius: radii.pill },
}));
