import type { Post } from '@emmaus/contracts/wall';

/**
 * Splits `posts` into those created up to `shownUntil` and the newer ones, which wait so that they
 * do not move what is being read. None waits if the list would be empty, or if one is the reader's.
 */
export function partitionFeed<Row extends Pick<Post, 'authorId' | 'createdAt'>>(
  posts: Row[],
  shownUntil: number,
  userId: string,
): { shownPosts: Row[]; pendingCount: number } {
  const pendingPosts = posts.filter((post) => post.createdAt > shownUntil);
  const shouldShowAll =
    pendingPosts.length === posts.length || pendingPosts.some((post) => post.authorId === userId);
  if (shouldShowAll) return { shownPosts: posts, pendingCount: 0 };
  return {
    shownPosts: posts.filter((post) => post.createdAt <= shownUntil),
    pendingCount: pendingPosts.length,
  };
}

/** Whether the last reply is newer than `seenUntil`, and from another member who is not hidden. */
export function hasNewReplies(
  {
    authorId,
    lastReplyAt,
    lastReplierId,
  }: Pick<Post, 'authorId' | 'lastReplyAt' | 'lastReplierId'>,
  seenUntil: number,
  isMemberVisible: (userId: string | null) => boolean,
): boolean {
  return (
    lastReplyAt !== null &&
    lastReplyAt > seenUntil &&
    lastReplierId !== authorId &&
    isMemberVisible(lastReplierId)
  );
}
