import type { CuratedCollection, CuratedRow } from '@emmaus/contracts/curated/collections';
import { useQuery } from '@tanstack/react-query';

import { curatedKeys, readCuratedRows } from '../../data/curated.repository';

/** The rows of the local store, or `undefined` while they are being read from storage. */
export function useCuratedRows<Collection extends CuratedCollection>(
  collection: Collection,
): CuratedRow<Collection>[] | undefined {
  return useQuery({
    queryKey: curatedKeys.rows(collection),
    queryFn: () => readCuratedRows(collection),
    staleTime: Infinity,
    gcTime: Infinity,
  }).data;
}
