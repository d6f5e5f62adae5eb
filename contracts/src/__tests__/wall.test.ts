import { DAY_MS } from '../time';
import { canEditPost } from '../wall';

const post = { authorId: 'ana', liveTalkId: null, createdAt: 0 };

describe('canEditPost', () => {
  it('allows the author until 1 ms before 24 hours', () => {
    expect(canEditPost(post, 'ana', DAY_MS - 1)).toBe(true);
  });

  it('refuses the author at 24 hours', () => {
    expect(canEditPost(post, 'ana', DAY_MS)).toBe(false);
  });

  it('refuses another member', () => {
    expect(canEditPost(post, 'joy', 0)).toBe(false);
  });

  it('refuses an announcement', () => {
    expect(canEditPost({ ...post, liveTalkId: 'talk' }, 'ana', 0)).toBe(false);
  });
});
