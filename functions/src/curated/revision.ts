import type { DocumentSnapshot } from 'firebase-admin/firestore';

import { RefusalError } from '../core/RefusalError';

/** Launch content that no editor has changed is at revision 0, whether or not it was loaded. */
export function getRevision(snapshot: DocumentSnapshot): number {
  return snapshot.get('revision') ?? 0;
}

/** A `baseRevision` of `null` claims a new id, which a tombstone leaves free. */
export function assertBaseRevision(snapshot: DocumentSnapshot, baseRevision: number | null): void {
  const isIdFree = !snapshot.exists || snapshot.get('isDeleted') === true;
  const isCurrent = baseRevision === null ? isIdFree : baseRevision === getRevision(snapshot);
  if (!isCurrent) {
    throw new RefusalError(
      'revision-conflict',
      `baseRevision must be ${getRevision(snapshot)}; received ${baseRevision}`,
    );
  }
}
