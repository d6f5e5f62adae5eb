import { hashKey } from '@tanstack/react-query';
import { useCallback, useMemo, useState } from 'react';

import { useLiveQuery, type LiveQuery } from './useLiveQuery';
import type { LiveSource } from '../../data/liveSource';

interface LiveListOptions<Row> {
  /** The source's query key must not depend on `rowLimit`, so that rows stay while more load. */
  createSource: (rowLimit: number) => LiveSource<Row[]>;
  pageSize: number;
  /** Hides rows on the phone, as rules cannot filter a query. Pass a memoized function. */
  isVisible?: (row: Row) => boolean;
}

export interface LiveList<Row> extends LiveQuery<Row[]> {
  hasMore: boolean;
  isLoadingMore: boolean;
  loadMore: () => void;
}

/** One listener whose limit doubles to load more rows. */
export function useLiveList<Row>({
  createSource,
  pageSize,
  isVisible,
}: LiveListOptions<Row>): LiveList<Row> {
  const keyHash = hashKey(createSource(pageSize).queryKey);
  const [expansion, setExpansion] = useState<{
    keyHash: string;
    rowLimit: number;
    previousRows: Row[];
  }>();
  const rowLimit = expansion?.keyHash === keyHash ? expansion.rowLimit : pageSize;

  const query = useLiveQuery(createSource(rowLimit), rowLimit);
  const loadedRows = query.data;
  const visibleRows = useMemo(
    () => (isVisible ? loadedRows?.filter(isVisible) : loadedRows),
    [loadedRows, isVisible],
  );

  const isLoadingMore = loadedRows !== undefined && loadedRows === expansion?.previousRows;
  const canLoadMore = loadedRows !== undefined && loadedRows.length >= rowLimit && !isLoadingMore;
  const loadMore = useCallback(() => {
    if (canLoadMore) setExpansion({ keyHash, rowLimit: rowLimit * 2, previousRows: loadedRows });
  }, [canLoadMore, keyHash, rowLimit, loadedRows]);

  // With most rows hidden, the list is too short to scroll, and would never ask for more.
  if (visibleRows && visibleRows.length < pageSize / 2) loadMore();

  const hasMore = canLoadMore || isLoadingMore;
  const isEveryRowHiddenSoFar = visibleRows?.length === 0 && hasMore;
  return {
    ...query,
    data: isEveryRowHiddenSoFar ? undefined : visibleRows,
    hasMore,
    isLoadingMore,
    loadMore,
  };
}
