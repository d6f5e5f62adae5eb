import {
  deleteMessageContract,
  getOrCreateDirectChatContract,
  joinRoomContract,
} from '@emmaus/contracts/chat';

import type { MemberSeed } from '../../dev/demo/seedMember';
import { getOrCreateDirectChat, sendMessage } from '../../functions/src/chat';
import { admin, createMember, listDocuments } from '../support/admin';
import { listMessageTexts, sendText } from '../support/chatFixtures';
import { createMemberClient, type MemberClient } from '../support/client';
import { runCallable } from '../support/runCallable';

let ana: MemberClient;
let joy: MemberClient;

beforeEach(async () => {
  [ana, joy] = await Promise.all([
    createMemberClient({ id: 'ana' }),
    createMemberClient({ id: 'joy' }),
  ]);
});

async function openChat(caller: MemberClient, userId: string): Promise<string> {
  return (await caller.call(getOrCreateDirectChatContract, { userId })).roomId;
}

function updatePrivateProfile(userId: string, fields: Partial<MemberSeed>) {
  return admin.firestore.doc(`privateProfiles/${userId}`).update(fields);
}

describe('getOrCreateDirectChat', () => {
  it('creates one chat when both members open it at once', async () => {
    const responses = await Promise.all([
      runCallable(getOrCreateDirectChat, ana.id, { userId: joy.id }),
      runCallable(getOrCreateDirectChat, joy.id, { userId: ana.id }),
    ]);

    expect(responses).toEqual([{ roomId: 'ana_joy' }, { roomId: 'ana_joy' }]);
    expect(await listDocuments('rooms')).toMatchObject([{ memberIds: ['ana', 'joy'] }]);
  });

  it.each<[string, Partial<MemberSeed>]>([
    ['a minor', { ageGroup: 'teen', acceptsDirectChats: true }],
    ['a blocker', { hiddenUserIds: ['ana'] }],
    ['a member who turned direct chats off', { acceptsDirectChats: false }],
    ['a suspended member', { status: 'suspended' }],
    ['an unknown id', { id: 'someone-else' }],
  ])('gives the one common refusal for %s', async (_, overrides) => {
    await createMember({ id: 'recipient', ...overrides });

    const responseBody = await runCallable(getOrCreateDirectChat, ana.id, {
      userId: 'recipient',
    }).catch((error) => error.toJSON());

    expect(responseBody).toEqual({
      status: 'FAILED_PRECONDITION',
      message: 'the recipient takes no direct message',
      details: { code: 'direct-chat-unavailable' },
    });
  });

  it('refuses a caller who is a minor', async () => {
    await updatePrivateProfile(ana.id, { ageGroup: 'teen' });

    await expect(openChat(ana, joy.id)).rejects.toMatchObject({ code: 'adults-only' });
  });

  it('refuses a caller who turned direct chats off', async () => {
    await updatePrivateProfile(ana.id, { acceptsDirectChats: false });

    await expect(openChat(ana, joy.id)).rejects.toMatchObject({ code: 'direct-chats-off' });
  });

  it('refuses the caller’s own id', async () => {
    await expect(openChat(ana, ana.id)).rejects.toMatchObject({ code: 'cannot-target-self' });
  });

  describe('after 20 new chats in a day', () => {
    beforeEach(() =>
      admin.firestore
        .doc('rateLimits/directChats_ana')
        .set({ timestamps: Array(20).fill(Date.now()) }),
    );

    it('refuses another new chat', async () => {
      await expect(openChat(ana, joy.id)).rejects.toMatchObject({ code: 'rate-limited' });
    });

    it('opens an existing chat', async () => {
      await openChat(joy, ana.id);

      expect(await openChat(ana, joy.id)).toBe('ana_joy');
    });
  });
});

describe('an open direct chat', () => {
  const roomId = 'ana_joy';

  beforeEach(() => openChat(ana, joy.id));

  async function sendThreeMessages() {
    for (const text of ['one', 'two', 'three']) await sendText(ana, roomId, text, text);
  }

  it('refuses a fourth unanswered message', async () => {
    await sendThreeMessages();

    await expect(sendText(ana, roomId, 'four')).rejects.toMatchObject({ code: 'awaiting-reply' });
  });

  it('still counts an unanswered message that was deleted', async () => {
    await sendThreeMessages();

    await ana.call(deleteMessageContract, { roomId, messageId: 'three' });

    await expect(sendText(ana, roomId, 'four')).rejects.toMatchObject({ code: 'awaiting-reply' });
  });

  it('stores only one of a third and a fourth message that are sent at once', async () => {
    await sendText(ana, roomId, 'one');
    await sendText(ana, roomId, 'two');

    await Promise.allSettled(
      ['three', 'four'].map((text) =>
        runCallable(sendMessage, ana.id, { roomId, messageId: text, text }),
      ),
    );

    expect(await listMessageTexts(roomId)).toHaveLength(3);
  });

  it('lifts the limit for good when the recipient answers', async () => {
    await sendThreeMessages();

    await sendText(joy, roomId, 'Hello');
    for (const text of ['four', 'five', 'six', 'seven']) await sendText(ana, roomId, text);

    expect(await listMessageTexts(roomId)).toHaveLength(8);
  });

  it.each<[string, Partial<MemberSeed>]>([
    ['blocks the sender', { hiddenUserIds: ['ana'] }],
    ['turns direct chats off', { acceptsDirectChats: false }],
  ])('stops messages when the recipient %s', async (_, fields) => {
    await sendText(joy, roomId, 'Hello');

    await updatePrivateProfile(joy.id, fields);

    await expect(sendText(ana, roomId, 'Hello')).rejects.toMatchObject({
      code: 'direct-chat-unavailable',
    });
  });

  it.each([roomId, 'ana_nobody'])(
    'answers a third member’s message to %s with not-found',
    async (targetRoomId) => {
      const outsider = await createMemberClient();

      await expect(sendText(outsider, targetRoomId, 'Hello')).rejects.toMatchObject({
        code: 'not-found',
      });
    },
  );

  it('cannot be joined by a third member', async () => {
    const outsider = await createMemberClient();

    await expect(outsider.call(joinRoomContract, { roomId })).rejects.toMatchObject({
      code: 'invalid-input',
    });
  });
});
