import type { Position } from '@emmaus/contracts/geo';

import { admin, createMember } from './admin';
import { seedLocationShare } from '../../dev/demo/seedLocationShares';
import type { MemberSeed } from '../../dev/demo/seedMember';

/** Where the fake phone is. */
export const MIDTOWN: Position = { lat: 40.75, lng: -73.99 };
/** 3.0 km from `MIDTOWN`, and 2.79 km after rounding. */
export const LENOX_HILL: Position = { lat: 40.7707, lng: -73.9671 };

export async function createSharingMember(position: Position, overrides: Partial<MemberSeed> = {}) {
  const member = await createMember(overrides);
  await seedLocationShare(admin, member.id, position);
  return member;
}
