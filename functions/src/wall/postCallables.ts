import {
  canEditPost,
  createPostContract,
  deletePostContract,
  isSamePostContent,
  updatePostContract,
} from '@emmaus/contracts/wall';
import { FieldValue } from 'firebase-admin/firestore';

import { deletePosts } from './deletion';
import { buildNewPost, existsWithAuthor, posts, requireVisiblePost } from './posts';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';
import { assertMayPublish } from '../moderation/publishGuard';

export const createPost = defineCallable({
  contract: createPostContract,
  authorize: requireMember,
  async handle({ postId, ...content }, author) {
    await assertMayPublish(author, [content.text]);
    await firestore.runTransaction(async (transaction) => {
      const isRetry = existsWithAuthor(await transaction.get(posts.doc(postId)), author.id);
      if (isRetry) return;
      const quota = await requireQuota(transaction, 'posts', author.id);

      quota.recordUse();
      transaction.create(posts.doc(postId), buildNewPost(author.id, content, null));
    });
  },
});

export const updatePost = defineCallable({
  contract: updatePostContract,
  authorize: requireMember,
  async handle({ postId, ...content }, author) {
    await assertMayPublish(author, [content.text]);
    await firestore.runTransaction(async (transaction) => {
      const post = await requireVisiblePost(transaction, postId);
      if (post.authorId !== author.id) {
        throw new RefusalError('not-owner', `caller must be the author of post ${postId}`);
      }
      if (!canEditPost(post, author.id, Date.now())) {
        throw new RefusalError(
          'edit-window-closed',
          `post ${postId} is over 24 h old or announces a live talk`,
        );
      }
      if (isSamePostContent(content, post)) return;
      const quota = await requireQuota(transaction, 'interactions', author.id);

      quota.recordUse();
      transaction.update(posts.doc(postId), { ...content, editedAt: FieldValue.serverTimestamp() });
    });
  },
});

export const deletePost = defineCallable({
  contract: deletePostContract,
  authorize: requireMember,
  async handle({ postId }, author) {
    const post = await posts.doc(postId).get();
    if (existsWithAuthor(post, author.id)) await deletePosts([post]);
  },
});
