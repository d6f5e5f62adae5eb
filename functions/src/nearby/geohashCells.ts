import { computeDistanceKm, type Position } from '@emmaus/contracts/geo';
import { computeGeohash, GRID_STEPS_PER_DEGREE } from '@emmaus/contracts/nearby';
import { decode_bbox as decodeBounds } from 'ngeohash';

const GEOHASH_ALPHABET = [...'0123456789bcdefghjkmnpqrstuvwxyz'];
const RADIANS_PER_DEGREE = Math.PI / 180;
const FLOATING_POINT_MARGIN_KM = 1e-6;

export function listChildCells(geohash: string): string[] {
  return GEOHASH_ALPHABET.map((character) => geohash + character);
}

/** A lower bound on the distance from `origin` to any position in the cell. */
export function computeCellDistanceKm(origin: Position, geohash: string): number {
  const [south, west, north, east] = decodeBounds(geohash);
  const meridians = origin.lng >= west && origin.lng <= east ? [origin.lng] : [west, east];
  const distancesKm = meridians.flatMap((lng) => {
    // On a sphere, the nearest point of another meridian lies closer to the pole than `origin`.
    const nearestLat =
      Math.atan2(
        Math.tan(origin.lat * RADIANS_PER_DEGREE),
        Math.cos((lng - origin.lng) * RADIANS_PER_DEGREE),
      ) / RADIANS_PER_DEGREE;
    const lats = nearestLat > south && nearestLat < north ? [nearestLat] : [south, north];
    return lats.map((lat) => computeDistanceKm(origin, { lat, lng }));
  });
  return Math.min(...distancesKm) - FLOATING_POINT_MARGIN_KM;
}

function listGridDegrees(minDegrees: number, maxDegrees: number): number[] {
  const firstStep = Math.floor(minDegrees * GRID_STEPS_PER_DEGREE);
  const lastStep = Math.ceil(maxDegrees * GRID_STEPS_PER_DEGREE);
  return Array.from(
    { length: lastStep - firstStep + 1 },
    (_, index) => (firstStep + index) / GRID_STEPS_PER_DEGREE,
  );
}

/** The rounded positions in a cell of full length. There are at most two. */
export function listGridPositions(geohash: string): Position[] {
  const [south, west, north, east] = decodeBounds(geohash);
  return listGridDegrees(south, north)
    .flatMap((lat) => listGridDegrees(west, east).map((lng) => ({ lat, lng })))
    .filter((position) => computeGeohash(position) === geohash);
}
