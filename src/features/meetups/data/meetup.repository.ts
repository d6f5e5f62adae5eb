import { groupProposalSchema } from '@emmaus/contracts/groupProposal';
import {
  groupMembershipSchema,
  joinGroupContract,
  leaveGroupContract,
  proposeGroupContract,
  type ProposedGroup,
} from '@emmaus/contracts/meetups';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

const MEMBERSHIP_LIMIT = 500;
const PROPOSAL_LIMIT = 30;

export const meetupKeys = {
  countSync: ['meetups', 'countSync'],
  memberships: (userId: string) => ['meetups', 'memberships', userId],
  proposals: (userId: string) => ['meetups', 'proposals', userId],
};

export function createMembershipsSource({ firestore }: Backend, userId: string) {
  return createQuerySource(
    meetupKeys.memberships(userId),
    query(
      collection(firestore, 'groupMemberships'),
      where('userId', '==', userId),
      limit(MEMBERSHIP_LIMIT),
    ),
    groupMembershipSchema,
  );
}

/** Newest first. */
export function createOwnProposalsSource({ firestore }: Backend, userId: string) {
  return createQuerySource(
    meetupKeys.proposals(userId),
    query(
      collection(firestore, 'groupProposals'),
      where('proposerId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(PROPOSAL_LIMIT),
    ),
    groupProposalSchema,
  );
}

export async function setGroupMembership(
  backend: Backend,
  groupId: string,
  isJoined: boolean,
): Promise<void> {
  await callFunction(backend, isJoined ? joinGroupContract : leaveGroupContract, { groupId });
}

export async function proposeGroup(
  backend: Backend,
  proposalId: string,
  group: ProposedGroup,
): Promise<void> {
  await callFunction(backend, proposeGroupContract, { proposalId, group });
}
