import type { Initiative } from '@emmaus/contracts/curated/collections';
import { useMemo } from 'react';

import { useCuratedRows } from '@/features/content/presentation/hooks/useCuratedRows';
import { useCuratedRefresh } from '@/features/content/presentation/hooks/useCuratedSync';

import { listRegionProgress, type RegionProgress } from '../../domain/regionProgress';

export function useRegionProgress(
  initiative: Initiative | undefined,
): RegionProgress[] | undefined {
  const statusRows = useCuratedRows('initiativeStatuses');
  return useMemo(
    () => initiative && statusRows && listRegionProgress(initiative, statusRows),
    [initiative, statusRows],
  );
}

export function useInitiativesRefresh(): () => Promise<void> {
  return useCuratedRefresh('initiatives', 'initiativeStatuses');
}
