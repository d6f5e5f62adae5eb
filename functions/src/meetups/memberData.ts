import { proposedGroupSchema } from '@emmaus/contracts/meetups';

import { groupMemberships, groupProposals } from './collections';
import { removeGroupMember } from './memberships';
import { deleteMatchingDocuments, drainQuery, exportMatchingDocuments } from '../core/memberData';

const queryMemberships = (userId: string) => groupMemberships.where('userId', '==', userId);
const queryProposals = (userId: string) => groupProposals.where('proposerId', '==', userId);

export async function exportMeetupData(userId: string) {
  return {
    groupMemberships: await exportMatchingDocuments(queryMemberships(userId), [
      'groupId',
      'joinedAt',
    ]),
    groupProposals: await exportMatchingDocuments(queryProposals(userId), [
      ...Object.keys(proposedGroupSchema.shape),
      'state',
      'rejectionReason',
      'createdAt',
    ]),
  };
}

/** An approved group stays listed, because it does not name its proposer. */
export async function eraseMeetupData(userId: string): Promise<void> {
  await drainQuery(queryMemberships(userId), (memberships) =>
    Promise.all(
      memberships.map((membership) => removeGroupMember(membership.get('groupId'), userId)),
    ),
  );
  await deleteMatchingDocuments(queryProposals(userId));
}
