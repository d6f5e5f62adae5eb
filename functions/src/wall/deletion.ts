import { FieldValue, type DocumentSnapshot } from 'firebase-admin/firestore';

import { allReplies, getRepliesRef, postReactions, posts } from './posts';
import { firestore } from '../core/admin';
import { deleteMatchingDocuments, drainQuery } from '../core/memberData';
import { liveTalks } from '../liveTalks/liveTalks';

/** The most values that an `in` filter accepts. */
const IN_FILTER_MAX_SIZE = 30;

async function deletePostChunk(postSnapshots: DocumentSnapshot[]): Promise<void> {
  // A removed post accepts no reply or reaction, so none can arrive after its siblings are deleted.
  await firestore.runTransaction(async (transaction) => {
    for (const post of await transaction.getAll(...postSnapshots.map(({ ref }) => ref))) {
      if (!post.exists) continue;
      transaction.update(post.ref, { state: 'removed', text: '' });
      if (post.get('liveTalkId')) transaction.delete(liveTalks.doc(post.get('liveTalkId')));
    }
  });

  const postIds = postSnapshots.map(({ id }) => id);
  await Promise.all([
    deleteMatchingDocuments(allReplies.where('postId', 'in', postIds)),
    deleteMatchingDocuments(postReactions.where('postId', 'in', postIds)),
  ]);

  const batch = firestore.batch();
  for (const { ref } of postSnapshots) batch.delete(ref);
  await batch.commit();
}

/** Deletes each post after its talk, replies and reactions, so an interrupted run can be repeated. */
export async function deletePosts(postSnapshots: DocumentSnapshot[]): Promise<void> {
  for (let index = 0; index < postSnapshots.length; index += IN_FILTER_MAX_SIZE) {
    await deletePostChunk(postSnapshots.slice(index, index + IN_FILTER_MAX_SIZE));
  }
}

/** Deletes replies to one post, and corrects the post's count and last reply. */
export function deleteReplies(postId: string, replyIds: string[]): Promise<void> {
  const repliesRef = getRepliesRef(postId);
  return firestore.runTransaction(async (transaction) => {
    const [post, ...replies] = await transaction.getAll(
      posts.doc(postId),
      ...replyIds.map((replyId) => repliesRef.doc(replyId)),
    );
    const newestReplies = await transaction.get(
      repliesRef.orderBy('createdAt', 'desc').limit(replyIds.length + 1),
    );
    const lastReply = newestReplies.docs.find(({ id }) => !replyIds.includes(id));
    const existingReplies = replies.filter((reply) => reply.exists);

    for (const reply of existingReplies) transaction.delete(reply.ref);
    if (!post?.exists) return;
    transaction.update(post.ref, {
      replyCount: FieldValue.increment(-existingReplies.length),
      lastReplyAt: lastReply?.get('createdAt') ?? null,
      lastReplierId: lastReply?.get('authorId') ?? null,
    });
  });
}

export function deleteRepliesByAuthor(userId: string): Promise<void> {
  return drainQuery(allReplies.where('authorId', '==', userId), (replies) => {
    const replyIdsByPostId = new Map<string, string[]>();
    for (const reply of replies) {
      const postId: string = reply.get('postId');
      replyIdsByPostId.set(postId, [...(replyIdsByPostId.get(postId) ?? []), reply.id]);
    }
    return Promise.all(
      [...replyIdsByPostId].map(([postId, replyIds]) => deleteReplies(postId, replyIds)),
    );
  });
}

export function deleteReactionsByMember(userId: string): Promise<void> {
  return drainQuery(postReactions.where('userId', '==', userId), (candidates) =>
    firestore.runTransaction(async (transaction) => {
      const snapshots = await transaction.getAll(...candidates.map(({ ref }) => ref));
      const reactions = snapshots.filter((reaction) => reaction.exists);
      if (reactions.length === 0) return;
      const postRefs = reactions.map((reaction) => posts.doc(reaction.get('postId')));

      for (const post of await transaction.getAll(...postRefs)) {
        if (post.exists) transaction.update(post.ref, { reactionCount: FieldValue.increment(-1) });
      }
      for (const reaction of reactions) transaction.delete(reaction.ref);
    }),
  );
}
