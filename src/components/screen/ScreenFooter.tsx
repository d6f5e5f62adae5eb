import { View, type ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '@/theme';

import { useBottomMargin, useGutter } from './screenLayout';

/** The part of the footer's bottom padding that an open keyboard may cover. */
export function useFooterOverlap(): number {
  return useBottomMargin() - spacing.md;
}

export function ScreenFooter(props: Pick<ViewProps, 'children' | 'onLayout'>) {
  const styles = useStyles();
  const padding = { paddingBottom: useBottomMargin(), paddingHorizontal: useGutter() };
  return <View {...props} style={[styles.footer, padding]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    backgroundColor: colors.surface,
    borderTopColor: colors.border,
    borderTopWidth: 1,
  },
}));
