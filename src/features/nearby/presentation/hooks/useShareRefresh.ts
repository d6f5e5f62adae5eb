import { roundPosition } from '@emmaus/contracts/nearby';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { readStoredValue } from '@/core/data/storage';
import { AppError } from '@/core/domain/AppError';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useServices } from '@/services/ServicesContext';

import { useLocationAccess } from './useLocationAccess';
import { useSharingState } from './useSharingState';
import {
  locationShareKeys,
  storedSharingState,
  uploadLocationShare,
} from '../../data/locationShare.repository';
import { isRestrictedPosition } from '../../data/restrictedPosition';
import { isRefreshDue, withdrawShare, type SharingState } from '../../domain/sharingState';
import { resolveSharingStatus, type RefreshOutcome } from '../../domain/sharingStatus';

interface Refresh {
  outcome: RefreshOutcome;
  time: number;
}

/**
 * Uploads the position while sharing is on. The refresh is a query, so that its callers share one
 * run and one result, and so that turning sharing off can abort it.
 */
export function useShareRefresh() {
  const { backend, clock, database, location } = useServices();
  const queryClient = useQueryClient();
  const member = useOptionalMember();
  const { access, recheckAccess } = useLocationAccess();
  const { state, isLoaded, updateState } = useSharingState();

  async function refreshShare(signal: AbortSignal): Promise<Refresh> {
    const recordProgress = (changes: Partial<SharingState>) =>
      updateState((current) => (signal.aborted ? current : { ...current, ...changes }));

    // `state` can be one render behind.
    const { isEnabled, lastUpload } = await readStoredValue(storedSharingState);
    if (!isEnabled || !member) throw new AppError('sharing-required');
    const time = clock.getTime();
    if (lastUpload && !isRefreshDue(lastUpload.time, time)) {
      return { outcome: 'shared', time: lastUpload.time };
    }

    const position = await location.getPosition();
    if (!position) return { outcome: 'no-position', time };
    if (await isRestrictedPosition(database, position)) {
      await updateState(withdrawShare);
      return { outcome: 'restricted', time };
    }

    // Recorded first, because an upload that fails here can still have reached the server.
    await recordProgress({ rowState: 'present' });
    await uploadLocationShare(backend, member.id, position, signal);
    await recordProgress({
      rowState: 'present',
      lastUpload: { position: roundPosition(position), time },
    });
    return { outcome: 'shared', time };
  }

  const { data, error, isFetching } = useQuery({
    queryKey: locationShareKeys.refresh,
    queryFn: ({ signal }) => refreshShare(signal),
    enabled: state.isEnabled && access === 'granted' && member?.ageGroup === 'adult',
    staleTime: 0,
  });

  const refresh = useCallback(async () => {
    if ((await recheckAccess()).data !== 'granted') return;
    await queryClient.refetchQueries(
      { queryKey: locationShareKeys.refresh },
      { cancelRefetch: false },
    );
  }, [queryClient, recheckAccess]);

  const refreshIfDue = useCallback(async () => {
    const lastRefresh = queryClient.getQueryData<Refresh>(locationShareKeys.refresh);
    if (!lastRefresh || isRefreshDue(lastRefresh.time, clock.getTime())) await refresh();
  }, [queryClient, clock, refresh]);

  /** For a row that was deleted elsewhere, such as by signing out on another phone. */
  async function restoreShare() {
    await updateState((current) => ({ ...current, lastUpload: null }));
    await refresh();
  }

  const status = resolveSharingStatus({
    access,
    state: isLoaded ? state : undefined,
    refresh: { outcome: data?.outcome, error, isRunning: isFetching },
  });
  return { status, refresh, refreshIfDue, restoreShare };
}
