import { deleteCuratedItemContract } from '@emmaus/contracts/curated/editing';
import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';

import { assertBaseRevision, getRevision } from './revision';
import { firestore } from '../core/admin';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { deleteMatchingDocuments, drainQuery } from '../core/memberData';

/** Phones learn of a deletion only by downloading it, so the document stays. */
function createTombstone(snapshot: DocumentSnapshot) {
  return {
    revision: getRevision(snapshot) + 1,
    isDeleted: true,
    updatedAt: FieldValue.serverTimestamp(),
  };
}

function deleteStatuses(initiativeId: string): Promise<void> {
  const statuses = firestore
    .collection('initiativeStatuses')
    .where('initiativeId', '==', initiativeId);
  return drainQuery(statuses, (documents) => {
    const batch = firestore.batch();
    for (const document of documents) batch.set(document.ref, createTombstone(document));
    return batch.commit();
  });
}

export const deleteCuratedItem = defineCallable({
  contract: deleteCuratedItemContract,
  authorize: requireEditor,
  async handle({ collection, id, baseRevision }) {
    const itemRef = firestore.collection(collection).doc(id);
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(itemRef);
      if (snapshot.get('isDeleted') === true) return;
      assertBaseRevision(snapshot, baseRevision);
      transaction.set(itemRef, createTombstone(snapshot));
    });

    if (collection === 'initiatives') await deleteStatuses(id);
    if (collection === 'meetupGroups') {
      await deleteMatchingDocuments(
        firestore.collection('groupMemberships').where('groupId', '==', id),
      );
    }
  },
});
