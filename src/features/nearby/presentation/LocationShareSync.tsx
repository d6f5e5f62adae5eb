import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { useNow } from '@/core/presentation/hooks/useNow';

import { withdrawShare } from '../domain/sharingState';
import { useLocationAccess } from './hooks/useLocationAccess';
import { useShareRefresh } from './hooks/useShareRefresh';
import { useSharingState } from './hooks/useSharingState';

/** Keeps the server's row in line with this phone's sharing state and location access. */
export function LocationShareSync() {
  const { state, updateState, turnOff, deleteRow } = useSharingState();
  const { isEnabled, rowState } = state;
  const { access } = useLocationAccess();
  const { refreshIfDue } = useShareRefresh();
  const isOnline = useIsOnline();
  const currentMinute = useNow();

  useEffect(() => {
    if (!isEnabled) return;
    // Otherwise a permission granted later, to sort churches, would resume sharing unasked.
    if (access === 'denied' || access === 'undetermined') void turnOff();
    if (access === 'services-off' && rowState === 'present') void updateState(withdrawShare);
  }, [isEnabled, rowState, access, turnOff, updateState]);

  useEffect(() => {
    if (isEnabled && AppState.currentState !== 'background') void refreshIfDue();
  }, [isEnabled, refreshIfDue, currentMinute]);

  useEffect(() => {
    if (rowState !== 'deleting' || !isOnline) return;
    deleteRow().catch(() => {
      // The switch keeps saying "Not yet hidden", and the next minute tries again.
    });
  }, [rowState, isOnline, deleteRow, currentMinute]);

  return null;
}
