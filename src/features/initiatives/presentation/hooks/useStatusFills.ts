import { useMemo } from 'react';

import { useMapColors } from '@/features/map/presentation/hooks/useMapColors';

import type { RegionStatus } from '../../domain/regionProgress';

/** A region with no data looks like any other land. */
export function useStatusFills(): Record<RegionStatus, string> {
  const colors = useMapColors();
  return useMemo(() => ({ ...colors, unknown: colors.land }), [colors]);
}
