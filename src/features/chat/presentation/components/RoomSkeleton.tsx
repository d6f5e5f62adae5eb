import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { radii, spacing } from '@/theme';

const BUBBLES = [
  { width: '68%', height: 68, isOwn: false },
  { width: '48%', height: 44, isOwn: false },
  { width: '64%', height: 68, isOwn: true },
  { width: '72%', height: 90, isOwn: false },
  { width: '40%', height: 44, isOwn: true },
] as const;

export function RoomSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.bubbles}>
      {BUBBLES.map(({ width, height, isOwn }) => (
        <View key={width} style={[styles.line, isOwn && styles.ownLine]}>
          {!isOwn && <Skeleton width={32} height={32} borderRadius={radii.pill} />}
          <Skeleton width={width} height={height} borderRadius={radii.card} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bubbles: { gap: spacing.xl, paddingTop: spacing.xl },
  line: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  ownLine: { justifyContent: 'flex-end' },
});
