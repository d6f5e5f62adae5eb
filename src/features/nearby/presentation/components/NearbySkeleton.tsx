import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonCards } from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

import { NEARBY_MAP_HEIGHT } from './NearbyMap';

export function NearbySkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={NEARBY_MAP_HEIGHT} borderRadius={radii.card} />
      <SkeletonCards cardCount={3} />
    </View>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: spacing.md },
});
