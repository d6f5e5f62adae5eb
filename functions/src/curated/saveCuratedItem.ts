import { isDeepStrictEqual } from 'node:util';

import { saveCuratedItemContract } from '@emmaus/contracts/curated/editing';
import { FieldValue } from 'firebase-admin/firestore';

import { assertBaseRevision, getRevision } from './revision';
import { firestore } from '../core/admin';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';

export const saveCuratedItem = defineCallable({
  contract: saveCuratedItemContract,
  authorize: requireEditor,
  async handle({ collection, id, baseRevision, fields }) {
    const itemRef = firestore.collection(collection).doc(id);
    await firestore.runTransaction(async (transaction) => {
      const snapshot = await transaction.get(itemRef);
      // A retry after a lost response must not conflict with its own first attempt.
      const isAlreadyStored = Object.entries(fields).every(([name, value]) =>
        isDeepStrictEqual(snapshot.get(name), value),
      );
      if (isAlreadyStored) return;

      assertBaseRevision(snapshot, baseRevision);
      // Merging keeps a group's memberCount.
      transaction.set(
        itemRef,
        {
          ...fields,
          revision: getRevision(snapshot) + 1,
          isDeleted: false,
          updatedAt: FieldValue.serverTimestamp(),
        },
        { merge: true },
      );
    });
  },
});
