import { FieldValue } from 'firebase-admin/firestore';

import { blocks } from './blocks';
import { deleteMatchingDocuments, exportMatchingDocuments } from '../core/memberData';
import { privateProfiles } from '../core/profiles';
import { updateMatchingDocuments } from '../core/updateMatchingDocuments';

/** Leaves out who has blocked `userId`, which is the blockers' data. */
export async function exportBlockData(userId: string) {
  return {
    blocks: await exportMatchingDocuments(blocks.where('blockerId', '==', userId), [
      'blockedDisplayName',
      'createdAt',
    ]),
  };
}

export async function eraseBlockData(userId: string): Promise<void> {
  await deleteMatchingDocuments(blocks.where('blockerId', '==', userId));
  await deleteMatchingDocuments(blocks.where('blockedId', '==', userId));
  await updateMatchingDocuments(
    privateProfiles.where('hiddenUserIds', 'array-contains', userId),
    () => ({ hiddenUserIds: FieldValue.arrayRemove(userId) }),
  );
}
