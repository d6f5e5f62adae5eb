import { useEffect } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing, useTheme } from '@/theme';

import { Card } from './Card';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height = 14,
  borderRadius = radii.small,
}: SkeletonProps) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor: colors.border }, pulseStyle]}
    />
  );
}

interface SkeletonCardsProps {
  cardCount?: number;
  /** Lines of body text under each card's avatar and title. */
  lineCount?: number;
}

/** The loading state of a list of cards. */
export function SkeletonCards({ cardCount = 4, lineCount = 0 }: SkeletonCardsProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.cards}>
      {Array.from({ length: cardCount }, (_, cardIndex) => (
        <Card key={cardIndex}>
          <View style={styles.header}>
            <Skeleton width={44} height={44} borderRadius={radii.pill} />
            <View style={styles.titles}>
              <Skeleton width="55%" />
              <Skeleton width="35%" height={12} />
            </View>
          </View>
          {Array.from({ length: lineCount }, (_, lineIndex) => (
            <Skeleton key={lineIndex} width={lineIndex === lineCount - 1 ? '60%' : '100%'} />
          ))}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1, gap: spacing.sm },
});
