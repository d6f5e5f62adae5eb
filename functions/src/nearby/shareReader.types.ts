import type { Position } from '@emmaus/contracts/geo';
import type { LocationShare } from '@emmaus/contracts/nearby';

/** Every read that a search makes. */
export interface ShareReader {
  /** Counts no further than `limit`. */
  countSharesInCell(geohash: string, limit: number): Promise<number>;
  listSharesInCell(geohash: string, limit: number): Promise<LocationShare[]>;
  /** In the order of user ids, from the first one if `afterUserId` is empty. */
  listSharesAt(position: Position, afterUserId: string, limit: number): Promise<LocationShare[]>;
  filterActiveAdultIds(userIds: string[]): Promise<string[]>;
}
