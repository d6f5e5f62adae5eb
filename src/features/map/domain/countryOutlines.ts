import type { Position } from '@emmaus/contracts/geo';

import { COUNTRY_CELL_EXTENT, COUNTRY_CELL_ZOOM, getTileId } from './assetFormat';
import { computeWorldUnitKm, projectPosition } from './projection';

/** A land border is drawn with an error of a few kilometers, so the country across it counts too. */
const BORDER_MARGIN_KM = 3;

/** A closed ring as alternating x and y in cell units. A single point marks a town off the outline. */
export type CellRing = ArrayLike<number>;

/** One country within one cell and its surroundings. */
export interface CountryOutline {
  code: string;
  rings: CellRing[];
  /** Only countries that share a land border: a strait is drawn well enough to need no margin. */
  neighborCodes: string[];
}

export interface CellPoint {
  cellId: number;
  x: number;
  y: number;
}

export function getCellPoint(position: Position): CellPoint {
  const cellCount = 2 ** COUNTRY_CELL_ZOOM;
  const point = projectPosition(position);
  const column = Math.max(0, Math.min(cellCount - 1, Math.floor(point.x * cellCount)));
  const row = Math.floor(point.y * cellCount);
  return {
    cellId: getTileId({ z: COUNTRY_CELL_ZOOM, x: column, y: row }),
    x: (point.x * cellCount - column) * COUNTRY_CELL_EXTENT,
    y: (point.y * cellCount - row) * COUNTRY_CELL_EXTENT,
  };
}

/** The 5 × 5 cells around `cellId`, which reach at least 300 km from it at the equator. */
export function listSurroundingCellIds(cellId: number): number[] {
  const offsets = [-2, -1, 0, 1, 2];
  return offsets.flatMap((column) =>
    offsets.map((row) => cellId + column * 2 ** COUNTRY_CELL_ZOOM + row),
  );
}

/** In cell units, and 0 inside `rings` by the even-odd rule. */
export function measureDistance(rings: CellRing[], { x, y }: CellPoint): number {
  let isInside = false;
  let distance = Infinity;
  for (const ring of rings) {
    for (let index = 0; index < ring.length; index += 2) {
      const nextIndex = (index + 2) % ring.length;
      const offsetX = x - ring[index]!;
      const offsetY = y - ring[index + 1]!;
      const edgeX = ring[nextIndex]! - ring[index]!;
      const edgeY = ring[nextIndex + 1]! - ring[index + 1]!;

      const spansRow = offsetY < 0 !== offsetY < edgeY;
      if (spansRow && offsetX < (edgeX * offsetY) / edgeY) isInside = !isInside;

      const projection = (offsetX * edgeX + offsetY * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1);
      const fraction = Math.max(0, Math.min(1, projection));
      distance = Math.min(
        distance,
        Math.hypot(offsetX - fraction * edgeX, offsetY - fraction * edgeY),
      );
    }
  }
  return isInside ? 0 : distance;
}

/** The nearest country, then those of its land neighbors that are within the border margin. */
export function selectCountryCodes(outlines: CountryOutline[], position: Position): string[] {
  const point = getCellPoint(position);
  const kmPerUnit = computeWorldUnitKm(position.lat) / 2 ** COUNTRY_CELL_ZOOM / COUNTRY_CELL_EXTENT;
  const [nearest, ...others] = outlines
    .map((outline) => ({
      ...outline,
      distanceKm: measureDistance(outline.rings, point) * kmPerUnit,
    }))
    .sort((first, second) => first.distanceKm - second.distanceKm);
  if (!nearest) return [];

  const neighbors = others.filter(
    ({ code, distanceKm }) =>
      nearest.neighborCodes.includes(code) && distanceKm <= nearest.distanceKm + BORDER_MARGIN_KM,
  );
  return [nearest, ...neighbors].map(({ code }) => code);
}
