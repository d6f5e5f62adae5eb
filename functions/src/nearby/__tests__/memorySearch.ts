import { computeDistanceKm } from '@emmaus/contracts/geo';
import type { LocationShare } from '@emmaus/contracts/nearby';

import type { NearbySearch } from '../searchNearbyMembers';
import type { ShareReader } from '../shareReader.types';

const compareUserIds = (first: { userId: string }, second: { userId: string }) =>
  first.userId < second.userId ? -1 : 1;

/** Answers as Firestore does, and counts reads as Firestore bills them. */
export function createMemoryReader(
  shares: LocationShare[],
  inactiveUserIds: ReadonlySet<string> = new Set(),
) {
  const sharesByKey = new Map<string, LocationShare[]>();
  for (const share of [...shares].sort(compareUserIds)) {
    const cells = [...share.geohash].map((_, index) => share.geohash.slice(0, index + 1));
    for (const key of [...cells, `${share.lat},${share.lng}`]) {
      if (!sharesByKey.has(key)) sharesByKey.set(key, []);
      sharesByKey.get(key)!.push(share);
    }
  }

  const usage = { readCount: 0 };
  const selectShares = (key: string, limit: number, afterUserId = '') =>
    (sharesByKey.get(key) ?? []).filter(({ userId }) => userId > afterUserId).slice(0, limit);

  async function readShares(key: string, limit: number, afterUserId?: string) {
    const page = selectShares(key, limit, afterUserId);
    usage.readCount += Math.max(1, page.length);
    return page;
  }

  const reader: ShareReader = {
    async countSharesInCell(geohash, limit) {
      usage.readCount += 1;
      return selectShares(geohash, limit).length;
    },
    listSharesInCell: readShares,
    listSharesAt: ({ lat, lng }, afterUserId, limit) =>
      readShares(`${lat},${lng}`, limit, afterUserId),
    async filterActiveAdultIds(userIds) {
      usage.readCount += 2 * userIds.length;
      return userIds.filter((userId) => !inactiveUserIds.has(userId));
    },
  };
  return { reader, usage };
}

export function searchByBruteForce(
  shares: LocationShare[],
  { origin, radiusKm, memberLimit }: NearbySearch,
) {
  // Many shares have one position, and trigonometry is slow in Jest's sandbox.
  const distancesKm = new Map<number, number>();
  const members = shares
    .map(({ userId, lat, lng }) => {
      const positionKey = lat * 100_000 + lng;
      const distanceKm = distancesKm.get(positionKey) ?? computeDistanceKm(origin, { lat, lng });
      distancesKm.set(positionKey, distanceKm);
      return { userId, lat, lng, distanceKm };
    })
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((first, second) => first.distanceKm - second.distanceKm || compareUserIds(first, second));
  return { members: members.slice(0, memberLimit), hasMore: members.length > memberLimit };
}
