import { tile as createTileLayout } from 'd3-tile';

import { getTileId, type TileAddress } from './assetFormat';
import { getScreenPoint, getWorldSize, OVERSCAN, type Viewport } from './viewport';

export interface Tile extends TileAddress {
  png: Uint8Array;
}

/** Coarser tiles under the visible ones cover what a long drag or a pinch reveals. */
const BACKDROP_ZOOM_OFFSET = 2;

function listCoveringTiles(viewport: Viewport): TileAddress[] {
  const { camera, size } = viewport;
  const layOutTiles = createTileLayout().extent([
    [-OVERSCAN, -OVERSCAN],
    [size.width + OVERSCAN, size.height + OVERSCAN],
  ]);
  const worldCenter = getScreenPoint(viewport, { x: 0.5, y: 0.5 });
  return layOutTiles({ k: getWorldSize(camera.zoom), ...worldCenter }).map(([x, y, z]) => ({
    z,
    x,
    y,
  }));
}

export function listViewportTiles({ camera, size }: Viewport): TileAddress[] {
  const backdropCamera = { ...camera, zoom: camera.zoom - BACKDROP_ZOOM_OFFSET };
  return [
    ...listCoveringTiles({ camera: backdropCamera, size }),
    ...listCoveringTiles({ camera, size }),
  ];
}

/** The tile itself first, and the world tile last. */
export function listAncestry({ z, x, y }: TileAddress): TileAddress[] {
  return Array.from({ length: z + 1 }, (_, depth) => ({
    z: z - depth,
    x: x >> depth,
    y: y >> depth,
  }));
}

/** The nearest stored tile for each of `addresses`, without duplicates and coarsest first. */
export function selectStoredTiles(
  addresses: TileAddress[],
  storedIds: ReadonlySet<number>,
): TileAddress[] {
  const tiles = new Map<number, TileAddress>();
  for (const address of addresses) {
    const storedTile = listAncestry(address).find((ancestor) => storedIds.has(getTileId(ancestor)));
    if (!storedTile)
      throw new Error(`storedIds has no ancestor of tile ${address.z}/${address.x}/${address.y}`);
    tiles.set(getTileId(storedTile), storedTile);
  }
  return [...tiles.values()].sort((first, second) => getTileId(first) - getTileId(second));
}
