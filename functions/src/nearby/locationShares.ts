import { parseDocument } from '@emmaus/contracts/document';
import {
  locationShareSchema,
  SHARE_LIFETIME_MS,
  type LocationShare,
} from '@emmaus/contracts/nearby';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { deleteMatchingDocuments } from '../core/memberData';

export const locationShares = firestore.collection('locationShares');

export async function getLocationShare(userId: string): Promise<LocationShare | null> {
  const snapshot = await locationShares.doc(userId).get();
  return snapshot.exists ? parseDocument(locationShareSchema, snapshot) : null;
}

export function deleteExpiredShares(now: number): Promise<void> {
  return deleteMatchingDocuments(
    locationShares.where('updatedAt', '<', Timestamp.fromMillis(now - SHARE_LIFETIME_MS)),
  );
}
