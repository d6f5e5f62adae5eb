import { blockMemberContract, blockSchema, unblockMemberContract } from '@emmaus/contracts/blocks';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';

import { createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export function createBlocksSource({ firestore }: Backend, blockerId: string, rowLimit: number) {
  return createQuerySource(
    ['blocks', blockerId],
    query(
      collection(firestore, 'blocks'),
      where('blockerId', '==', blockerId),
      orderBy('createdAt', 'desc'),
      limit(rowLimit),
    ),
    blockSchema,
  );
}

export async function blockMember(backend: Backend, userId: string): Promise<void> {
  await callFunction(backend, blockMemberContract, { userId });
}

export async function unblockMember(backend: Backend, userId: string): Promise<void> {
  await callFunction(backend, unblockMemberContract, { userId });
}
