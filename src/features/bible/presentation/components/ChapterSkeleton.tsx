import { StyleSheet, View } from 'react-native';

import { Skeleton } from '@/components/Skeleton';
import { spacing } from '@/theme';

const LINE_WIDTHS = ['100%', '94%', '98%', '90%', '60%', '100%', '96%', '92%', '40%'] as const;

export function ChapterSkeleton() {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.lines}>
      {LINE_WIDTHS.map((width, index) => (
        <Skeleton key={index} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.xl, paddingTop: spacing.md },
});
