import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/Text';
import { createThemedStyles, radii } from '@/theme';
import { mapColors } from '@/theme/mapColors';

export const PIN_FRAME_SIZE = { width: 48, height: 48 };
export const PIN_RING_SIZE = { width: 36, height: 36 };
export const PIN_DISC_STYLE = {
  width: 32,
  height: 32,
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radii.pill,
} as const;

export function PinFrame({ hasHalo, children }: { hasHalo: boolean; children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.frame, hasHalo && styles.halo]}>
      <View style={styles.ring}>{children}</View>
    </View>
  );
}

export function ClusterCount({ pinCount }: { pinCount: number }) {
  const styles = useStyles();
  return (
    <View style={styles.cluster}>
      <Text variant={pinCount < 100 ? 'label' : 'tag'} color="primary" maxFontSizeMultiplier={1}>
        {pinCount < 1000 ? pinCount : `${Math.floor(pinCount / 1000)}k`}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  frame: { ...PIN_DISC_STYLE, ...PIN_FRAME_SIZE },
  halo: { backgroundColor: mapColors[scheme].halo },
  ring: {
    ...PIN_DISC_STYLE,
    ...PIN_RING_SIZE,
    backgroundColor: mapColors[scheme].pinRing,
    boxShadow: `0px 2px 5px ${mapColors[scheme].shadow}`,
  },
  cluster: { ...PIN_DISC_STYLE, backgroundColor: colors.primaryMuted },
}));
