import { useQuery } from '@tanstack/react-query';

import { useServices } from '@/services/ServicesContext';
import { useTheme, type Theme } from '@/theme';

import { readTiles } from '../../data/tile.repository';
import { getTileDirectoryUri, hasTileFile, writeTileFiles } from '../../data/tileFiles';
import { getTileId, type TileAddress } from '../../domain/assetFormat';
import { createMapKey, VIEWPORT_QUERY } from '../hooks/useMapData';

/** The whole world is extracted up to this zoom, which is 85 files. */
export const BASE_TILE_ZOOM = 3;

function listZoomTiles(z: number): TileAddress[] {
  return Array.from({ length: 4 ** z }, (_, index) => ({ z, x: index >> z, y: index % 2 ** z }));
}

const BASE_TILES = Array.from({ length: BASE_TILE_ZOOM + 1 }, (_, z) => listZoomTiles(z)).flat();

export interface TileFiles {
  scheme: Theme['scheme'];
  directoryUri: string;
  fileCount: number;
  /** The highest zoom that has a file for the current view. */
  detailZoom: number;
}

/**
 * MapKit reads tiles from files. Extracting them all would take many seconds, so this writes only a
 * coarse world and `viewportTiles`. The result is `undefined` until the first are on disk.
 */
export function useTileFiles(viewportTiles: TileAddress[]): TileFiles | undefined {
  const { database } = useServices();
  const { scheme } = useTheme();
  return useQuery({
    ...VIEWPORT_QUERY,
    queryKey: createMapKey('tileFiles', scheme, viewportTiles.map(getTileId)),
    async queryFn() {
      const addresses = [...BASE_TILES, ...viewportTiles].filter(
        (address) => !hasTileFile(address, scheme),
      );
      const fileCount = writeTileFiles(await readTiles(database, addresses, scheme), scheme);
      const detailZoom = Math.max(BASE_TILE_ZOOM, ...viewportTiles.map(({ z }) => z));
      return { scheme, directoryUri: getTileDirectoryUri(scheme), fileCount, detailZoom };
    },
  }).data;
}
