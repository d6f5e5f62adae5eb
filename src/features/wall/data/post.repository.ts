import { joinIds } from '@emmaus/contracts/document';
import {
  createPostContract,
  deletePostContract,
  postSchema,
  setPostReactionContract,
  updatePostContract,
  type Addressee,
  type PostContent,
} from '@emmaus/contracts/wall';
import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  where,
} from 'firebase/firestore';

import { createDocumentSource, createQuerySource } from '@/core/data/liveSource';
import { callFunction, runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

/** `null` selects every post. */
export type PostFilter =
  { field: 'addressee'; value: Addressee } | { field: 'authorId'; value: string } | null;

export const postKeys = {
  list: (filter: PostFilter) => ['posts', 'list', filter],
  detail: (postId: string) => ['posts', 'detail', postId],
  ownReaction: (postId: string) => ['posts', 'ownReaction', postId],
  replies: (postId: string) => ['posts', 'replies', postId],
};

/** Newest first. */
export function createPostListSource({ firestore }: Backend, filter: PostFilter, rowLimit: number) {
  return createQuerySource(
    postKeys.list(filter),
    query(
      collection(firestore, 'posts'),
      ...(filter ? [where(filter.field, '==', filter.value)] : []),
      where('state', '==', 'visible'),
      orderBy('createdAt', 'desc'),
      limit(rowLimit),
    ),
    postSchema,
  );
}

/** Fails with `permission-denied` for a post that is removed or does not exist. */
export function createPostSource({ firestore }: Backend, postId: string) {
  return createDocumentSource(postKeys.detail(postId), doc(firestore, 'posts', postId), postSchema);
}

export async function createPost(
  backend: Backend,
  postId: string,
  content: PostContent,
): Promise<void> {
  await callFunction(backend, createPostContract, { ...content, postId });
}

export async function updatePost(
  backend: Backend,
  postId: string,
  content: PostContent,
): Promise<void> {
  await callFunction(backend, updatePostContract, { ...content, postId });
}

export async function deletePost(backend: Backend, postId: string): Promise<void> {
  await callFunction(backend, deletePostContract, { postId });
}

export async function fetchIsPraying(
  { firestore }: Backend,
  postId: string,
  userId: string,
): Promise<boolean> {
  const reactionRef = doc(firestore, 'postReactions', joinIds(postId, userId));
  return (await runRequest(() => getDocFromServer(reactionRef))).exists();
}

export async function setPostReaction(
  backend: Backend,
  postId: string,
  isPraying: boolean,
): Promise<void> {
  await callFunction(backend, setPostReactionContract, { postId, isPraying });
}
