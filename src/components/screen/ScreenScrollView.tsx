import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';

import { spacing } from '@/theme';

import { useScreenLayout } from './screenLayout';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

interface ScreenScrollViewProps extends ScrollViewProps, RefreshProps {
  ref?: Ref<ScrollView>;
}

/** The scrolling content of a `Screen`, with its children 12 pt apart. */
export function ScreenScrollView({
  onRefresh,
  onScroll,
  contentContainerStyle,
  ...props
}: ScreenScrollViewProps) {
  const screenLayout = useScreenLayout();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      {...props}
      refreshControl={refreshControl}
      onScroll={(event) => {
        screenLayout.onScroll(event);
        onScroll?.(event);
      }}
      contentContainerStyle={[screenLayout.contentPadding, styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
});
