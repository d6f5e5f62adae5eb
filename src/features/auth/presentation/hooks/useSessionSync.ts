import { useEffect } from 'react';

import { readStoredValue, writeStoredValue } from '@/core/data/storage';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';

import { useErasePersonalData } from './useErasePersonalData';
import { storedOwnerId, subscribeToUserId } from '../../data/auth.repository';

/**
 * Publishes the Firebase user to the session store, after erasing any previous member's data. The
 * owner is stored, so this also covers a sign-out that was interrupted or that the server forced.
 */
export function useSessionSync(): void {
  const { backend } = useServices();
  const erasePersonalData = useErasePersonalData();

  useEffect(() => {
    async function transferStorage(userId: string | null) {
      const ownerId = await readStoredValue(storedOwnerId);
      if (ownerId !== null && ownerId !== userId) await erasePersonalData();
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
  }, [backend, erasePersonalData]);
}
