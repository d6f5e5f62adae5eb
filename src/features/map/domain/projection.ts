import type { Position } from '@emmaus/contracts/geo';
import { geoMercator } from 'd3-geo';

/** Web Mercator, scaled so that the world spans 0 to 1 from its northwest corner. */
export interface WorldPoint {
  x: number;
  y: number;
}

export type Bounds = [west: number, south: number, east: number, north: number];

export const MAX_LATITUDE = 85.05;

const mercator = geoMercator()
  .scale(1 / (2 * Math.PI))
  .translate([0.5, 0.5]);

export function projectPosition({ lat, lng }: Position): WorldPoint {
  const [x, y] = mercator([lng, Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat))])!;
  return { x, y };
}

/** A `point` beyond the edge of the world gives the position on that edge. */
export function unprojectPoint({ x, y }: WorldPoint): Position {
  const [lng, lat] = mercator.invert!([Math.max(0, Math.min(1, x)), Math.max(0, Math.min(1, y))])!;
  return { lat, lng };
}

export function computeBounds(positions: readonly Position[]): Bounds {
  return positions.reduce<Bounds>(
    ([west, south, east, north], { lat, lng }) => [
      Math.min(west, lng),
      Math.min(south, lat),
      Math.max(east, lng),
      Math.max(north, lat),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function isInBounds([west, south, east, north]: Bounds, { lat, lng }: Position): boolean {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

const EQUATOR_LENGTH_KM = 40_075;

/** The ground distance that one world unit spans at latitude `lat`. */
export function computeWorldUnitKm(lat: number): number {
  return EQUATOR_LENGTH_KM * Math.cos((Math.min(Math.abs(lat), MAX_LATITUDE) * Math.PI) / 180);
}

export function computeCircleBounds(center: Position, radiusKm: number): Bounds {
  const { x, y } = projectPosition(center);
  const radius = radiusKm / computeWorldUnitKm(center.lat);
  return computeBounds([
    unprojectPoint({ x: x - radius, y: y - radius }),
    unprojectPoint({ x: x + radius, y: y + radius }),
  ]);
}
