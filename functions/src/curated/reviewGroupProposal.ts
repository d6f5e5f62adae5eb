import { reviewGroupProposalContract } from '@emmaus/contracts/curated/editing';
import { FieldValue } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { RefusalError } from '../core/RefusalError';

export const reviewGroupProposal = defineCallable({
  contract: reviewGroupProposalContract,
  authorize: requireEditor,
  async handle(review) {
    const proposalRef = firestore.collection('groupProposals').doc(review.proposalId);
    const groupRef = firestore.collection('meetupGroups').doc(review.proposalId);
    await firestore.runTransaction(async (transaction) => {
      const proposal = await transaction.get(proposalRef);
      if (!proposal.exists) throw new RefusalError('not-found', 'proposalId names no proposal');

      const storedState: string = proposal.get('state');
      if (storedState !== 'proposed') {
        const isRetry = storedState === review.state;
        if (isRetry) return;
        throw new RefusalError(
          'already-reviewed',
          `state must be proposed; received ${storedState}`,
        );
      }

      if (review.state === 'rejected') {
        transaction.update(proposalRef, { state: 'rejected', rejectionReason: review.reason });
        return;
      }
      if (review.state === 'approved') {
        if ((await transaction.get(groupRef)).exists) {
          throw new RefusalError('revision-conflict', 'proposalId is already the id of a group');
        }
        // The listing is public, so it does not name its proposer.
        transaction.create(groupRef, {
          ...review.fields,
          memberCount: 0,
          revision: 1,
          isDeleted: false,
          updatedAt: FieldValue.serverTimestamp(),
        });
      }
      transaction.update(proposalRef, { ...review.fields, state: review.state });
    });
  },
});
