import { ActivityIndicator, StyleSheet } from 'react-native';

import { spacing, useTheme } from '@/theme';

/** The end of a list that has more rows to load. */
export function LoadingMore() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator aria-label="Loading more" color={colors.primary} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({
  spinner: { padding: spacing.xl },
});
