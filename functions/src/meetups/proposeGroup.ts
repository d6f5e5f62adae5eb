import { proposeGroupContract } from '@emmaus/contracts/meetups';
import { FieldValue } from 'firebase-admin/firestore';

import { groupProposals, meetupGroups } from './collections';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

export const proposeGroup = defineCallable({
  contract: proposeGroupContract,
  authorize: requireMember,
  async handle({ proposalId, group }, caller) {
    const proposalRef = groupProposals.doc(proposalId);
    await firestore.runTransaction(async (transaction) => {
      const proposal = await transaction.get(proposalRef);
      const isRetry = proposal.get('proposerId') === caller.id;
      if (isRetry) return;

      // Approval stores the group under the proposal's id, and must not replace another group.
      if (proposal.exists || (await transaction.get(meetupGroups.doc(proposalId))).exists) {
        throw new RefusalError('invalid-input', 'proposalId is already in use');
      }
      const quota = await requireQuota(transaction, 'groupProposals', caller.id);

      quota.recordUse();
      transaction.create(proposalRef, {
        ...group,
        sourceYear: null,
        proposerId: caller.id,
        state: 'proposed',
        rejectionReason: null,
        createdAt: FieldValue.serverTimestamp(),
      });
    });
  },
});
