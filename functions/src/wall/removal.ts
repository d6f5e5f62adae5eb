import type { DocumentReference } from 'firebase-admin/firestore';

import { deleteReplies, deleteRepliesByAuthor } from './deletion';
import { getRepliesRef, posts } from './posts';
import { firestore } from '../core/admin';
import { drainQuery } from '../core/memberData';
import { cancelTalkOfPost, cancelTalksByHost } from '../liveTalks/cancellation';

function markPostsRemoved(postRefs: DocumentReference[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    for (const post of await transaction.getAll(...postRefs)) {
      if (post.exists) transaction.update(post.ref, { state: 'removed' });
    }
  });
}

/** An editor's removal. Like the others in this file, it succeeds if the content is already gone. */
export async function removePost(postId: string): Promise<void> {
  await markPostsRemoved([posts.doc(postId)]);
  await cancelTalkOfPost(postId);
}

export function removeReply(postId: string, replyId: string): Promise<void> {
  return deleteReplies([getRepliesRef(postId).doc(replyId)]);
}

export async function removeWallContentByAuthor(userId: string): Promise<void> {
  await drainQuery(
    posts.where('authorId', '==', userId).where('state', '==', 'visible'),
    (visiblePosts) => markPostsRemoved(visiblePosts.map(({ ref }) => ref)),
  );
  await cancelTalksByHost(userId);
  await deleteRepliesByAuthor(userId);
}
