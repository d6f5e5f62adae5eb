import { StyleSheet, View } from 'react-native';

import { BrandGradient } from '@/components/BrandGradient';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import { brand, radii, spacing } from '@/theme';

import { usePlayer } from '../hooks/usePlayer';
import { PLAYBACK_ACTIONS } from '../playbackActions';

/** Says what a press on the card of an audio item does. It is not a button of its own. */
export function PlayBadge({ itemId }: { itemId: string }) {
  const state = usePlayer((player) => (player.item?.id === itemId ? player.state : 'paused'));
  const { label, icon, isFilled } = PLAYBACK_ACTIONS[state];
  return (
    <View style={styles.badge}>
      <BrandGradient />
      <Icon icon={icon} color="onBrand" size={14} isFilled={isFilled} />
      <Text variant="label" color="onBrand">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: brand.violet,
    borderRadius: radii.pill,
    overflow: 'hidden',
  },
});
