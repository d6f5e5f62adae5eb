import { createDiscussionContract } from '@emmaus/contracts/chat';
import { FieldValue } from 'firebase-admin/firestore';

import { createMembership, rooms } from './rooms';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';
import { assertMayPublish } from '../moderation/publishGuard';

export const createDiscussion = defineCallable({
  contract: createDiscussionContract,
  authorize: requireMember,
  async handle({ roomId, title, topic }, creator) {
    await assertMayPublish(creator, [title, topic]);

    await firestore.runTransaction(async (transaction) => {
      const storedRoom = await transaction.get(rooms.doc(roomId));
      const isRetry = storedRoom.get('creatorId') === creator.id;
      if (isRetry) return;
      if (storedRoom.exists) {
        throw new RefusalError('not-owner', 'roomId names a discussion of another member');
      }

      const quota = await requireQuota(transaction, 'discussions', creator.id);
      quota.recordUse();
      transaction.create(storedRoom.ref, {
        kind: 'discussion',
        title,
        topic,
        creatorId: creator.id,
        memberIds: [],
        memberCount: 1,
        lastMessageAt: FieldValue.serverTimestamp(),
        lastSenderId: null,
        createdAt: FieldValue.serverTimestamp(),
      });
      createMembership(transaction, { id: roomId, kind: 'discussion' }, creator.id);
    });
  },
});
