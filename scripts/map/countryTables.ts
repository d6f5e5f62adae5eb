import type { Feature, Geometry } from 'geojson';
import GeoJsonTiler from 'geojson-vt';
import type { Database } from 'sql.js';
import { feature, neighbors } from 'topojson-client';

import {
  COUNTRY_CELL_EXTENT,
  COUNTRY_CELL_ZOOM,
  getTileId,
} from '@/features/map/domain/assetFormat';
import { getCellPoint, measureDistance } from '@/features/map/domain/countryOutlines';

import { getCountryCode } from './countryCodes';
import { listPlanarPolygons } from './polygons';
import { readPackageJson, type Atlas, type SourceTown } from './sources';

/** The rings of each country code in one cell. */
type Cell = Map<string, number[][]>;

/** Islands of Singapore that have no outline and no town, and lie nearer to Malaysia's coast. */
const EXTRA_ISLANDS = [
  { name: 'Pulau Ubin', countryCode: 'SG', position: { lat: 1.41, lng: 103.96 } },
  { name: 'Pulau Tekong', countryCode: 'SG', position: { lat: 1.41, lng: 104.04 } },
];

function createFeature(code: string, geometry: Geometry): Feature {
  return { type: 'Feature', properties: { code }, geometry };
}

/** A cell includes its surroundings, 20 km at the equator, so that a coast just outside it is found. */
function clipToCells(features: Feature[]): Map<number, Cell> {
  const z = COUNTRY_CELL_ZOOM;
  const tiler = new GeoJsonTiler(
    { type: 'FeatureCollection', features },
    // The tiler simplifies every zoom but its last.
    { maxZoom: z + 1, extent: COUNTRY_CELL_EXTENT, buffer: COUNTRY_CELL_EXTENT / 8, tolerance: 4 },
  );
  const cells = new Map<number, Cell>();
  for (let x = 0; x < 2 ** z; x++) {
    for (let y = 0; y < 2 ** z; y++) {
      const cell: Cell = new Map();
      for (const { type, geometry, tags } of tiler.getTile(z, x, y)?.features ?? []) {
        const code = String(tags?.code);
        const rings = type === 1 ? geometry : geometry.map((ring) => ring.flat());
        cell.set(code, [...(cell.get(code) ?? []), ...rings]);
      }
      cells.set(getTileId({ z, x, y }), cell);
    }
  }
  return cells;
}

function writeRings(database: Database, outlines: Feature[], towns: SourceTown[]) {
  // The outlines omit small islands and cut corners off coasts, so each town outside them is added.
  const outlineCells = clipToCells(outlines);
  const outlyingTowns = [...towns, ...EXTRA_ISLANDS]
    .filter(({ countryCode, position }) => {
      const point = getCellPoint(position);
      return measureDistance(outlineCells.get(point.cellId)?.get(countryCode) ?? [], point) > 0;
    })
    .map(({ countryCode, position }) =>
      createFeature(countryCode, { type: 'Point', coordinates: [position.lng, position.lat] }),
    );

  const insertion = database.prepare('INSERT INTO country_rings VALUES (?, ?, ?, ?)');
  for (const [cellId, cell] of clipToCells([...outlines, ...outlyingTowns])) {
    for (const [code, rings] of cell) {
      // The only country of a cell is the nearest one everywhere in it, so its shape is not stored.
      const storedRings =
        cell.size === 1
          ? [null]
          : rings.map((ring) => new Uint8Array(Int16Array.from(ring).buffer));
      storedRings.forEach((points, ringIndex) => insertion.run([cellId, code, ringIndex, points]));
    }
  }
  insertion.free();
}

export function writeCountryTables(database: Database, towns: SourceTown[]): void {
  database.run(`
    CREATE TABLE country_rings (
      cell_id INTEGER, code TEXT, ring_index INTEGER, points BLOB,
      PRIMARY KEY (cell_id, code, ring_index)
    ) WITHOUT ROWID;
    CREATE TABLE land_borders (code TEXT, neighbor_code TEXT, PRIMARY KEY (code, neighbor_code)) WITHOUT ROWID;
  `);
  const world = readPackageJson<Atlas<'countries'>>('world-atlas/countries-10m.json');
  const countries = feature(world, world.objects.countries).features;
  const codes = countries.map(getCountryCode);

  neighbors(world.objects.countries.geometries).forEach((neighborIndexes, index) => {
    for (const neighborIndex of neighborIndexes) {
      const [code, neighborCode] = [codes[index], codes[neighborIndex]];
      if (code && neighborCode)
        database.run('INSERT OR IGNORE INTO land_borders VALUES (?, ?)', [code, neighborCode]);
    }
  });

  const outlines = countries.flatMap(({ geometry }, index) => {
    const code = codes[index];
    return code
      ? createFeature(code, { type: 'MultiPolygon', coordinates: listPlanarPolygons(geometry) })
      : [];
  });
  writeRings(database, outlines, towns);
}
