import { randomUUID } from 'node:crypto';

import {
  createDiscussionContract,
  deleteMessageContract,
  joinRoomContract,
  leaveRoomContract,
} from '@emmaus/contracts/chat';
import { HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';

import { joinRoom, sendMessage } from '../../functions/src/chat';
import { admin, createMember, listDocuments, readDocument } from '../support/admin';
import {
  countMessageQuotaUses,
  DISCUSSION_ID as roomId,
  listMessageTexts,
  seedHomily,
  sendText,
  setMessageQuotaUses,
} from '../support/chatFixtures';
import { createMemberClient, type MemberClient } from '../support/client';
import { runCallable } from '../support/runCallable';

const DISCUSSION = { roomId, title: 'Sunday homily', topic: 'What stayed with you?' };

let ana: MemberClient;
let joy: MemberClient;

beforeEach(async () => {
  [ana, joy] = await Promise.all([createMemberClient(), createMemberClient()]);
});

function readRoom() {
  return readDocument(`rooms/${roomId}`);
}

function blockWord(word: string) {
  return admin.firestore
    .doc('moderationSettings/current')
    .set({ blockedWords: [word], isNewAccountPostingPaused: false });
}

function runSend() {
  return runCallable(sendMessage, ana.id, { roomId, messageId: randomUUID(), text: 'Amen' });
}

describe('createDiscussion', () => {
  it('makes the creator the first member', async () => {
    await ana.call(createDiscussionContract, DISCUSSION);

    expect(await readRoom()).toMatchObject({ creatorId: ana.id, memberCount: 1, memberIds: [] });
    expect(await listDocuments('roomMemberships')).toMatchObject([{ roomId, userId: ana.id }]);
  });

  it('leaves the discussion unchanged on a retry', async () => {
    await seedHomily([ana, joy]);

    await ana.call(createDiscussionContract, DISCUSSION);

    expect(await listDocuments('rooms')).toMatchObject([{ memberCount: 2 }]);
  });

  it('refuses the id of another member’s discussion', async () => {
    await seedHomily([joy]);

    await expect(ana.call(createDiscussionContract, DISCUSSION)).rejects.toMatchObject({
      code: 'not-owner',
    });
  });

  it('refuses a sixth discussion in a day', async () => {
    for (let index = 0; index < 5; index += 1) {
      await ana.call(createDiscussionContract, { ...DISCUSSION, roomId: `room-${index}` });
    }

    await expect(ana.call(createDiscussionContract, DISCUSSION)).rejects.toMatchObject({
      code: 'rate-limited',
    });
  });

  it('refuses a blocked word in the topic', async () => {
    await blockWord('stayed');

    await expect(ana.call(createDiscussionContract, DISCUSSION)).rejects.toMatchObject({
      code: 'blocked-word',
    });
  });
});

describe('joinRoom and leaveRoom', () => {
  it('counts a member who joins twice once', async () => {
    await seedHomily([joy]);

    await ana.call(joinRoomContract, { roomId });
    await ana.call(joinRoomContract, { roomId });

    expect(await readRoom()).toMatchObject({ memberCount: 2 });
  });

  it('counts each of ten members who join at once', async () => {
    await seedHomily([joy]);
    const members = await Promise.all(Array.from({ length: 10 }, () => createMember()));

    await Promise.all(members.map(({ id }) => runCallable(joinRoom, id, { roomId })));

    expect(await readRoom()).toMatchObject({ memberCount: 11 });
  });

  it('subtracts a member who leaves twice once', async () => {
    await seedHomily([joy, ana]);

    await ana.call(leaveRoomContract, { roomId });
    await ana.call(leaveRoomContract, { roomId });

    expect(await readRoom()).toMatchObject({ memberCount: 1 });
  });

  it('stores no membership of a missing discussion', async () => {
    await expect(ana.call(joinRoomContract, { roomId })).rejects.toMatchObject({
      code: 'not-found',
    });

    expect(await listDocuments('roomMemberships')).toEqual([]);
  });
});

describe('sendMessage', () => {
  beforeEach(() => seedHomily([ana]));

  it('gives the room the time and sender of the message', async () => {
    await sendText(ana, roomId, 'Amen', 'amen');

    const message = await readDocument(`rooms/${roomId}/messages/amen`);
    expect(await readRoom()).toMatchObject({
      lastMessageAt: message?.sentAt,
      lastSenderId: ana.id,
    });
  });

  it('refuses a member who has not joined', async () => {
    await expect(sendText(joy, roomId, 'Amen')).rejects.toMatchObject({ code: 'not-room-member' });
  });

  it('refuses a suspended member', async () => {
    await admin.firestore.doc(`users/${ana.id}`).update({ status: 'suspended' });

    await expect(sendText(ana, roomId, 'Amen')).rejects.toMatchObject({ code: 'suspended' });
  });

  it('refuses a blocked word', async () => {
    await blockWord('spam');

    await expect(sendText(ana, roomId, 'Buy spam')).rejects.toMatchObject({ code: 'blocked-word' });
  });

  it('stores and counts a message once when it is retried twice', async () => {
    for (let attempt = 0; attempt < 3; attempt += 1) await sendText(ana, roomId, 'Amen', 'amen');

    expect(await listMessageTexts(roomId)).toEqual(['Amen']);
    expect(await countMessageQuotaUses(ana.id)).toBe(1);
  });

  it('refuses the id of another member’s message', async () => {
    await seedHomily([ana, joy], { messages: [{ id: 'amen', senderId: joy.id, text: 'Amen' }] });

    await expect(sendText(ana, roomId, 'No', 'amen')).rejects.toMatchObject({ code: 'not-owner' });
  });

  it('accepts exactly 60 messages in an hour', async () => {
    for (let index = 0; index < 60; index += 1) await runSend();

    await expect(sendText(ana, roomId, 'Amen')).rejects.toMatchObject({ code: 'rate-limited' });
    expect(await listMessageTexts(roomId)).toHaveLength(60);
  });

  it('stores one of three parallel messages when one is left in the hour', async () => {
    await setMessageQuotaUses(ana.id, Array(59).fill(Date.now()));

    await Promise.allSettled([runSend(), runSend(), runSend()]);

    expect(await listMessageTexts(roomId)).toHaveLength(1);
  });

  it('says that sending resumes an hour after the oldest counted message', async () => {
    const oldestTime = Date.now() - 20 * MINUTE_MS;
    await setMessageQuotaUses(ana.id, [oldestTime, ...Array(59).fill(Date.now())]);

    await expect(sendText(ana, roomId, 'Amen')).rejects.toMatchObject({
      retryAt: oldestTime + HOUR_MS,
    });
  });

  it('acknowledges a retry of the 60th message', async () => {
    await setMessageQuotaUses(ana.id, Array(59).fill(Date.now()));
    await sendText(ana, roomId, 'Amen', 'amen');

    await expect(sendText(ana, roomId, 'Amen', 'amen')).resolves.toBeNull();
  });

  it.each([
    ['Chinese', '李明'],
    ['an accent', 'José'],
    ['a line break', 'Amen\nAmen'],
    ['a rainbow flag that ends at the limit', `${'a'.repeat(994)}🏳️‍🌈`],
  ])('keeps text with %s as typed', async (_, text) => {
    await sendText(ana, roomId, text);

    expect(await listMessageTexts(roomId)).toEqual([text]);
  });

  it.each([
    ['nothing visible', ' \u200B\u3164\n'],
    ['a rainbow flag that ends one unit over the limit', `${'a'.repeat(995)}🏳️‍🌈`],
  ])('refuses text with %s', async (_, text) => {
    await expect(sendText(ana, roomId, text)).rejects.toMatchObject({ code: 'invalid-input' });
  });
});

describe('deleteMessage', () => {
  beforeEach(() =>
    seedHomily([ana, joy], {
      messages: [
        { id: 'older', senderId: joy.id, text: 'Welcome' },
        { id: 'newer', senderId: ana.id, text: 'Amen' },
      ],
    }),
  );

  it('deletes the sender’s message, and accepts a retry', async () => {
    await ana.call(deleteMessageContract, { roomId, messageId: 'newer' });
    await ana.call(deleteMessageContract, { roomId, messageId: 'newer' });

    expect(await listMessageTexts(roomId)).toEqual(['Welcome']);
  });

  it('gives the room the time and sender of the newest remaining message', async () => {
    await ana.call(deleteMessageContract, { roomId, messageId: 'newer' });

    const message = await readDocument(`rooms/${roomId}/messages/older`);
    expect(await readRoom()).toMatchObject({
      lastMessageAt: message?.sentAt,
      lastSenderId: joy.id,
    });
  });

  it('refuses another member’s message', async () => {
    await expect(
      ana.call(deleteMessageContract, { roomId, messageId: 'older' }),
    ).rejects.toMatchObject({ code: 'not-owner' });
  });
});
