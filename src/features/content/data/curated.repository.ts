import {
  CURATED_SCHEMAS,
  type CuratedCollection,
  type CuratedRow,
} from '@emmaus/contracts/curated/collections';
import {
  collection,
  documentId,
  getDocsFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { z } from 'zod';

import { runRequest } from '@/core/data/request';
import { defineStoredValue } from '@/core/data/storage';
import type { Backend } from '@/services/backend';

import { readReplica, writeReplica } from './curatedReplica.storage';
import { LAUNCH_CONTENT } from '../../../../content/launchContent';
import {
  applyChanges,
  mergeChanges,
  type CuratedChange,
  type SyncCursor,
} from '../domain/curatedChanges';

const PAGE_SIZE = 250;
const PAGE_TIMEOUT_MS = 30_000;

export const curatedKeys = {
  rows: (collectionName: CuratedCollection) => ['device', 'curated', collectionName],
};

/** When every collection was last synced, in epoch milliseconds. */
export const storedSyncTime = defineStoredValue('device', 'curatedSyncedAt', z.number(), 0);

const serverFieldsSchema = z.object({
  revision: z.number().optional(),
  memberCount: z.number().optional(),
});

/** The bundled launch content with every downloaded change applied. Makes no request. */
export async function readCuratedRows<Collection extends CuratedCollection>(
  collectionName: Collection,
): Promise<CuratedRow<Collection>[]> {
  const { changes } = await readReplica(collectionName);
  return applyChanges<CuratedRow<Collection>>(LAUNCH_CONTENT[collectionName], changes);
}

/** Returns no change for an invalid document, so that one bad row cannot block the others. */
function parseChange(
  collectionName: CuratedCollection,
  document: QueryDocumentSnapshot,
): CuratedChange[] {
  const data = document.data();
  if (data.isDeleted === true) return [{ id: document.id, isDeleted: true }];
  const fields = CURATED_SCHEMAS[collectionName].safeParse(data).data;
  return fields ? [{ id: document.id, ...fields, ...serverFieldsSchema.safeParse(data).data }] : [];
}

async function fetchPage(
  { firestore }: Backend,
  collectionName: CuratedCollection,
  cursor: SyncCursor | null,
) {
  const firstPage = query(
    collection(firestore, collectionName),
    orderBy('updatedAt'),
    orderBy(documentId()),
    limit(PAGE_SIZE),
  );
  const page = cursor
    ? query(firstPage, startAfter(new Timestamp(cursor.seconds, cursor.nanoseconds), cursor.id))
    : firstPage;
  // getDocs resolves with an empty snapshot when offline, which would count as a completed sync.
  return (await runRequest(() => getDocsFromServer(page), PAGE_TIMEOUT_MS)).docs;
}

/** Downloads what changed since the last sync, and returns the number of documents received. */
export async function syncCuratedCollection(
  backend: Backend,
  collectionName: CuratedCollection,
): Promise<number> {
  const replica = await readReplica(collectionName);
  const documents: QueryDocumentSnapshot[] = [];
  let { cursor } = replica;
  let page: QueryDocumentSnapshot[];
  do {
    page = await fetchPage(backend, collectionName, cursor);
    documents.push(...page);
    const lastDocument = page.at(-1);
    if (lastDocument) {
      const { seconds, nanoseconds }: Timestamp = lastDocument.get('updatedAt');
      cursor = { seconds, nanoseconds, id: lastDocument.id };
    }
  } while (page.length === PAGE_SIZE);

  if (documents.length > 0) {
    const newChanges = documents.flatMap((document) => parseChange(collectionName, document));
    await writeReplica(collectionName, {
      cursor,
      changes: mergeChanges(replica.changes, newChanges),
    });
  }
  return documents.length;
}
