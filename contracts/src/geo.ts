import { distanceBetween } from 'geofire-common';
import { z } from 'zod';

export const positionSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});

export type Position = z.infer<typeof positionSchema>;

/** The great-circle distance. */
export function computeDistanceKm(from: Position, to: Position): number {
  return distanceBetween([from.lat, from.lng], [to.lat, to.lng]);
}

/** "under 1 km", and then whole kilometers, rounded up. */
export function formatDistance(distanceKm: number): string {
  return distanceKm < 1 ? 'under 1 km' : `${Math.ceil(distanceKm).toLocaleString('en-US')} km`;
}
