import { CURATED_COLLECTIONS, CURATED_SCHEMAS } from '@emmaus/contracts/curated/collections';
import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import { LAUNCH_CONTENT } from '../../content/launchContent';

/**
 * Creates the rows of `content/` that Firestore lacks, and returns their count. An edited row and
 * a tombstone both exist, so neither is overwritten.
 */
export async function loadLaunchContent(firestore: Firestore): Promise<number> {
  let createdCount = 0;
  for (const collectionName of CURATED_COLLECTIONS) {
    const collection = firestore.collection(collectionName);
    const existingIds = new Set((await collection.select().get()).docs.map(({ id }) => id));
    const missingRows = LAUNCH_CONTENT[collectionName].filter(({ id }) => !existingIds.has(id));

    const batch = firestore.batch();
    for (const row of missingRows) {
      batch.create(collection.doc(row.id), {
        ...CURATED_SCHEMAS[collectionName].parse(row),
        isDeleted: false,
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
    await batch.commit();
    createdCount += missingRows.length;
  }
  return createdCount;
}
