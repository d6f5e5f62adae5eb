import {
  Timestamp,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';

import { firestore } from './admin';

const BATCH_SIZE = 200;

export type ExportedDocument = Record<string, unknown>;

/**
 * Passes the documents of `query` to `processBatch` until none is left. `processBatch` must make
 * its documents stop matching, which also lets an interrupted run continue where it stopped.
 */
export async function drainQuery(
  query: Query,
  processBatch: (documents: QueryDocumentSnapshot[]) => Promise<unknown>,
): Promise<void> {
  for (;;) {
    const { docs } = await query.limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    await processBatch(docs);
  }
}

export function deleteMatchingDocuments(query: Query): Promise<void> {
  return drainQuery(query, (documents) => {
    const batch = firestore.batch();
    for (const document of documents) batch.delete(document.ref);
    return batch.commit();
  });
}

/** The named fields of a document, with timestamps as ISO 8601 text. */
export function exportDocument(document: DocumentSnapshot, fieldNames: string[]): ExportedDocument {
  const entries = fieldNames.map((fieldName) => {
    const value: unknown = document.get(fieldName);
    return [fieldName, value instanceof Timestamp ? value.toDate().toISOString() : (value ?? null)];
  });
  return Object.fromEntries(entries);
}

export async function exportMatchingDocuments(
  query: Query,
  fieldNames: string[],
): Promise<ExportedDocument[]> {
  const documents: QueryDocumentSnapshot[] = [];
  for (;;) {
    const lastDocument = documents.at(-1);
    const page = await (lastDocument ? query.startAfter(lastDocument) : query)
      .limit(BATCH_SIZE)
      .get();
    documents.push(...page.docs);
    if (page.size < BATCH_SIZE)
      return documents.map((document) => exportDocument(document, fieldNames));
  }
}
