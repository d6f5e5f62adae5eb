import { computeDistanceKm, type Position } from '@emmaus/contracts/geo';
import { GEOHASH_LENGTH, hasMatchingGeohash, type LocationShare } from '@emmaus/contracts/nearby';

import { computeCellDistanceKm, listChildCells, listGridPositions } from './geohashCells';
import type { ShareReader } from './shareReader.types';

/** A cell with this many shares is subdivided instead of read. */
const QUERY_LIMIT = 25;
/** Such a cell is up to 156 km wide. Larger ones are subdivided without a query. */
const MIN_QUERIED_GEOHASH_LENGTH = 3;
const PARALLEL_QUERY_COUNT = 8;

export type MeasuredShare = LocationShare & { distanceKm: number };

type SortKey = Pick<MeasuredShare, 'distanceKm' | 'userId'>;

/** Unread shares in a cell or at one rounded position. None of them sorts before the area's key. */
type Area = SortKey & ({ geohash: string } | { position: Position });

interface Visit {
  shares: LocationShare[];
  subareas: Area[];
}

function compareSortKeys(first: SortKey, second: SortKey): number {
  if (first.distanceKm !== second.distanceKm) return first.distanceKm - second.distanceKm;
  if (first.userId === second.userId) return 0;
  // Firestore orders ids by their bytes, which localeCompare does not.
  return first.userId < second.userId ? -1 : 1;
}

function subdivideCell(origin: Position, geohash: string): Area[] {
  if (geohash.length === GEOHASH_LENGTH) {
    return listGridPositions(geohash).map((position) => ({
      position,
      distanceKm: computeDistanceKm(origin, position),
      userId: '',
    }));
  }
  return listChildCells(geohash).map((childGeohash) => ({
    geohash: childGeohash,
    distanceKm: computeCellDistanceKm(origin, childGeohash),
    userId: '',
  }));
}

/** Counts before it reads, because Firestore bills a count of up to 1,000 shares as one read. */
async function visitCell(reader: ShareReader, origin: Position, geohash: string): Promise<Visit> {
  if (geohash.length >= MIN_QUERIED_GEOHASH_LENGTH) {
    const shareCount = await reader.countSharesInCell(geohash, QUERY_LIMIT);
    if (shareCount === 0) return { shares: [], subareas: [] };
    if (shareCount < QUERY_LIMIT) {
      return { shares: await reader.listSharesInCell(geohash, QUERY_LIMIT), subareas: [] };
    }
  }
  return { shares: [], subareas: subdivideCell(origin, geohash) };
}

async function visitArea(reader: ShareReader, origin: Position, area: Area): Promise<Visit> {
  if ('geohash' in area) return visitCell(reader, origin, area.geohash);
  const shares = await reader.listSharesAt(area.position, area.userId, QUERY_LIMIT);
  const lastShareOfFullPage = shares[QUERY_LIMIT - 1];
  return {
    shares,
    subareas: lastShareOfFullPage ? [{ ...area, userId: lastShareOfFullPage.userId }] : [],
  };
}

/**
 * Yields the shares within `radiusKm` by distance and then user id, reading only as many as are
 * consumed. This is a best-first search: a share is yielded once no unread area sorts before it.
 */
export async function* iterateSharesByDistance(
  reader: ShareReader,
  origin: Position,
  radiusKm: number,
): AsyncGenerator<MeasuredShare, void> {
  const sortWithinRadius = <Entry extends SortKey>(entries: Entry[]) =>
    entries.filter(({ distanceKm }) => distanceKm <= radiusKm).sort(compareSortKeys);

  let areas = sortWithinRadius(subdivideCell(origin, ''));
  let waitingShares: MeasuredShare[] = [];
  while (areas.length > 0) {
    const nearestAreas = areas.splice(0, PARALLEL_QUERY_COUNT);
    const visits = await Promise.all(nearestAreas.map((area) => visitArea(reader, origin, area)));
    areas = sortWithinRadius([...areas, ...visits.flatMap(({ subareas }) => subareas)]);

    const newShares = visits
      .flatMap(({ shares }) => shares)
      .filter(hasMatchingGeohash)
      .map((share) => ({ ...share, distanceKm: computeDistanceKm(origin, share) }));
    waitingShares = sortWithinRadius([...waitingShares, ...newShares]);

    const [nextArea] = areas;
    const isFinal = (share: MeasuredShare) => !nextArea || compareSortKeys(share, nextArea) <= 0;
    yield* waitingShares.filter(isFinal);
    waitingShares = waitingShares.filter((share) => !isFinal(share));
  }
}
