import { joinIds } from '@emmaus/contracts/document';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import { groupMemberships, meetupGroups } from './collections';
import { firestore } from '../core/admin';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

/** Read outside the transaction, where it would make simultaneous joins contend for a lock. */
async function isGroupListed(groupId: string): Promise<boolean> {
  const group = await meetupGroups.doc(groupId).get();
  return group.exists && group.get('isDeleted') !== true;
}

function changeMemberCount(transaction: Transaction, groupId: string, change: 1 | -1): void {
  transaction.update(meetupGroups.doc(groupId), {
    memberCount: FieldValue.increment(change),
    // Phones download a group again only when this advances.
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export async function addGroupMember(groupId: string, userId: string): Promise<void> {
  if (!(await isGroupListed(groupId))) {
    throw new RefusalError('not-found', 'groupId names no listed group');
  }
  const membershipRef = groupMemberships.doc(joinIds(groupId, userId));
  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(membershipRef)).exists) return;
    const quota = await requireQuota(transaction, 'interactions', userId);

    quota.recordUse();
    transaction.create(membershipRef, { groupId, userId, joinedAt: FieldValue.serverTimestamp() });
    changeMemberCount(transaction, groupId, 1);
  });
}

/** Has no rate limit, so that a member can always withdraw. */
export async function removeGroupMember(groupId: string, userId: string): Promise<void> {
  const isListed = await isGroupListed(groupId);
  const membershipRef = groupMemberships.doc(joinIds(groupId, userId));
  await firestore.runTransaction(async (transaction) => {
    if (!(await transaction.get(membershipRef)).exists) return;

    transaction.delete(membershipRef);
    if (isListed) changeMemberCount(transaction, groupId, -1);
  });
}
