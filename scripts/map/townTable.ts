import type { Database } from 'sql.js';

import { getTileAt, getTileId, TOWN_COORDINATE_SCALE } from '@/features/map/domain/assetFormat';
import { projectPosition } from '@/features/map/domain/projection';

import type { SourceTown } from './sources';

const MAX_LABEL_ZOOM = 12;
/** A grid cell is a tile this many zooms deeper, so 64 pt wide. */
const CELL_ZOOM_OFFSET = 2;
/** Indexed by zoom. Without it, a remote village would be named on the map of a continent. */
const MIN_POPULATIONS = [Infinity, 6_000_000, 2_000_000, 600_000, 200_000, 50_000, 10_000];

/**
 * A town's `min_zoom` is the first zoom at which it is the largest in its grid cell, which bounds
 * the number of rows in any viewport.
 */
export function writeTownTable(database: Database, towns: SourceTown[]): void {
  database.run(`
    CREATE TABLE towns (
      min_zoom INTEGER, lat INTEGER, lng INTEGER, name TEXT NOT NULL, population_thousands INTEGER NOT NULL,
      PRIMARY KEY (min_zoom, lat, lng)
    ) WITHOUT ROWID
  `);
  const insertion = database.prepare('INSERT INTO towns VALUES (?, ?, ?, ?, ?)');
  const occupiedCellIds = new Set<number>();

  for (const { name, population, position } of towns) {
    const point = projectPosition(position);
    const cellIds = Array.from({ length: MAX_LABEL_ZOOM + 1 }, (_, zoom) =>
      getTileId(getTileAt(point, zoom + CELL_ZOOM_OFFSET)),
    );
    const minZoom = cellIds.findIndex(
      (cellId, zoom) => !occupiedCellIds.has(cellId) && population >= (MIN_POPULATIONS[zoom] ?? 0),
    );
    if (minZoom === -1) continue;
    cellIds.forEach((cellId) => occupiedCellIds.add(cellId));
    insertion.run([
      minZoom,
      Math.round(position.lat * TOWN_COORDINATE_SCALE),
      Math.round(position.lng * TOWN_COORDINATE_SCALE),
      name,
      Math.round(population / 1000),
    ]);
  }
  insertion.free();
}
