import { DAY_MS, HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { seedLiveTalk, type LiveTalkSeed } from '../../dev/demo/seedPost';
import { seedDirectChat, seedDiscussion } from '../../dev/demo/seedRoom';
import { cancelLiveTalk, scheduleLiveTalk } from '../../functions/src/liveTalks';
import { cancelTalksInRoom } from '../../functions/src/liveTalks/cancellation';
import { updateLiveTalkStates } from '../../functions/src/liveTalks/scheduled';
import { admin, createMember, listDocuments, readDocument, Timestamp } from '../support/admin';
import { runCallable } from '../support/runCallable';

function callSchedule(overrides: object = {}, userId = 'ana') {
  return runCallable(scheduleLiveTalk, userId, {
    liveTalkId: 'talk',
    roomId: 'gospel',
    topic: 'Hope',
    startsAt: Date.now() + HOUR_MS,
    durationMin: 45,
    ...overrides,
  });
}

function seedTalk(overrides: Partial<LiveTalkSeed> = {}) {
  const startsAt = Date.now() + HOUR_MS;
  return seedLiveTalk(admin, {
    id: 'talk',
    roomId: 'gospel',
    hostId: 'ana',
    topic: 'Hope',
    startsAt,
    ...overrides,
  });
}

beforeEach(() =>
  Promise.all([
    createMember({ id: 'ana' }),
    createMember({ id: 'joy' }),
    seedDiscussion(admin, {
      id: 'gospel',
      title: 'Sunday homily',
      topic: 'Luke',
      memberIds: ['ana'],
    }),
  ]),
);

describe('scheduleLiveTalk', () => {
  it('links the talk, its post and its room', async () => {
    const startsAt = Date.now() + HOUR_MS;

    await callSchedule({ startsAt });

    expect(await readDocument('liveTalks/talk')).toEqual({
      roomId: 'gospel',
      hostId: 'ana',
      postId: 'talk',
      topic: 'Hope',
      startsAt: Timestamp.fromMillis(startsAt),
      endsAt: Timestamp.fromMillis(startsAt + 45 * MINUTE_MS),
      durationMin: 45,
      state: 'scheduled',
    });
    expect(await readDocument('posts/talk')).toMatchObject({ liveTalkId: 'talk', text: 'Hope' });
  });

  it.each([
    ['start-too-soon', 9 * MINUTE_MS],
    ['start-too-late', 31 * DAY_MS],
    ['start-too-late', 8e15],
  ])('answers %s to a start %d ms ahead', async (code, leadTimeMs) => {
    await expect(callSchedule({ startsAt: Date.now() + leadTimeMs })).rejects.toMatchObject({
      details: { code },
    });
  });

  it('accepts a retry that arrives 5 minutes before the start', async () => {
    const startsAt = Date.now() + 5 * MINUTE_MS;
    await seedTalk({ startsAt });

    await expect(callSchedule({ startsAt })).resolves.toBeUndefined();
  });

  it('refuses a member who has not joined the room', async () => {
    await expect(callSchedule({}, 'joy')).rejects.toMatchObject({
      details: { code: 'not-room-member' },
    });
  });

  it('refuses a direct chat', async () => {
    const roomId = await seedDirectChat(admin, { memberIds: ['ana', 'joy'] });

    await expect(callSchedule({ roomId })).rejects.toMatchObject({
      details: { code: 'invalid-input' },
    });
  });

  it('stores no talk once the limit on posts is reached', async () => {
    await admin.firestore
      .doc('rateLimits/posts_ana')
      .set({ timestamps: Array(10).fill(Date.now()) });

    await expect(callSchedule()).rejects.toMatchObject({ details: { code: 'rate-limited' } });
    expect(await listDocuments('liveTalks')).toEqual([]);
  });
});

describe('cancellation', () => {
  const callCancel = (userId: string) =>
    runCallable(cancelLiveTalk, userId, { liveTalkId: 'talk' });

  it('succeeds for the host, on a retry too', async () => {
    await seedTalk();

    await callCancel('ana');
    await callCancel('ana');

    expect(await readDocument('liveTalks/talk')).toMatchObject({ state: 'cancelled' });
  });

  it('is refused to another member', async () => {
    await seedTalk();

    await expect(callCancel('joy')).rejects.toMatchObject({ details: { code: 'not-owner' } });
  });

  it('is refused after the end, whatever the stored state', async () => {
    await seedTalk({ startsAt: Date.now() - 2 * HOUR_MS });

    await expect(callCancel('ana')).rejects.toMatchObject({ details: { code: 'talk-ended' } });
  });

  it('of a room’s talks leaves other rooms and ended talks unchanged', async () => {
    await seedTalk({ id: 'active' });
    await seedTalk({ id: 'ended', state: 'ended' });
    await seedTalk({ id: 'other', roomId: 'psalms' });

    await cancelTalksInRoom('gospel');

    expect((await listDocuments('liveTalks')).map(({ state }) => state)).toEqual([
      'cancelled',
      'ended',
      'scheduled',
    ]);
  });
});

describe('updateLiveTalkStates', () => {
  it.each([
    ['scheduled', 5, 'scheduled'],
    ['scheduled', -1, 'live'],
    ['scheduled', -61, 'ended'],
    ['live', -30, 'live'],
    ['live', -61, 'ended'],
    ['cancelled', -1, 'cancelled'],
  ] as const)(
    'sets a %s one-hour talk that starts in %d minutes to %s',
    async (state, leadTimeMin, expectedState) => {
      await seedTalk({ state, startsAt: Date.now() + leadTimeMin * MINUTE_MS });

      await updateLiveTalkStates.run({ scheduleTime: new Date().toISOString() });

      expect(await readDocument('liveTalks/talk')).toMatchObject({ state: expectedState });
    },
  );
});
