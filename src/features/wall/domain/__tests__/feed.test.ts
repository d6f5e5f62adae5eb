import { hasNewReplies, partitionFeed } from '../feed';

describe('partitionFeed', () => {
  const olderPost = { authorId: 'joy', createdAt: 1 };
  const posts = [{ authorId: 'mateo', createdAt: 2 }, olderPost];

  it('holds back a post that is newer than shownUntil', () => {
    expect(partitionFeed(posts, 1, 'ana')).toEqual({ shownPosts: [olderPost], pendingCount: 1 });
  });

  it('shows a new post to its author at once', () => {
    expect(partitionFeed(posts, 1, 'mateo')).toEqual({ shownPosts: posts, pendingCount: 0 });
  });

  it('shows new posts when there are no others', () => {
    expect(partitionFeed(posts, 0, 'ana')).toEqual({ shownPosts: posts, pendingCount: 0 });
  });
});

describe('hasNewReplies', () => {
  const isMemberVisible = (userId: string | null) => userId !== 'blocked';

  it.each([
    ['an unseen reply', 'joy', 6, true],
    ['a seen reply', 'joy', 5, false],
    ['the author’s own reply', 'ana', 6, false],
    ['a hidden member’s reply', 'blocked', 6, false],
    ['no reply', null, null, false],
  ])('classifies %s', (_description, lastReplierId, lastReplyAt, isNew) => {
    expect(hasNewReplies({ authorId: 'ana', lastReplierId, lastReplyAt }, 5, isMemberVisible)).toBe(
      isNew,
    );
  });
});
