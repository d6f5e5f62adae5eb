import type { Position } from '@emmaus/contracts/geo';
import { geoArea, geoContains } from 'd3-geo';

import type { RegionLevel } from './map.types';
import { computeBounds, isInBounds, projectPosition, type Bounds } from './projection';
import { getWorldSize } from './viewport';

export type Ring = [lng: number, lat: number][];

/** GeoJSON: an outline, then its holes. It never crosses the antimeridian. */
export interface RegionPolygon {
  type: 'Polygon';
  coordinates: Ring[];
  bbox: Bounds;
}

export interface Region {
  code: string;
  polygons: RegionPolygon[];
}

/** A press on the sea selects an island whose center is within this many points. */
const PRESS_TOLERANCE_PT = 16;

function computeRingBounds(ring: Ring): Bounds {
  return computeBounds(ring.map(([lng, lat]) => ({ lat, lng })));
}

export function createRegion(code: string, polygons: Ring[][]): Region {
  return {
    code,
    polygons: polygons.map((coordinates) => ({
      type: 'Polygon',
      coordinates,
      bbox: computeRingBounds(coordinates.flat()),
    })),
  };
}

export function getRegionLevel(regionCode: string): RegionLevel {
  return regionCode.startsWith('US-') ? 'us_state' : 'country';
}

/** Leaves out polygons below a fifth of the largest, such as Alaska and French Guiana. */
export function computeMainlandBounds({ polygons }: Region): Bounds {
  const minArea = Math.max(...polygons.map((polygon) => geoArea(polygon))) / 5;
  const mainPolygons = polygons.filter((polygon) => geoArea(polygon) >= minArea);
  return computeRingBounds(mainPolygons.flatMap(({ coordinates }) => coordinates.flat()));
}

function findNearbyIsland(
  regions: readonly Region[],
  position: Position,
  zoom: number,
): Region | undefined {
  const point = projectPosition(position);
  let nearestRegion: Region | undefined;
  let nearestDistance = PRESS_TOLERANCE_PT / getWorldSize(zoom);
  for (const region of regions) {
    for (const { bbox } of region.polygons) {
      const [west, south, east, north] = bbox;
      const center = projectPosition({ lat: (south + north) / 2, lng: (west + east) / 2 });
      const distance = Math.hypot(center.x - point.x, center.y - point.y);
      if (distance < nearestDistance) {
        nearestRegion = region;
        nearestDistance = distance;
      }
    }
  }
  return nearestRegion;
}

/** The code of the region that a press at `position` selects. `regions` are in drawing order. */
export function findRegionCode(
  regions: readonly Region[],
  position: Position,
  zoom: number,
): string | null {
  const containingRegion = regions.findLast(({ polygons }) =>
    polygons.some(
      (polygon) =>
        isInBounds(polygon.bbox, position) && geoContains(polygon, [position.lng, position.lat]),
    ),
  );
  return (containingRegion ?? findNearbyIsland(regions, position, zoom))?.code ?? null;
}
