import {
  findNearbyMembersContract,
  hasMatchingGeohash,
  isShareExpired,
} from '@emmaus/contracts/nearby';

import { firestoreShareReader } from './firestoreShareReader';
import { getLocationShare } from './locationShares';
import { searchNearbyMembers } from './searchNearbyMembers';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { getPrivateProfile } from '../core/profiles';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

export const findNearbyMembers = defineCallable({
  contract: findNearbyMembersContract,
  authorize: requireMember,
  async handle({ radiusKm, memberLimit }, caller) {
    const now = Date.now();
    const [privateProfile, ownShare] = await Promise.all([
      getPrivateProfile(caller.id),
      getLocationShare(caller.id),
    ]);
    if (privateProfile?.ageGroup !== 'adult') {
      throw new RefusalError('adults-only', 'ageGroup of the caller must be adult');
    }
    // Only a member whom others can find may search.
    if (!ownShare || isShareExpired(ownShare, now) || !hasMatchingGeohash(ownShare)) {
      throw new RefusalError('sharing-required', 'caller has no valid, unexpired location share');
    }
    await firestore.runTransaction(async (transaction) => {
      (await requireQuota(transaction, 'nearbySearches', caller.id)).recordUse();
    });

    return searchNearbyMembers(firestoreShareReader, {
      origin: ownShare,
      radiusKm,
      memberLimit,
      excludedUserIds: new Set([caller.id, ...privateProfile.hiddenUserIds]),
      now,
    });
  },
});
