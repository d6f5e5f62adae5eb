import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { useScreenLayout } from './screenLayout';
import { useRefreshControl, type RefreshProps } from './useRefreshControl';

type OwnPropName = 'onRefresh' | 'ListHeaderComponent' | 'contentContainerStyle';

interface ScreenListProps<Row> extends Omit<FlashListProps<Row>, OwnPropName>, RefreshProps {
  ref?: Ref<FlashListRef<Row>>;
  /** Scrolls with the rows. Its children are 12 pt apart. */
  header?: ReactNode;
}

function RowSeparator() {
  return <View style={styles.separator} />;
}

/** The virtualized list of a `Screen`. Rows are recycled, so they must hold no state of their own. */
export function ScreenList<Row>({ header, onRefresh, onScroll, ...props }: ScreenListProps<Row>) {
  const screenLayout = useScreenLayout();
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <FlashList
      ItemSeparatorComponent={RowSeparator}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // FlashList's default follows the first visible row, which scrolls the list when a filter changes.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
      ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
      refreshControl={refreshControl}
      onScroll={(event) => {
        screenLayout.onScroll(event);
        onScroll?.(event);
      }}
      contentContainerStyle={screenLayout.contentPadding}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
