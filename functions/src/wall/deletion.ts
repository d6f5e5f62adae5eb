import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';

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

/** `replyIds` are about to be deleted. */
async function findLastRemainingReply(postId: string, replyIds: string[]) {
  const { docs } = await getRepliesRef(postId)
    .orderBy('createdAt', 'desc')
    .limit(replyIds.length + 1)
    .get();
  return docs.find(({ id }) => !replyIds.includes(id));
}

/** Corrects each post's count and last reply. Parallel transactions would time out on their locks. */
export function deleteReplies(replyRefs: DocumentReference[]): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const replies = (await transaction.getAll(...replyRefs)).filter((reply) => reply.exists);
    if (replies.length === 0) return;
    const postIds = new Set<string>(replies.map((reply) => reply.get('postId')));
    const parents = await transaction.getAll(...[...postIds].map((postId) => posts.doc(postId)));

    // Every change to a post's replies writes the post, so these queries need no lock of their own.
    const corrections = await Promise.all(
      parents
        .filter((post) => post.exists)
        .map(async ({ id: postId }) => {
          const replyIds = replies
            .filter((reply) => reply.get('postId') === postId)
            .map(({ id }) => id);
          return { postId, replyIds, lastReply: await findLastRemainingReply(postId, replyIds) };
        }),
    );

    for (const reply of replies) transaction.delete(reply.ref);
    for (const { postId, replyIds, lastReply } of corrections) {
      transaction.update(posts.doc(postId), {
        replyCount: FieldValue.increment(-replyIds.length),
        lastReplyAt: lastReply?.get('createdAt') ?? null,
        lastReplierId: lastReply?.get('authorId') ?? null,
      });
    }
  });
}

export function deleteRepliesByAuthor(userId: string): Promise<void> {
  return drainQuery(allReplies.where('authorId', '==', userId), (replies) =>
    deleteReplies(replies.map(({ ref }) => ref)),
  );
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
