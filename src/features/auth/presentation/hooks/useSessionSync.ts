import { useQueryClient, type Query, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { eraseStorageScope, readStoredValue, writeStoredValue } from '@/core/data/storage';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';

import { storedOwnerId, subscribeToUserId } from '../../data/auth.repository';

async function erasePersonalData(queryClient: QueryClient): Promise<void> {
  useSessionStore.setState(({ erasureCount }) => ({ erasureCount: erasureCount + 1 }));
  await eraseStorageScope('personal');

  const isPersonal = (query: Query) => query.queryKey[0] !== 'device';
  queryClient.getMutationCache().clear();
  queryClient.removeQueries({
    predicate: (query) => isPersonal(query) && query.getObserversCount() === 0,
  });
  void queryClient.resetQueries({ predicate: isPersonal });
}

/**
 * Publishes the Firebase user to the session store, after erasing any previous member's data. The
 * owner is stored, so this also covers a sign-out that was interrupted or that the server forced.
 */
export function useSessionSync(): void {
  const { backend } = useServices();
  const queryClient = useQueryClient();

  useEffect(() => {
    async function transferStorage(userId: string | null) {
      const ownerId = await readStoredValue(storedOwnerId);
      if (ownerId !== null && ownerId !== userId) await erasePersonalData(queryClient);
      await writeStoredValue(storedOwnerId, userId);
    }

    let lastChange = Promise.resolve();
    return subscribeToUserId(backend, (userId) => {
      useSessionStore.setState({ userId: undefined });
      lastChange = lastChange.then(async () => {
        await transferStorage(userId).catch(showErrorToast);
        useSessionStore.setState({ userId });
      });
    });
  }, [backend, queryClient]);
}
