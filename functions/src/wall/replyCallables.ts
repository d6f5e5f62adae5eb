import { createReplyContract, deleteReplyContract } from '@emmaus/contracts/wall';
import { FieldValue } from 'firebase-admin/firestore';

import { deleteReplies } from './deletion';
import {
  assertAuthorNotHidden,
  existsWithAuthor,
  getRepliesRef,
  posts,
  requireVisiblePost,
} from './posts';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { assertMayPublish } from '../moderation/publishGuard';

export const createReply = defineCallable({
  contract: createReplyContract,
  authorize: requireMember,
  async handle({ postId, replyId, text }, author) {
    await assertMayPublish(author, [text]);
    const replyRef = getRepliesRef(postId).doc(replyId);
    await firestore.runTransaction(async (transaction) => {
      const isRetry = existsWithAuthor(await transaction.get(replyRef), author.id);
      if (isRetry) return;
      const quota = await requireQuota(transaction, 'replies', author.id);
      await assertAuthorNotHidden(await requireVisiblePost(transaction, postId), author.id);

      const createdAt = FieldValue.serverTimestamp();
      quota.recordUse();
      transaction.create(replyRef, { postId, authorId: author.id, text, createdAt });
      transaction.update(posts.doc(postId), {
        replyCount: FieldValue.increment(1),
        lastReplyAt: createdAt,
        lastReplierId: author.id,
      });
    });
  },
});

export const deleteReply = defineCallable({
  contract: deleteReplyContract,
  authorize: requireMember,
  async handle({ postId, replyId }, author) {
    const reply = await getRepliesRef(postId).doc(replyId).get();
    if (existsWithAuthor(reply, author.id)) await deleteReplies([reply.ref]);
  },
});
