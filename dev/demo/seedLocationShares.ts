import type { Position } from '@emmaus/contracts/geo';
import { createShareFields } from '@emmaus/contracts/nearby';

import { DEMO_MEMBERS } from './members';
import type { Admin } from '../launcher/emulatorAdmin';

/** Ana shares nothing, so that her first visit starts with the explanation. */
const DEMO_POSITIONS: Record<string, Position> = {
  [DEMO_MEMBERS.mateo.id]: { lat: 40.75, lng: -73.98 },
  [DEMO_MEMBERS.joy.id]: { lat: 40.67, lng: -73.89 },
  [DEMO_MEMBERS.teresa.id]: { lat: 40.72, lng: -74.15 },
  [DEMO_MEMBERS.max.id]: { lat: 40.83, lng: -73.86 },
  [DEMO_MEMBERS.ruth.id]: { lat: 40.83, lng: -73.86 },
};

/** Writes what a member's phone would have uploaded. */
export async function seedLocationShare(
  { firestore, Timestamp }: Admin,
  userId: string,
  position: Position,
  updatedAt = Date.now(),
): Promise<void> {
  await firestore
    .doc(`locationShares/${userId}`)
    .set({ ...createShareFields(userId, position), updatedAt: Timestamp.fromMillis(updatedAt) });
}

export async function seedLocationShares(admin: Admin): Promise<void> {
  await Promise.all(
    Object.entries(DEMO_POSITIONS).map(([userId, position]) =>
      seedLocationShare(admin, userId, position),
    ),
  );
}
