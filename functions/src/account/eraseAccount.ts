import { RATE_LIMITS, type RateLimitName } from '@emmaus/contracts/rateLimits';

import { deleteAuthUser, type DeletionRequest } from './deletionRequests';
import { eraseChatData } from '../chat/memberData';
import { firestore } from '../core/admin';
import { privateProfiles, users } from '../core/profiles';
import { getRateLimitRef } from '../core/rateLimit';
import { eraseMeetupData } from '../meetups/memberData';
import { eraseBlockData } from '../members/memberData';
import { erasePasskeyData } from '../passkeys/memberData';
import { eraseReportData } from '../reports/memberData';
import { eraseWallData } from '../wall/memberData';

async function deleteProfilesAndRateLimits(userId: string): Promise<void> {
  const batch = firestore.batch().delete(users.doc(userId)).delete(privateProfiles.doc(userId));
  for (const name of Object.keys(RATE_LIMITS) as RateLimitName[]) {
    batch.delete(getRateLimitRef(name, userId));
  }
  await batch.commit();
}

/** Every step is idempotent, so a second call finishes a call that was interrupted at any point. */
export async function eraseAccount(request: DeletionRequest): Promise<void> {
  const { id: userId, shouldEraseMessageText } = request;
  await firestore.collection('locationShares').doc(userId).delete();
  await deleteAuthUser(request);
  await erasePasskeyData(userId);
  await eraseWallData(userId);
  await eraseChatData(userId, { shouldEraseMessageText });
  await eraseMeetupData(userId);
  // After the content, which a block hides from the other member until it is gone.
  await eraseBlockData(userId);
  await eraseReportData(userId);
  await deleteProfilesAndRateLimits(userId);
}
