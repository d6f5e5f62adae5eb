import { HOUR_MS } from '@emmaus/contracts/time';
import { createPostContract } from '@emmaus/contracts/wall';

import { seedLiveTalk, seedPost } from '../../dev/demo/seedPost';
import {
  createPost,
  createReply,
  deletePost,
  deleteReply,
  setPostReaction,
  updatePost,
} from '../../functions/src/wall';
import { admin, createMember, listDocuments, readDocument } from '../support/admin';
import { createMemberClient } from '../support/client';
import { runCallable } from '../support/runCallable';

const POST_INPUT = {
  postId: 'post',
  addressee: 'god',
  text: 'Stay with us.',
  isQuestion: false,
} as const;
const REPLY_INPUT = { postId: 'post', replyId: 'reply', text: 'Amen' };
const ANA_POST = { id: 'post', authorId: 'ana', text: 'Peace' };

const createRefusal = (code: string) => ({ details: { code } });

beforeEach(() => Promise.all([createMember({ id: 'ana' }), createMember({ id: 'joy' })]));

describe('createPost', () => {
  it('takes the author and the counters from the server', async () => {
    await runCallable(createPost, 'ana', { ...POST_INPUT, authorId: 'joy', reactionCount: 9 });

    expect(await readDocument('posts/post')).toMatchObject({
      authorId: 'ana',
      reactionCount: 0,
      state: 'visible',
    });
  });

  it('stores 2,000 UTF-16 units that end in a rainbow flag', async () => {
    const text = `${'a'.repeat(1994)}🏳️‍🌈`;

    await runCallable(createPost, 'ana', { ...POST_INPUT, text });

    expect(await readDocument('posts/post')).toMatchObject({ text });
  });

  it.each([
    ['2,001 UTF-16 units', { text: `${'a'.repeat(1995)}🏳️‍🌈` }],
    ['invisible text', { text: ' \u200B\n' }],
    ['an unknown addressee', { addressee: 'bishop' }],
    ['a path as its id', { postId: 'post/replies/reply' }],
  ])('refuses %s', async (_description, overrides) => {
    await expect(
      runCallable(createPost, 'ana', { ...POST_INPUT, ...overrides }),
    ).rejects.toMatchObject(createRefusal('invalid-input'));
  });

  it('counts a retry once', async () => {
    await runCallable(createPost, 'ana', POST_INPUT);
    await runCallable(createPost, 'ana', POST_INPUT);

    expect((await readDocument('rateLimits/posts_ana'))?.timestamps).toHaveLength(1);
  });

  it('stores 10 of 200 parallel posts', async () => {
    const member = await createMemberClient();

    await Promise.allSettled(
      Array.from({ length: 200 }, (_, index) =>
        member.call(createPostContract, { ...POST_INPUT, postId: `post-${index}` }),
      ),
    );

    expect(await listDocuments('posts')).toHaveLength(10);
  });

  it('admits one of two concurrent transactions for the last post of the hour', async () => {
    await admin.firestore
      .doc('rateLimits/posts_ana')
      .set({ timestamps: Array(9).fill(Date.now()) });

    await Promise.allSettled(
      ['first', 'second'].map((postId) =>
        runCallable(createPost, 'ana', { ...POST_INPUT, postId }),
      ),
    );

    expect(await listDocuments('posts')).toHaveLength(1);
  });
});

describe('updatePost', () => {
  it('marks a changed post as edited', async () => {
    await seedPost(admin, { ...ANA_POST, createdAt: Date.now() - 23 * HOUR_MS });

    await runCallable(updatePost, 'ana', POST_INPUT);

    expect(await readDocument('posts/post')).toMatchObject({
      text: 'Stay with us.',
      addressee: 'god',
      editedAt: expect.anything(),
    });
  });

  it('does not mark an unchanged post as edited', async () => {
    await runCallable(createPost, 'ana', POST_INPUT);

    await runCallable(updatePost, 'ana', POST_INPUT);

    expect(await readDocument('posts/post')).toMatchObject({ editedAt: null });
  });

  it('refuses a post that is 24 hours old', async () => {
    await seedPost(admin, { ...ANA_POST, createdAt: Date.now() - 24 * HOUR_MS });

    await expect(runCallable(updatePost, 'ana', POST_INPUT)).rejects.toMatchObject(
      createRefusal('edit-window-closed'),
    );
  });
});

describe('deletePost', () => {
  it('deletes the post with its replies, reactions and live talk', async () => {
    await seedLiveTalk(admin, {
      id: 'post',
      roomId: 'gospel',
      hostId: 'ana',
      topic: 'Hope',
      startsAt: Date.now() + HOUR_MS,
      announcement: { replies: [{ authorId: 'joy', text: 'Amen' }], prayingUserIds: ['joy'] },
    });

    await runCallable(deletePost, 'ana', POST_INPUT);

    const collectionPaths = ['posts', 'posts/post/replies', 'postReactions', 'liveTalks'];
    expect(await Promise.all(collectionPaths.map(listDocuments))).toEqual([[], [], [], []]);
  });

  it('succeeds for a post that is already deleted', async () => {
    await expect(runCallable(deletePost, 'ana', POST_INPUT)).resolves.toBeUndefined();
  });
});

describe('createReply', () => {
  beforeEach(() => seedPost(admin, ANA_POST));

  it('counts a retry once', async () => {
    await runCallable(createReply, 'joy', REPLY_INPUT);
    await runCallable(createReply, 'joy', REPLY_INPUT);

    expect(await readDocument('posts/post')).toMatchObject({ replyCount: 1, lastReplierId: 'joy' });
  });

  it('refuses the 61st reply in an hour', async () => {
    await admin.firestore
      .doc('rateLimits/replies_joy')
      .set({ timestamps: Array(60).fill(Date.now()) });

    await expect(runCallable(createReply, 'joy', REPLY_INPUT)).rejects.toMatchObject(
      createRefusal('rate-limited'),
    );
  });
});

describe('deleteReply', () => {
  it('restores the count and the previous last reply', async () => {
    await seedPost(admin, { ...ANA_POST, replies: [{ authorId: 'ana', text: 'First' }] });
    const expectedPost = await readDocument('posts/post');
    await runCallable(createReply, 'joy', REPLY_INPUT);

    await runCallable(deleteReply, 'joy', REPLY_INPUT);
    await runCallable(deleteReply, 'joy', REPLY_INPUT);

    expect(await readDocument('posts/post')).toEqual(expectedPost);
  });
});

describe('setPostReaction', () => {
  it.each([
    { isPraying: true, userId: 'ana', reactionCount: 2 },
    { isPraying: false, userId: 'joy', reactionCount: 0 },
  ])(
    'applies a repeated isPraying of $isPraying once',
    async ({ isPraying, userId, reactionCount }) => {
      await seedPost(admin, { ...ANA_POST, prayingUserIds: ['joy'] });

      await runCallable(setPostReaction, userId, { postId: 'post', isPraying });
      await runCallable(setPostReaction, userId, { postId: 'post', isPraying });

      expect(await readDocument('posts/post')).toMatchObject({ reactionCount });
    },
  );
});

describe('refusals', () => {
  const input = { ...POST_INPUT, replyId: 'reply-0', isPraying: true };

  it.each(Object.entries({ createPost, updatePost, deletePost, createReply, deleteReply }))(
    '%s refuses the id of another member’s content',
    async (_name, callable) => {
      await seedPost(admin, { ...ANA_POST, replies: [{ authorId: 'ana', text: 'First' }] });

      await expect(runCallable(callable, 'joy', input)).rejects.toMatchObject(
        createRefusal('not-owner'),
      );
    },
  );

  it.each(Object.entries({ updatePost, createReply, setPostReaction }))(
    '%s refuses a removed post',
    async (_name, callable) => {
      await seedPost(admin, { ...ANA_POST, state: 'removed' });

      await expect(runCallable(callable, 'ana', input)).rejects.toMatchObject(
        createRefusal('not-found'),
      );
    },
  );

  it.each(Object.entries({ createReply, setPostReaction }))(
    '%s answers across a block as for a missing post',
    async (_name, callable) => {
      await seedPost(admin, ANA_POST);
      await createMember({ id: 'mateo', hiddenUserIds: ['ana'] });

      await expect(runCallable(callable, 'mateo', input)).rejects.toMatchObject(
        createRefusal('not-found'),
      );
    },
  );

  it.each(Object.entries({ createPost, updatePost, createReply }))(
    '%s refuses a blocked word',
    async (_name, callable) => {
      await seedPost(admin, ANA_POST);
      await admin.firestore
        .doc('moderationSettings/current')
        .set({ blockedWords: ['stay'], isNewAccountPostingPaused: false });

      await expect(runCallable(callable, 'ana', input)).rejects.toMatchObject(
        createRefusal('blocked-word'),
      );
    },
  );
});
