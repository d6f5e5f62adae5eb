import type { Position } from '@emmaus/contracts/geo';
import {
  findNearbyMembersContract,
  SEARCH_RADII_KM,
  type NearbyResult,
  type SearchRadiusKm,
} from '@emmaus/contracts/nearby';
import { z } from 'zod';

import { callFunction } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

export const nearbyKeys = {
  /** `origin` is not sent. It is in the key so that a member who has moved searches again. */
  search: (origin: Position, radiusKm: SearchRadiusKm) => ['nearbyMembers', origin, radiusKm],
};

export const storedSearchRadius = defineStoredValue(
  'personal',
  'nearbyRadiusKm',
  z.literal(SEARCH_RADII_KM),
  25,
);

export function findNearbyMembers(
  backend: Backend,
  radiusKm: SearchRadiusKm,
  memberLimit: number,
): Promise<NearbyResult> {
  return callFunction(backend, findNearbyMembersContract, { radiusKm, memberLimit });
}
