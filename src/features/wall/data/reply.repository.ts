import {
  createReplyContract,
  deleteReplyContract,
  replySchema,
  type Reply,
} from '@emmaus/contracts/wall';
import { collection, limit, orderBy, query } from 'firebase/firestore';

import { createQuerySource } from '@/core/data/liveSource';
import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

import { postKeys } from './post.repository';

/** Newest first, so that a new reply is always within `rowLimit`. */
export function createReplyListSource({ firestore }: Backend, postId: string, rowLimit: number) {
  const repliesRef = collection(firestore, 'posts', postId, 'replies');
  return createQuerySource(
    postKeys.replies(postId),
    query(repliesRef, orderBy('createdAt', 'desc'), limit(rowLimit)),
    replySchema,
  );
}

export async function createReply(
  backend: Backend,
  { id, postId, text }: Pick<Reply, 'id' | 'postId' | 'text'>,
): Promise<void> {
  await callFunction(backend, createReplyContract, { postId, replyId: id, text });
}

export async function deleteReply(backend: Backend, { id, postId }: Reply): Promise<void> {
  await callFunction(backend, deleteReplyContract, { postId, replyId: id });
}
