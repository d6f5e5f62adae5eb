// What scripts/map/ writes and the app reads. Run `npm run map:build` after changing a value.

import type { WorldPoint } from './projection';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

export const TILE_SIZE_PX = 512;
/** The pyramid is sparse: a missing tile is drawn from its nearest ancestor. */
export const MAX_TILE_ZOOM = 12;

/** Unique across zooms, and greater for a tile than for its ancestors. */
export function getTileId({ z, x, y }: TileAddress): number {
  return 4 ** z + x * 2 ** z + y;
}

export function getTileAt({ x, y }: WorldPoint, z: number): TileAddress {
  return { z, x: Math.floor(x * 2 ** z), y: Math.floor(y * 2 ** z) };
}

/** Town coordinates are stored as integers, in degrees times this factor. */
export const TOWN_COORDINATE_SCALE = 10_000;

/** Country outlines are clipped to cells, which are the tiles of this zoom. */
export const COUNTRY_CELL_ZOOM = 8;
/** The side of a cell, in the integer units of its outlines. */
export const COUNTRY_CELL_EXTENT = 2048;
