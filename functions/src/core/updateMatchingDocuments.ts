import type { DocumentData, Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { firestore } from './admin';
import { drainQuery } from './memberData';

/** The fields from `getChanges` must make each document stop matching `query`. */
export function updateMatchingDocuments(
  query: Query,
  getChanges: (document: QueryDocumentSnapshot) => DocumentData,
): Promise<void> {
  return drainQuery(query, (documents) => {
    const batch = firestore.batch();
    for (const document of documents) batch.update(document.ref, getChanges(document));
    return batch.commit();
  });
}
