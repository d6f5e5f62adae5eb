import { HOUR_MS } from '@emmaus/contracts/time';

import { seedLiveTalk, seedPost } from '../../dev/demo/seedPost';
import { eraseWallData, exportWallData } from '../../functions/src/wall/memberData';
import {
  removePost,
  removeReply,
  removeWallContentByAuthor,
} from '../../functions/src/wall/removal';
import { admin, listDocuments, readDocument } from '../support/admin';

beforeEach(async () => {
  await seedLiveTalk(admin, {
    id: 'ana-talk',
    roomId: 'gospel',
    hostId: 'ana',
    topic: 'Hope',
    startsAt: Date.now() + HOUR_MS,
    announcement: { replies: [{ authorId: 'joy', text: 'I’ll come' }], prayingUserIds: ['joy'] },
  });
  await seedPost(admin, {
    id: 'joy-post',
    authorId: 'joy',
    text: 'Peace',
    replies: [
      { authorId: 'mateo', text: 'And with you' },
      { authorId: 'ana', text: 'Amen' },
    ],
    prayingUserIds: ['ana', 'mateo'],
  });
});

describe('removal by an editor', () => {
  it('marks a post as removed and cancels its talk', async () => {
    await removePost('ana-talk');

    expect(await readDocument('posts/ana-talk')).toMatchObject({ state: 'removed' });
    expect(await readDocument('liveTalks/ana-talk')).toMatchObject({ state: 'cancelled' });
  });

  it('changes nothing for content that is already gone', async () => {
    const expectedPosts = await listDocuments('posts');

    await removePost('missing');
    await removeReply('missing', 'missing');
    await removeReply('joy-post', 'missing');

    expect(await listDocuments('posts')).toEqual(expectedPosts);
  });

  it('removes every post and reply of one author', async () => {
    await removeWallContentByAuthor('ana');

    expect(await listDocuments('posts')).toMatchObject([
      { id: 'ana-talk', state: 'removed' },
      { id: 'joy-post', state: 'visible', replyCount: 1 },
    ]);
  });
});

describe('eraseWallData', () => {
  it('leaves only other members’ data, with exact counts', async () => {
    await eraseWallData('ana');

    expect(await listDocuments('posts')).toMatchObject([
      { id: 'joy-post', replyCount: 1, reactionCount: 1, lastReplierId: 'mateo' },
    ]);
    expect(await listDocuments('postReactions')).toMatchObject([{ id: 'joy-post_mateo' }]);
    expect(await listDocuments('posts/ana-talk/replies')).toEqual([]);
    expect(await listDocuments('liveTalks')).toEqual([]);
  });

  it('erases more posts than one `in` filter accepts', async () => {
    await Promise.all(
      Array.from({ length: 35 }, (_, index) =>
        seedPost(admin, {
          id: `post-${index}`,
          authorId: 'ana',
          text: 'Peace',
          prayingUserIds: ['joy'],
        }),
      ),
    );

    await eraseWallData('ana');

    expect(await listDocuments('posts')).toHaveLength(1);
    expect(await listDocuments('postReactions')).toHaveLength(1);
  });

  it('erases replies to 60 different posts', async () => {
    const replies = [{ authorId: 'ana', text: 'Amen' }];
    await Promise.all(
      Array.from({ length: 60 }, (_, index) =>
        seedPost(admin, { id: `post-${index}`, authorId: 'joy', text: 'Peace', replies }),
      ),
    );

    await eraseWallData('ana');

    const repliedPosts = (await listDocuments('posts')).filter(
      ({ replyCount }) => replyCount !== 0,
    );
    expect(repliedPosts).toMatchObject([{ id: 'joy-post' }]);
  });

  it('erases more replies to one post than one batch holds', async () => {
    const replies = Array(250).fill({ authorId: 'ana', text: 'Amen' });
    await seedPost(admin, { id: 'long-thread', authorId: 'joy', text: 'Peace', replies });

    await eraseWallData('ana');

    expect(await readDocument('posts/long-thread')).toMatchObject({
      replyCount: 0,
      lastReplierId: null,
    });
  });
});

describe('exportWallData', () => {
  it('holds only what the member wrote', async () => {
    expect(await exportWallData('ana')).toMatchObject({
      posts: [{ text: 'Hope' }],
      replies: [{ text: 'Amen' }],
      reactions: [{ postId: 'joy-post' }],
      liveTalks: [{ topic: 'Hope' }],
    });
  });
});
