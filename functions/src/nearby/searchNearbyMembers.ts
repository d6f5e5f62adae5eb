import type { Position } from '@emmaus/contracts/geo';
import { isShareExpired, type NearbyMember, type NearbyResult } from '@emmaus/contracts/nearby';

import { iterateSharesByDistance } from './iterateSharesByDistance';
import type { ShareReader } from './shareReader.types';

export interface NearbySearch {
  origin: Position;
  radiusKm: number;
  memberLimit: number;
  excludedUserIds: ReadonlySet<string>;
  now: number;
}

async function filterActiveAdults(reader: ShareReader, candidates: NearbyMember[]) {
  if (candidates.length === 0) return [];
  const userIds = await reader.filterActiveAdultIds(candidates.map(({ userId }) => userId));
  return candidates.filter(({ userId }) => userIds.includes(userId));
}

export async function searchNearbyMembers(
  reader: ShareReader,
  { origin, radiusKm, memberLimit, excludedUserIds, now }: NearbySearch,
): Promise<NearbyResult> {
  const members: NearbyMember[] = [];
  let candidates: NearbyMember[] = [];

  for await (const share of iterateSharesByDistance(reader, origin, radiusKm)) {
    const { userId, lat, lng, distanceKm } = share;
    if (excludedUserIds.has(userId) || isShareExpired(share, now)) continue;
    candidates.push({ userId, lat, lng, distanceKm });

    // Profiles are read in one batch, once there are enough candidates to exceed the limit.
    if (members.length + candidates.length <= memberLimit) continue;
    members.push(...(await filterActiveAdults(reader, candidates)));
    candidates = [];
    if (members.length > memberLimit) break;
  }

  members.push(...(await filterActiveAdults(reader, candidates)));
  return { members: members.slice(0, memberLimit), hasMore: members.length > memberLimit };
}
