import { joinIds } from '@emmaus/contracts/document';
import { setPostReactionContract } from '@emmaus/contracts/wall';
import { FieldValue } from 'firebase-admin/firestore';

import { assertAuthorNotHidden, postReactions, posts, requireVisiblePost } from './posts';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';

export const setPostReaction = defineCallable({
  contract: setPostReactionContract,
  authorize: requireMember,
  async handle({ postId, isPraying }, { id: userId }) {
    const reactionRef = postReactions.doc(joinIds(postId, userId));
    await firestore.runTransaction(async (transaction) => {
      const wasPraying = (await transaction.get(reactionRef)).exists;
      if (wasPraying === isPraying) return;
      const quota = await requireQuota(transaction, 'interactions', userId);
      await assertAuthorNotHidden(await requireVisiblePost(transaction, postId), userId);

      quota.recordUse();
      if (isPraying) {
        transaction.create(reactionRef, {
          postId,
          userId,
          createdAt: FieldValue.serverTimestamp(),
        });
      } else {
        transaction.delete(reactionRef);
      }
      transaction.update(posts.doc(postId), {
        reactionCount: FieldValue.increment(isPraying ? 1 : -1),
      });
    });
  },
});
