import { useEffect, useRef, useState } from 'react';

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
  const [authChange, setAuthChange] = useState<{ userId: string | null }>();
  const lastTransfer = useRef(Promise.resolve());

  useEffect(
    () =>
      subscribeToUserId(backend, (userId) => {
        useSessionStore.setState({ userId: undefined });
        setAuthChange({ userId });
      }),
    [backend],
  );

  // A second effect, so that the previous member's screens and listeners are already unmounted.
  useEffect(() => {
    if (!authChange) return;
    const { userId } = authChange;

    async function transferStorage() {
      const ownerId = await readStoredValue(storedOwnerId);
      if (ownerId !== null && ownerId !== userId) await erasePersonalData();
      await writeStoredValue(storedOwnerId, userId);
    }

    lastTransfer.current = lastTransfer.current.then(async () => {
      await transferStorage().catch(showErrorToast);
      useSessionStore.setState({ userId });
    });
  }, [authChange, erasePersonalData]);
}
