import type { CuratedCollection } from '@emmaus/contracts/curated/collections';
import { useMutation, useQueryClient } from '@tanstack/react-query';

import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { curatedKeys, syncCuratedCollection } from '../../data/curated.repository';

/** Returns a function that syncs the given collections now, and rejects without a toast on failure. */
export function useCuratedSync(): (collections: CuratedCollection[]) => Promise<void> {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in series, so two syncs never write the same replica at once.
    scope: { id: 'curatedSync' },
    onError: undefined,
    async mutationFn(collections: CuratedCollection[]) {
      for (const collection of collections) {
        const changeCount = await syncCuratedCollection(backend, collection);
        if (changeCount > 0)
          await queryClient.invalidateQueries({
            queryKey: curatedKeys.rows(collection),
            refetchType: 'all',
          });
      }
    },
  }).mutateAsync;
}

/** The `onRefresh` handler of a screen that shows these collections. */
export function useCuratedRefresh(...collections: CuratedCollection[]): () => Promise<void> {
  const syncCollections = useCuratedSync();
  return () => syncCollections(collections).catch(showErrorToast);
}
