import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { EmptyState, type EmptyStateProps } from '@/components/EmptyState';
import { ScreenList } from '@/components/screen/ScreenList';
import { SkeletonCards } from '@/components/Skeleton';
import { OfflineBanner } from '@/core/presentation/components/OfflineBanner';
import { QueryFallback } from '@/core/presentation/components/QueryFallback';
import type { LiveList } from '@/core/presentation/hooks/useLiveList';

import { LoadingMore } from './LoadingMore';

export const ROOM_PAGE_SIZE = 20;

interface RoomListProps<Row> {
  list: LiveList<Row>;
  renderRow: ListRenderItem<Row>;
  filterChips: ReactNode;
  /** Between the chips and the rows, once the rows have loaded. */
  header?: ReactNode;
  emptyState: EmptyStateProps;
}

/** One filter's list of the Talk tab, in each of its states. */
export function RoomList<Row extends { id: string }>({
  list,
  renderRow,
  filterChips,
  header,
  emptyState,
}: RoomListProps<Row>) {
  const isLoaded = list.data !== undefined;
  return (
    <ScreenList
      data={list.data ?? []}
      keyExtractor={(row) => row.id}
      renderItem={renderRow}
      onRefresh={list.retry}
      onEndReached={list.loadMore}
      header={
        <>
          {filterChips}
          {isLoaded && list.isOffline && (
            <OfflineBanner message="New messages will show when you reconnect." />
          )}
          {isLoaded && header}
        </>
      }
      ListEmptyComponent={
        isLoaded ? (
          <EmptyState {...emptyState} />
        ) : (
          <QueryFallback
            error={list.error}
            isOffline={list.isOffline}
            onRetry={list.retry}
            skeleton={<SkeletonCards cardCount={5} lineCount={1} />}
          />
        )
      }
      ListFooterComponent={isLoaded && list.hasMore && !list.isOffline ? <LoadingMore /> : null}
    />
  );
}
