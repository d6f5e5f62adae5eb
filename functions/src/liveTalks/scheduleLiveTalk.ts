import { scheduleLiveTalkContract, validateStartTime } from '@emmaus/contracts/liveTalks';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { Timestamp } from 'firebase-admin/firestore';

import { liveTalks } from './liveTalks';
import { requireRoomMembership } from '../chat/rooms';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';
import { assertMayPublish } from '../moderation/publishGuard';
import { buildNewPost, existsWithAuthor, posts } from '../wall/posts';

function assertValidStartTime(startsAt: number): void {
  const errorCode = validateStartTime(startsAt, Date.now());
  if (errorCode) {
    throw new RefusalError(
      errorCode,
      `startsAt must be 10 min to 30 days ahead; received ${startsAt}`,
    );
  }
}

export const scheduleLiveTalk = defineCallable({
  contract: scheduleLiveTalkContract,
  authorize: requireMember,
  async handle({ liveTalkId, roomId, topic, startsAt, durationMin }, host) {
    await requireRoomMembership(roomId, host.id);
    await assertMayPublish(host, [topic]);
    const postRef = posts.doc(liveTalkId);

    await firestore.runTransaction(async (transaction) => {
      // A retry can arrive less than 10 min before the start, so it is recognized first.
      const isRetry = existsWithAuthor(await transaction.get(postRef), host.id);
      if (isRetry) return;
      assertValidStartTime(startsAt);
      const quota = await requireQuota(transaction, 'posts', host.id);

      quota.recordUse();
      transaction.create(liveTalks.doc(liveTalkId), {
        roomId,
        hostId: host.id,
        postId: postRef.id,
        topic,
        startsAt: Timestamp.fromMillis(startsAt),
        endsAt: Timestamp.fromMillis(startsAt + durationMin * MINUTE_MS),
        durationMin,
        state: 'scheduled',
      });
      transaction.create(
        postRef,
        buildNewPost(host.id, { addressee: 'all', text: topic, isQuestion: false }, liveTalkId),
      );
    });
  },
});
