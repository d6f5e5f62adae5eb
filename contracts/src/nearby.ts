import { geohashForLocation } from 'geofire-common';
import { z } from 'zod';

import { defineContract } from './callable';
import { timestampSchema } from './document';
import { positionSchema, type Position } from './geo';
import { DAY_MS } from './time';

// firestore.rules repeats these two, because owners write their share directly.
export const GRID_STEPS_PER_DEGREE = 100;
export const GEOHASH_LENGTH = 6;

export const SHARE_LIFETIME_MS = 7 * DAY_MS;
export const SEARCH_RADII_KM = [5, 25, 100] as const;
export const NEARBY_PAGE_SIZE = 50;
export const NEARBY_MAX_MEMBER_COUNT = 400;

export type SearchRadiusKm = (typeof SEARCH_RADII_KM)[number];

/** `locationShares/{uid}`. */
export const locationShareSchema = positionSchema.extend({
  userId: z.string(),
  geohash: z.string(),
  updatedAt: timestampSchema,
});

export type LocationShare = z.infer<typeof locationShareSchema>;

function roundDegrees(degrees: number): number {
  // `|| 0` replaces negative zero, whose sign would tell on which side of the line a member is.
  return Math.round(degrees * GRID_STEPS_PER_DEGREE) / GRID_STEPS_PER_DEGREE || 0;
}

/** Rounds to 0.01°, about 1 km. */
export function roundPosition({ lat, lng }: Position): Position {
  return { lat: roundDegrees(lat), lng: roundDegrees(lng) };
}

export function computeGeohash({ lat, lng }: Position): string {
  return geohashForLocation([lat, lng], GEOHASH_LENGTH);
}

/** Every field of a share but `updatedAt`. The geohash too comes from the rounded position. */
export function createShareFields(userId: string, position: Position) {
  const roundedPosition = roundPosition(position);
  return { userId, ...roundedPosition, geohash: computeGeohash(roundedPosition), sharing: true };
}

/** The rules cannot compute a geohash, so a modified client can store one of another position. */
export function hasMatchingGeohash(share: LocationShare): boolean {
  return share.geohash === computeGeohash(share);
}

export function isShareExpired({ updatedAt }: LocationShare, now: number): boolean {
  return now - updatedAt > SHARE_LIFETIME_MS;
}

/** `distanceKm` is measured between the two rounded positions. */
const nearbyMemberSchema = positionSchema.extend({ userId: z.string(), distanceKm: z.number() });

export type NearbyMember = z.infer<typeof nearbyMemberSchema>;

const nearbyResultSchema = z.object({ members: z.array(nearbyMemberSchema), hasMore: z.boolean() });

export type NearbyResult = z.infer<typeof nearbyResultSchema>;

/** The request has no position: the origin is the caller's own share. */
export const findNearbyMembersContract = defineContract(
  'findNearbyMembers',
  z.object({
    radiusKm: z.literal(SEARCH_RADII_KM),
    memberLimit: z.int().min(1).max(NEARBY_MAX_MEMBER_COUNT).default(NEARBY_PAGE_SIZE),
  }),
  nearbyResultSchema,
);
