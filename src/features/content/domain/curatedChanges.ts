import { z } from 'zod';

/** The server's version of a row, or its tombstone. The fields were validated when downloaded. */
export const curatedChangeSchema = z.looseObject({
  id: z.string(),
  isDeleted: z.literal(true).optional(),
});

export type CuratedChange = z.infer<typeof curatedChangeSchema>;

/** The position of the last downloaded document in the order of `updatedAt`, then id. */
export const syncCursorSchema = z.object({
  seconds: z.number(),
  nanoseconds: z.number(),
  id: z.string(),
});

export type SyncCursor = z.infer<typeof syncCursorSchema>;

/** Everything downloaded for one collection. */
export interface CuratedReplica {
  cursor: SyncCursor | null;
  changes: CuratedChange[];
}

/** Keeps the last version of each id, at the index of its first. */
export function mergeChanges(
  earlierChanges: CuratedChange[],
  laterChanges: CuratedChange[],
): CuratedChange[] {
  return [
    ...new Map([...earlierChanges, ...laterChanges].map((change) => [change.id, change])).values(),
  ];
}

export function applyChanges<Row extends { id: string }>(
  launchRows: Row[],
  changes: CuratedChange[],
): Row[] {
  return mergeChanges(launchRows, changes).filter((change) => !change.isDeleted) as Row[];
}
