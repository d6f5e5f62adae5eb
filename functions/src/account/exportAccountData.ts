import { exportAccountDataContract } from '@emmaus/contracts/account';

import { requireEmail } from '../auth/requireEmail';
import { exportChatData } from '../chat/memberData';
import { firestore } from '../core/admin';
import { requireSignIn } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { exportDocument } from '../core/memberData';
import { privateProfiles, users } from '../core/profiles';
import { requireQuota } from '../core/rateLimit';
import { exportMeetupData } from '../meetups/memberData';
import { exportBlockData } from '../members/memberData';
import { exportPasskeyData } from '../passkeys/memberData';
import { exportReportData } from '../reports/memberData';
import { exportWallData } from '../wall/memberData';

const PROFILE_FIELDS = [
  'displayName',
  'bio',
  'denomination',
  'photoUrl',
  'role',
  'status',
  'createdAt',
];
// Without `hiddenUserIds`, which would reveal who has blocked the member.
const PRIVATE_PROFILE_FIELDS = ['ageGroup', 'consentedAt', 'acceptsDirectChats'];
const LOCATION_FIELDS = ['lat', 'lng', 'updatedAt'];

async function exportProfileData(userId: string) {
  const [profile, privateProfile, locationShare] = await Promise.all([
    users.doc(userId).get(),
    privateProfiles.doc(userId).get(),
    firestore.collection('locationShares').doc(userId).get(),
  ]);
  return {
    profile: {
      ...exportDocument(profile, PROFILE_FIELDS),
      ...exportDocument(privateProfile, PRIVATE_PROFILE_FIELDS),
    },
    location: locationShare.exists ? exportDocument(locationShare, LOCATION_FIELDS) : null,
  };
}

const SECTION_EXPORTERS = [
  exportProfileData,
  exportWallData,
  exportChatData,
  exportMeetupData,
  exportBlockData,
  exportReportData,
  exportPasskeyData,
];

export const exportAccountData = defineCallable({
  contract: exportAccountDataContract,
  authorize: requireSignIn,
  options: { memory: '512MiB' },
  async handle(_input, caller) {
    const email = await requireEmail(caller.id);
    await firestore.runTransaction(async (transaction) => {
      const quota = await requireQuota(transaction, 'dataExports', caller.id);
      quota.recordUse();
    });

    const sections = await Promise.all(
      SECTION_EXPORTERS.map((exportSection) => exportSection(caller.id)),
    );
    return Object.assign(
      { exportedAt: new Date().toISOString(), id: caller.id, email },
      ...sections,
    );
  },
});
