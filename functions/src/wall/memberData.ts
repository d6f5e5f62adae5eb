import { deletePosts, deleteReactionsByMember, deleteRepliesByAuthor } from './deletion';
import { allReplies, postReactions, posts } from './posts';
import { deleteMatchingDocuments, drainQuery, exportMatchingDocuments } from '../core/memberData';
import { liveTalks } from '../liveTalks/liveTalks';

const POST_FIELDS = ['addressee', 'text', 'isQuestion', 'state', 'createdAt', 'editedAt'];
const REPLY_FIELDS = ['postId', 'text', 'createdAt'];
const REACTION_FIELDS = ['postId', 'createdAt'];
const TALK_FIELDS = ['roomId', 'topic', 'startsAt', 'durationMin', 'state'];

export async function exportWallData(userId: string) {
  return {
    posts: await exportMatchingDocuments(posts.where('authorId', '==', userId), POST_FIELDS),
    replies: await exportMatchingDocuments(
      allReplies.where('authorId', '==', userId),
      REPLY_FIELDS,
    ),
    reactions: await exportMatchingDocuments(
      postReactions.where('userId', '==', userId),
      REACTION_FIELDS,
    ),
    liveTalks: await exportMatchingDocuments(liveTalks.where('hostId', '==', userId), TALK_FIELDS),
  };
}

/** Hosted talks are deleted, which the app treats as a cancellation. */
export async function eraseWallData(userId: string): Promise<void> {
  await deleteMatchingDocuments(liveTalks.where('hostId', '==', userId));
  await drainQuery(posts.where('authorId', '==', userId), deletePosts);
  await deleteRepliesByAuthor(userId);
  await deleteReactionsByMember(userId);
}
