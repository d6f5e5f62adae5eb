import { unblockMemberContract } from '@emmaus/contracts/blocks';
import { FieldValue } from 'firebase-admin/firestore';

import { getBlockRef } from './blocks';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { privateProfiles } from '../core/profiles';

export const unblockMember = defineCallable({
  contract: unblockMemberContract,
  authorize: requireMember,
  async handle({ userId: blockedId }, { id: blockerId }) {
    await firestore.runTransaction(async (transaction) => {
      const block = await transaction.get(getBlockRef(blockerId, blockedId));
      if (!block.exists) return;
      const reverseBlock = await transaction.get(getBlockRef(blockedId, blockerId));
      const blockedProfile = await transaction.get(privateProfiles.doc(blockedId));

      transaction.delete(block.ref);
      // After a mutual block, the two stay hidden from each other until both have unblocked.
      if (reverseBlock.exists) return;

      transaction.update(privateProfiles.doc(blockerId), {
        hiddenUserIds: FieldValue.arrayRemove(blockedId),
      });
      // The document is missing while that account is being deleted.
      if (blockedProfile.exists) {
        transaction.update(blockedProfile.ref, {
          hiddenUserIds: FieldValue.arrayRemove(blockerId),
        });
      }
    });
  },
});
