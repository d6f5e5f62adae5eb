import { parseDocument } from '@emmaus/contracts/document';
import { postSchema, type Post, type PostContent } from '@emmaus/contracts/wall';
import { FieldValue, type DocumentSnapshot, type Transaction } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { getPrivateProfile } from '../core/profiles';
import { RefusalError } from '../core/RefusalError';

export const posts = firestore.collection('posts');
export const postReactions = firestore.collection('postReactions');
export const allReplies = firestore.collectionGroup('replies');

export function getRepliesRef(postId: string) {
  return posts.doc(postId).collection('replies');
}

export function buildNewPost(authorId: string, content: PostContent, liveTalkId: string | null) {
  return {
    ...content,
    authorId,
    liveTalkId,
    replyCount: 0,
    reactionCount: 0,
    lastReplyAt: null,
    lastReplierId: null,
    createdAt: FieldValue.serverTimestamp(),
    editedAt: null,
    state: 'visible',
  };
}

export async function requireVisiblePost(transaction: Transaction, postId: string): Promise<Post> {
  const snapshot = await transaction.get(posts.doc(postId));
  if (snapshot.get('state') !== 'visible') {
    throw new RefusalError('not-found', `postId must name a visible post; received ${postId}`);
  }
  return parseDocument(postSchema, snapshot);
}

/** Whether the post or reply exists. Throws `not-owner` if another member wrote it. */
export function existsWithAuthor(snapshot: DocumentSnapshot, userId: string): boolean {
  if (snapshot.exists && snapshot.get('authorId') !== userId) {
    throw new RefusalError('not-owner', `caller must be the author of ${snapshot.ref.path}`);
  }
  return snapshot.exists;
}

/** Refuses as for a deleted post, so that the answer does not reveal a block. */
export async function assertAuthorNotHidden(post: Post, userId: string): Promise<void> {
  const privateProfile = await getPrivateProfile(userId);
  if (privateProfile?.hiddenUserIds.includes(post.authorId)) {
    throw new RefusalError('not-found', `postId must name a visible post; received ${post.id}`);
  }
}
