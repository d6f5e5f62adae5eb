import { joinRoomContract, leaveRoomContract } from '@emmaus/contracts/chat';
import { FieldValue } from 'firebase-admin/firestore';

import { createMembership, getMembershipRef, rooms, runRoomTransaction } from './rooms';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';

// Neither callable can reach a direct chat: its id is composite, which both contracts refuse.

export const joinRoom = defineCallable({
  contract: joinRoomContract,
  authorize: requireMember,
  handle: ({ roomId }, member) =>
    runRoomTransaction(async (transaction) => {
      const membership = await transaction.get(getMembershipRef(roomId, member.id));
      if (membership.exists) return;

      const quota = await requireQuota(transaction, 'interactions', member.id);
      quota.recordUse();
      createMembership(transaction, { id: roomId, kind: 'discussion' }, member.id);
      transaction.update(rooms.doc(roomId), { memberCount: FieldValue.increment(1) });
    }),
});

export const leaveRoom = defineCallable({
  contract: leaveRoomContract,
  authorize: requireMember,
  handle: ({ roomId }, member) =>
    runRoomTransaction(async (transaction) => {
      const membership = await transaction.get(getMembershipRef(roomId, member.id));
      if (!membership.exists) return;

      transaction.delete(membership.ref);
      transaction.update(rooms.doc(roomId), { memberCount: FieldValue.increment(-1) });
    }),
});
