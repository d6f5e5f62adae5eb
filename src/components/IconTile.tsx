import { StyleSheet, View } from 'react-native';

import { radii, tones, useTheme, type Tone } from '@/theme';

import { Icon, type IconComponent } from './Icon';

interface IconTileProps {
  icon: IconComponent;
  tone: Tone;
  size?: number;
}

export function IconTile({ icon, tone, size = 44 }: IconTileProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: colors[background] }]}>
      <Icon icon={icon} color={foreground} size={Math.round(size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
