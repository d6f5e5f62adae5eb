import { parseDocument } from '@emmaus/contracts/document';
import { profileSchema, type Profile } from '@emmaus/contracts/profile';
import { doc, getDocFromServer } from 'firebase/firestore';

import { runRequest } from '@/core/data/request';
import { getErrorCode } from '@/core/domain/AppError';
import type { Backend } from '@/services/backend';

export const profileKeys = {
  detail: (userId: string | null) => ['profiles', userId],
};

/** Resolves to `null` for a profile that is deleted, or that the rules withhold from the caller. */
export async function fetchProfile(
  { firestore }: Backend,
  userId: string,
): Promise<Profile | null> {
  try {
    return await runRequest(async () => {
      const snapshot = await getDocFromServer(doc(firestore, 'users', userId));
      const profile = snapshot.exists() ? parseDocument(profileSchema, snapshot) : null;
      return profile?.status === 'deleted' ? null : profile;
    });
  } catch (error) {
    if (getErrorCode(error) === 'permission-denied') return null;
    throw error;
  }
}
