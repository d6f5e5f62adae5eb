import { blockMemberContract } from '@emmaus/contracts/blocks';
import { FieldValue } from 'firebase-admin/firestore';

import { getBlockRef } from './blocks';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { privateProfiles, users } from '../core/profiles';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

export const blockMember = defineCallable({
  contract: blockMemberContract,
  authorize: requireMember,
  async handle({ userId: blockedId }, { id: blockerId }) {
    if (blockedId === blockerId) {
      throw new RefusalError('cannot-target-self', 'userId must differ from the id of the caller');
    }
    await firestore.runTransaction(async (transaction) => {
      const block = await transaction.get(getBlockRef(blockerId, blockedId));
      if (block.exists) return;

      const profile = await transaction.get(users.doc(blockedId));
      if (!profile.exists || profile.get('status') === 'deleted') {
        throw new RefusalError('member-unavailable', 'userId has no profile');
      }
      const reverseBlock = await transaction.get(getBlockRef(blockedId, blockerId));
      const isProfileReadable = profile.get('status') === 'active' && !reverseBlock.exists;
      const quota = await requireQuota(transaction, 'interactions', blockerId);

      quota.recordUse();
      transaction.create(block.ref, {
        blockerId,
        blockedId,
        blockedDisplayName: isProfileReadable ? profile.get('displayName') : null,
        createdAt: FieldValue.serverTimestamp(),
      });
      transaction.update(privateProfiles.doc(blockerId), {
        hiddenUserIds: FieldValue.arrayUnion(blockedId),
      });
      transaction.update(privateProfiles.doc(blockedId), {
        hiddenUserIds: FieldValue.arrayUnion(blockerId),
      });
    });
  },
});
