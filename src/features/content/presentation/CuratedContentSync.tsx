import { CURATED_COLLECTIONS } from '@emmaus/contracts/curated/collections';
import { DAY_MS } from '@emmaus/contracts/time';
import { useCallback, useEffect } from 'react';

import { useIsOnline } from '@/core/presentation/hooks/useIsOnline';
import { useOnForeground } from '@/core/presentation/hooks/useOnForeground';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { useServices } from '@/services/ServicesContext';

import { storedSyncTime } from '../data/curated.repository';
import { useCuratedRows } from './hooks/useCuratedRows';
import { useCuratedSync } from './hooks/useCuratedSync';

/** Syncs a local store that is older than 24 h: at launch, on reconnecting and on returning to the app. */
export function CuratedContentSync() {
  const { clock } = useServices();
  const isOnline = useIsOnline();
  const syncCollections = useCuratedSync();
  const { value: syncedAt, isLoaded, updateValue: updateSyncedAt } = useStoredValue(storedSyncTime);
  // Home draws from the local store before the first request is sent.
  const hasLocalContent = useCuratedRows('contentItems') !== undefined;
  const canSync = isLoaded && hasLocalContent && isOnline;

  const syncIfStale = useCallback(async () => {
    // A time in the future means that the phone's clock was corrected.
    if (!canSync || Math.abs(clock.getTime() - syncedAt) < DAY_MS) return;
    try {
      await syncCollections(CURATED_COLLECTIONS);
      await updateSyncedAt(() => clock.getTime());
    } catch {
      // The previous copy stays readable, and the next trigger tries again.
    }
  }, [canSync, clock, syncedAt, syncCollections, updateSyncedAt]);

  useEffect(() => {
    void syncIfStale();
  }, [syncIfStale]);
  useOnForeground(syncIfStale);
  return null;
}
