import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { LoadingMore } from '@/components/LoadingMore';
import { ScreenList } from '@/components/screen/ScreenList';

import { OfflineNotice } from './OfflineNotice';
import { QueryFallback } from './QueryFallback';
import type { LiveList } from '../hooks/useLiveList';

interface LiveScreenListProps<Row> {
  list: LiveList<Row>;
  /** Shown in every state, such as filter chips. */
  persistentHeader?: ReactNode;
  /** Shown only above rows. */
  header?: ReactNode;
  emptyState: EmptyStateProps;
  renderItem: ListRenderItem<Row>;
}

/** A paged `ScreenList` of a live list, with its loading, empty, error and offline states. */
export function LiveScreenList<Row extends { id: string }>({
  list: { data: rows, error, isOffline, isLoadingMore, retry, loadMore },
  persistentHeader,
  header,
  emptyState,
  renderItem,
}: LiveScreenListProps<Row>) {
  return (
    <ScreenList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={renderItem}
      header={
        (rows || persistentHeader) && (
          <>
            {rows && isOffline && <OfflineNotice message="This list may be out of date." />}
            {persistentHeader}
            {rows && rows.length > 0 && header}
          </>
        )
      }
      ListEmptyComponent={
        rows ? (
          <EmptyState {...emptyState} />
        ) : (
          <QueryFallback error={error} isOffline={isOffline} onRetry={retry} />
        )
      }
      ListFooterComponent={isLoadingMore && !isOffline ? <LoadingMore /> : null}
      onEndReached={loadMore}
      onRefresh={retry}
    />
  );
}
