import { joinIds } from '@emmaus/contracts/document';
import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { MINUTE_MS } from '@emmaus/contracts/time';
import type { Post, Reply } from '@emmaus/contracts/wall';

import type { Admin } from '../launcher/emulatorAdmin';

export type PostSeed = Pick<Post, 'id' | 'authorId' | 'text'> &
  Partial<
    Pick<Post, 'addressee' | 'isQuestion' | 'liveTalkId' | 'createdAt' | 'editedAt' | 'state'>
  > & {
    /** Oldest first. Their ids are `reply-0`, `reply-1` and so on. */
    replies?: Pick<Reply, 'authorId' | 'text'>[];
    prayingUserIds?: string[];
  };

export type LiveTalkSeed = Pick<LiveTalk, 'id' | 'roomId' | 'hostId' | 'topic' | 'startsAt'> &
  Partial<Pick<LiveTalk, 'durationMin' | 'state'>> & {
    announcement?: Pick<PostSeed, 'createdAt' | 'replies' | 'prayingUserIds'>;
  };

/** Writes what the callables would have written. Replies are spread between the post and now. */
export async function seedPost(
  { firestore, Timestamp }: Admin,
  { id: postId, replies = [], prayingUserIds = [], ...fields }: PostSeed,
): Promise<void> {
  const postTime = fields.createdAt ?? Date.now() - MINUTE_MS;
  const replyIntervalMs = Math.floor((Date.now() - postTime) / (replies.length + 1));
  const getReplyTime = (index: number) =>
    Timestamp.fromMillis(postTime + (index + 1) * replyIntervalMs);
  const createdAt = Timestamp.fromMillis(postTime);

  const batch = firestore.batch();
  batch.set(firestore.doc(`posts/${postId}`), {
    addressee: 'all',
    isQuestion: false,
    liveTalkId: null,
    state: 'visible',
    ...fields,
    replyCount: replies.length,
    reactionCount: prayingUserIds.length,
    lastReplyAt: replies.length > 0 ? getReplyTime(replies.length - 1) : null,
    lastReplierId: replies.at(-1)?.authorId ?? null,
    createdAt,
    editedAt: fields.editedAt ? Timestamp.fromMillis(fields.editedAt) : null,
  });
  for (const [index, reply] of replies.entries()) {
    batch.set(firestore.doc(`posts/${postId}/replies/reply-${index}`), {
      ...reply,
      postId,
      createdAt: getReplyTime(index),
    });
  }
  for (const userId of prayingUserIds) {
    batch.set(firestore.doc(`postReactions/${joinIds(postId, userId)}`), {
      postId,
      userId,
      createdAt,
    });
  }
  await batch.commit();
}

/** Writes a talk, and its announcement under the same id. */
export async function seedLiveTalk(
  admin: Admin,
  { id, startsAt, durationMin = 60, announcement, ...fields }: LiveTalkSeed,
): Promise<void> {
  await admin.firestore.doc(`liveTalks/${id}`).set({
    state: 'scheduled',
    ...fields,
    postId: id,
    startsAt: admin.Timestamp.fromMillis(startsAt),
    endsAt: admin.Timestamp.fromMillis(startsAt + durationMin * MINUTE_MS),
    durationMin,
  });
  await seedPost(admin, {
    ...announcement,
    id,
    authorId: fields.hostId,
    text: fields.topic,
    liveTalkId: id,
  });
}
