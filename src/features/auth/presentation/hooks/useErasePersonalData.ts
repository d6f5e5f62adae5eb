import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { eraseStorageScope } from '@/core/data/storage';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';

function clearPersonalQueries(queryClient: QueryClient): void {
  const isPersonal = (query: Query) => query.queryKey[0] !== 'device';
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({
    predicate: (query) => isPersonal(query) && query.getObserversCount() === 0,
  });
  void queryClient.resetQueries({ predicate: isPersonal });
}

/** The returned function never rejects: a step that fails is shown, and the others still run. */
export function useErasePersonalData(): () => Promise<void> {
  const { notifications, sharing } = useServices();
  const queryClient = useQueryClient();

  return useCallback(async () => {
    useSessionStore.setState(({ erasureCount }) => ({ erasureCount: erasureCount + 1 }));
    const erasures = [
      eraseStorageScope('personal'),
      notifications.cancelAll(),
      sharing.deleteSharedFiles(),
    ];
    await Promise.all(erasures.map((erasure) => erasure.catch(showErrorToast)));
    clearPersonalQueries(queryClient);
  }, [notifications, queryClient, sharing]);
}
