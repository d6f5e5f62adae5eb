import { parseDocument } from '@emmaus/contracts/document';
import { locationShareSchema, type LocationShare } from '@emmaus/contracts/nearby';
import { FieldPath, type CollectionReference, type Query } from 'firebase-admin/firestore';

import { locationShares } from './locationShares';
import type { ShareReader } from './shareReader.types';
import { firestore } from '../core/admin';
import { privateProfiles, users } from '../core/profiles';

function queryCell(geohash: string, limit: number): Query {
  // `~` sorts after every geohash character.
  return locationShares.orderBy('geohash').startAt(geohash).endBefore(`${geohash}~`).limit(limit);
}

async function readShares(query: Query): Promise<LocationShare[]> {
  return (await query.get()).docs.map((document) => parseDocument(locationShareSchema, document));
}

/** The field mask keeps profile photos out of the response. */
async function readFieldValues(
  collection: CollectionReference,
  ids: string[],
  fieldName: string,
): Promise<unknown[]> {
  const refs = ids.map((id) => collection.doc(id));
  const documents = await firestore.getAll(...refs, { fieldMask: [fieldName] });
  return documents.map((document) => document.get(fieldName));
}

export const firestoreShareReader: ShareReader = {
  async countSharesInCell(geohash, limit) {
    return (await queryCell(geohash, limit).count().get()).data().count;
  },

  listSharesInCell: (geohash, limit) => readShares(queryCell(geohash, limit)),

  listSharesAt({ lat, lng }, afterUserId, limit) {
    const firstPage = locationShares
      .where('lat', '==', lat)
      .where('lng', '==', lng)
      .orderBy(FieldPath.documentId())
      .limit(limit);
    return readShares(afterUserId ? firstPage.startAfter(afterUserId) : firstPage);
  },

  async filterActiveAdultIds(userIds) {
    const [statuses, ageGroups] = await Promise.all([
      readFieldValues(users, userIds, 'status'),
      readFieldValues(privateProfiles, userIds, 'ageGroup'),
    ]);
    return userIds.filter(
      (_, index) => statuses[index] === 'active' && ageGroups[index] === 'adult',
    );
  },
};
