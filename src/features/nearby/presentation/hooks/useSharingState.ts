import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';
import { useSessionStore } from '@/store/session.store';

import {
  deleteLocationShare,
  locationShareKeys,
  storedSharingState,
} from '../../data/locationShare.repository';
import { confirmDeletion, disableSharing } from '../../domain/sharingState';

/** This phone's stored sharing state. `LocationShareSync` brings the server in line with it. */
export function useSharingState() {
  const { backend } = useServices();
  const queryClient = useQueryClient();
  const userId = useSessionStore((session) => session.userId);
  const { value: state, isLoaded, updateValue: updateState } = useStoredValue(storedSharingState);

  const turnOff = useCallback(async () => {
    await queryClient.cancelQueries({ queryKey: locationShareKeys.refresh });
    await updateState(disableSharing);
  }, [queryClient, updateState]);

  const deleteRow = useCallback(async () => {
    if (!userId) return;
    await deleteLocationShare(backend, userId);
    await updateState(confirmDeletion);
  }, [backend, userId, updateState]);

  return { state, isLoaded, updateState, turnOff, deleteRow };
}
