import {
  reinstateMemberContract,
  REMOVAL_TIMEOUT_SECONDS,
  suspendMemberContract,
  type Suspension,
} from '@emmaus/contracts/moderation';
import { profileSchema } from '@emmaus/contracts/profile';
import { SECOND_MS } from '@emmaus/contracts/time';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export function createSuspendedMembersSource({ firestore }: Backend, rowLimit: number) {
  return createQuerySource(
    ['suspendedMembers'],
    query(
      collection(firestore, 'users'),
      where('status', '==', 'suspended'),
      orderBy('displayName'),
      limit(rowLimit),
    ),
    profileSchema,
  );
}

export async function suspendMember(backend: Backend, suspension: Suspension): Promise<void> {
  await callFunction(
    backend,
    suspendMemberContract,
    suspension,
    REMOVAL_TIMEOUT_SECONDS * SECOND_MS,
  );
}

export async function reinstateMember(backend: Backend, userId: string): Promise<void> {
  await callFunction(backend, reinstateMemberContract, { userId });
}
