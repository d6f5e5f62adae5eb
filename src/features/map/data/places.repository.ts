import type { DatabaseService } from '@/services/database/database.types';

import placesAsset from '../../../../assets/map/places.db';
import { TOWN_COORDINATE_SCALE } from '../domain/assetFormat';
import type { Town } from '../domain/labels';
import type { RegionLevel } from '../domain/map.types';
import type { Bounds } from '../domain/projection';
import { createRegion, type Region } from '../domain/regions';

// With `min_zoom <= ?` in place of the list, SQLite could not use the latitude in the primary key.
const SELECT_TOWNS = `
  SELECT name, lat, lng FROM towns
  WHERE min_zoom IN (SELECT value FROM json_each(?)) AND lng >= ? AND lat >= ? AND lng <= ? AND lat <= ?
  ORDER BY population_thousands DESC, min_zoom`;

export function openPlacesDatabase(database: DatabaseService) {
  return database.openAsset(placesAsset);
}

/** The towns in `bounds` that are worth naming at `zoomLevel`, most populous first. */
export async function readTowns(
  database: DatabaseService,
  bounds: Bounds,
  zoomLevel: number,
): Promise<Town[]> {
  const places = await openPlacesDatabase(database);
  const rows = await places.selectRows<{ name: string; lat: number; lng: number }>(SELECT_TOWNS, [
    JSON.stringify(Array.from({ length: zoomLevel + 1 }, (_, zoom) => zoom)),
    ...bounds.map((degrees) => degrees * TOWN_COORDINATE_SCALE),
  ]);
  return rows.map(({ name, lat, lng }) => ({
    name,
    position: { lat: lat / TOWN_COORDINATE_SCALE, lng: lng / TOWN_COORDINATE_SCALE },
  }));
}

/** In drawing order. */
export async function readRegions(
  database: DatabaseService,
  level: RegionLevel,
): Promise<Region[]> {
  const places = await openPlacesDatabase(database);
  const rows = await places.selectRows<{ code: string; polygons: string }>(
    'SELECT code, polygons FROM regions WHERE level = ? ORDER BY rowid',
    [level],
  );
  return rows.map(({ code, polygons }) => createRegion(code, JSON.parse(polygons)));
}
