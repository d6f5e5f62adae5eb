import type { EditableProfile } from '@emmaus/contracts/profile';
import { doc, runTransaction, type DocumentData } from 'firebase/firestore';

import { runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

/** Uses a transaction, because `updateDoc` would be queued offline and sent after it had "failed". */
function updateFields({ firestore }: Backend, path: string, fields: DocumentData): Promise<void> {
  return runRequest(() =>
    runTransaction(
      firestore,
      async (transaction) => void transaction.update(doc(firestore, path), fields),
      { maxAttempts: 1 },
    ),
  );
}

export function updateProfile(backend: Backend, userId: string, profile: EditableProfile) {
  return updateFields(backend, `users/${userId}`, profile);
}

export function setAcceptsDirectChats(
  backend: Backend,
  userId: string,
  acceptsDirectChats: boolean,
) {
  return updateFields(backend, `privateProfiles/${userId}`, { acceptsDirectChats });
}
