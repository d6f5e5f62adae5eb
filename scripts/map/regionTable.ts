import { geoArea } from 'd3-geo';
import type { Feature, Position as Coordinates } from 'geojson';
import type { Database } from 'sql.js';
import { feature } from 'topojson-client';
import { presimplify, simplify, sphericalTriangleArea } from 'topojson-simplify';

import { MAX_LATITUDE } from '@/features/map/domain/projection';

import { getCountryCode } from './countryCodes';
import { listPlanarPolygons } from './polygons';
import { buildRegionNames } from './regionNames';
import { readPackageJson, type Atlas } from './sources';

type Polygon = Coordinates[][];

const SQUARE_KM_PER_STERADIAN = 6371 ** 2;
/** Each polygon is a native view on iOS, so islands below this area are left to the tiles. */
const MIN_ISLAND_AREA_KM2 = 1200;
/** Simplifying a region below this area would leave nothing of its shape. */
const MIN_SIMPLIFIED_AREA_KM2 = 2400;

function computeAreaKm2([outline = []]: Polygon): number {
  const area = geoArea({ type: 'Polygon', coordinates: [outline] });
  // Simplification can reverse a tiny ring, which then encloses the rest of the globe.
  return area > 2 * Math.PI ? 0 : area * SQUARE_KM_PER_STERADIAN;
}

function selectPolygons(simplified: Feature, original: Feature): Polygon[] {
  const polygons = listPlanarPolygons(original.geometry);
  if (polygons.every((polygon) => computeAreaKm2(polygon) < MIN_SIMPLIFIED_AREA_KM2))
    return polygons;
  return listPlanarPolygons(simplified.geometry)
    .filter((polygon) => computeAreaKm2(polygon) >= MIN_ISLAND_AREA_KM2)
    .map((rings) => rings.filter((ring) => new Set(ring.map(String)).size >= 3));
}

function roundCoordinates([lng = 0, lat = 0]: Coordinates): Coordinates {
  return [lng, Math.max(lat, -MAX_LATITUDE)].map((degrees) => Number(degrees.toFixed(3)));
}

function collectRegions<Name extends string>(
  atlas: Atlas<Name>,
  objectName: Name,
  minTriangleAreaKm2: number,
  getCode: (region: Feature) => string | undefined,
): Map<string, Polygon[]> {
  const simplifiedAtlas = simplify(
    presimplify(atlas, sphericalTriangleArea),
    minTriangleAreaKm2 / SQUARE_KM_PER_STERADIAN,
  );
  const simplifiedFeatures = feature(simplifiedAtlas, atlas.objects[objectName]).features;
  const regions = new Map<string, Polygon[]>();
  feature(atlas, atlas.objects[objectName]).features.forEach((original, index) => {
    const code = getCode(original);
    // Antarctica has no laws of its own, and its outline encloses a pole, which Mercator cannot draw.
    if (!code || code === 'AQ') return;
    const polygons = selectPolygons(simplifiedFeatures[index]!, original);
    regions.set(code, [...(regions.get(code) ?? []), ...polygons]);
  });
  return regions;
}

/** Rows are in drawing order, largest first, so that an enclave is drawn over what surrounds it. */
export function writeRegionTable(database: Database): void {
  const stateCodes = new Map(
    Object.entries(buildRegionNames().us_state).map(([code, name]) => [name, code]),
  );
  const regionsByLevel = {
    country: collectRegions(
      readPackageJson<Atlas<'countries'>>('world-atlas/countries-50m.json'),
      'countries',
      220,
      getCountryCode,
    ),
    us_state: collectRegions(
      readPackageJson<Atlas<'states'>>('us-atlas/states-10m.json'),
      'states',
      12,
      (state) => stateCodes.get(state.properties?.name),
    ),
  };

  database.run(
    'CREATE TABLE regions (level TEXT NOT NULL, code TEXT NOT NULL, polygons TEXT NOT NULL)',
  );
  const getLargestAreaKm2 = (polygons: Polygon[]) => Math.max(...polygons.map(computeAreaKm2));
  for (const [level, regions] of Object.entries(regionsByLevel)) {
    const rows = [...regions].sort(
      ([, first], [, second]) => getLargestAreaKm2(second) - getLargestAreaKm2(first),
    );
    for (const [code, polygons] of rows) {
      const coordinates = polygons.map((rings) => rings.map((ring) => ring.map(roundCoordinates)));
      database.run('INSERT INTO regions VALUES (?, ?, ?)', [
        level,
        code,
        JSON.stringify(coordinates),
      ]);
    }
  }
}
