import type { Position } from '@emmaus/contracts/geo';

import type { DatabaseService, ReadOnlyDatabase } from '@/services/database/database.types';

import { openPlacesDatabase } from './places.repository';
import {
  getCellPoint,
  listSurroundingCellIds,
  selectCountryCodes,
  type CountryOutline,
} from '../domain/countryOutlines';

interface RingRow {
  code: string;
  /** 16-bit coordinates, or `null` in a cell with only one country. */
  points: Uint8Array | null;
  neighborCodes: string | null;
}

const SELECT_CELL_RINGS = `
  SELECT code, points,
    (SELECT group_concat(neighbor_code) FROM land_borders WHERE code = ring.code) AS neighborCodes
  FROM country_rings AS ring WHERE cell_id = ?`;

/** The outlines omit some inhabited atolls, such as Ontong Java, so an empty cell may not be sea. */
async function findSurroundingCodes(places: ReadOnlyDatabase, cellId: number): Promise<string[]> {
  const rows = await places.selectRows<{ code: string }>(
    'SELECT DISTINCT code FROM country_rings WHERE cell_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(listSurroundingCellIds(cellId))],
  );
  return rows.map(({ code }) => code);
}

/**
 * The ISO codes of the countries that `position` may be in: the nearest one first, then any across a
 * land border close by. Empty on the open sea. Reads only the bundled database.
 */
export async function findCountryCodes(
  database: DatabaseService,
  position: Position,
): Promise<string[]> {
  const places = await openPlacesDatabase(database);
  const { cellId } = getCellPoint(position);
  const rows = await places.selectRows<RingRow>(SELECT_CELL_RINGS, [cellId]);
  if (rows.length === 0) return findSurroundingCodes(places, cellId);

  const outlines = new Map<string, CountryOutline>();
  for (const { code, points, neighborCodes } of rows) {
    const outline = outlines.get(code) ?? {
      code,
      rings: [],
      neighborCodes: neighborCodes?.split(',') ?? [],
    };
    // The copy has a buffer of its own, which starts at the first coordinate.
    if (points) outline.rings.push(new Int16Array(points.slice().buffer));
    outlines.set(code, outline);
  }
  return selectCountryCodes([...outlines.values()], position);
}
