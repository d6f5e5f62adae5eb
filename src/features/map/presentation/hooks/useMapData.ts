import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { useTheme } from '@/theme';

import { readRegions, readTowns } from '../../data/places.repository';
import { readTiles } from '../../data/tile.repository';
import { getTileId, type TileAddress } from '../../domain/assetFormat';
import type { RegionLevel } from '../../domain/map.types';
import { getViewportBounds, type Viewport } from '../../domain/viewport';

/** The data is bundled, so it never goes stale. An error goes to the boundary in `AppMap`. */
const BUNDLED_QUERY = { staleTime: Infinity, throwOnError: true, structuralSharing: false };

/** The last result shows until the next one is read, and is then dropped. */
export const VIEWPORT_QUERY = { ...BUNDLED_QUERY, gcTime: 0, placeholderData: keepPreviousData };

export function createMapKey(...parts: unknown[]) {
  return ['device', 'map', ...parts];
}

export function useTiles(addresses: TileAddress[]) {
  const { database } = useServices();
  const { scheme } = useTheme();
  return useQuery({
    ...VIEWPORT_QUERY,
    queryKey: createMapKey('tiles', scheme, addresses.map(getTileId)),
    queryFn: () => readTiles(database, addresses, scheme),
  }).data;
}

export function useTowns(viewport: Viewport, isEnabled: boolean) {
  const { database } = useServices();
  const bounds = getViewportBounds(viewport);
  const zoomLevel = Math.round(viewport.camera.zoom);
  return useQuery({
    ...VIEWPORT_QUERY,
    queryKey: createMapKey('towns', bounds, zoomLevel),
    queryFn: () => readTowns(database, bounds, zoomLevel),
    enabled: isEnabled,
  }).data;
}

export function useRegions(level: RegionLevel | undefined) {
  const { database } = useServices();
  return useQuery({
    ...BUNDLED_QUERY,
    queryKey: createMapKey('regions', level),
    queryFn: level ? () => readRegions(database, level) : skipToken,
  }).data;
}
