import { computeDistanceKm, type Position } from '@emmaus/contracts/geo';

export function listNearest<Row extends Position>(
  rows: readonly Row[],
  origin: Position,
  rowLimit: number,
): (Row & { distanceKm: number })[] {
  return rows
    .map((row) => ({ ...row, distanceKm: computeDistanceKm(origin, row) }))
    .sort((first, second) => first.distanceKm - second.distanceKm)
    .slice(0, rowLimit);
}
