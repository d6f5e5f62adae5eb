import { seedDirectChat } from '../../dev/demo/seedRoom';
import { eraseChatData, exportChatData } from '../../functions/src/chat/memberData';
import { removeChatContentByAuthor, removeDiscussion } from '../../functions/src/chat/removal';
import { admin, listDocuments, readDocument } from '../support/admin';
import {
  createMessageSeeds,
  DISCUSSION_ID,
  listMessageTexts,
  seedHomily,
} from '../support/chatFixtures';

const DIRECT_CHAT_ID = 'ana_joy';
const KEEP_TEXT = { shouldEraseMessageText: false };

beforeEach(() =>
  Promise.all([
    seedHomily([{ id: 'ana' }, { id: 'joy' }], {
      messages: [
        { senderId: 'joy', text: 'Welcome' },
        { senderId: 'ana', text: 'Amen' },
      ],
    }),
    seedDirectChat(admin, {
      memberIds: ['ana', 'joy'],
      messages: [{ senderId: 'ana', text: 'Hello' }],
    }),
  ]),
);

describe('removeDiscussion', () => {
  it('deletes the room with its messages and memberships', async () => {
    await removeDiscussion(DISCUSSION_ID);

    expect(await readDocument(`rooms/${DISCUSSION_ID}`)).toBeUndefined();
    expect(await listMessageTexts(DISCUSSION_ID)).toEqual([]);
    expect(await listDocuments('roomMemberships')).toMatchObject([
      { roomId: DIRECT_CHAT_ID },
      { roomId: DIRECT_CHAT_ID },
    ]);
  });
});

describe('removeChatContentByAuthor', () => {
  it('removes the author’s discussions and empties the author’s direct chats', async () => {
    await removeChatContentByAuthor('ana');

    expect(await listDocuments('rooms')).toMatchObject([
      { id: DIRECT_CHAT_ID, lastMessageAt: null, lastSenderId: null },
    ]);
  });

  it('removes more than one batch of messages, and no message of another member', async () => {
    const roomId = await seedHomily([{ id: 'joy' }], {
      id: 'flooded',
      messages: [{ senderId: 'joy', text: 'Welcome' }, ...createMessageSeeds('sam', 250)],
    });

    await removeChatContentByAuthor('sam');

    expect(await listMessageTexts(roomId)).toEqual(['Welcome']);
    expect(await readDocument(`rooms/${roomId}`)).toMatchObject({ lastSenderId: 'joy' });
  });
});

describe('exportChatData', () => {
  it('exports the member’s own messages only', async () => {
    const { messages } = await exportChatData('ana');

    expect(messages).toEqual([
      { roomId: DIRECT_CHAT_ID, text: 'Hello', sentAt: expect.any(String) },
      { roomId: DISCUSSION_ID, text: 'Amen', sentAt: expect.any(String) },
    ]);
  });
});

describe('eraseChatData', () => {
  it('keeps a message’s text without its sender', async () => {
    await eraseChatData('ana', KEEP_TEXT);

    expect(await listDocuments(`rooms/${DISCUSSION_ID}/messages`)).toMatchObject([
      { senderId: 'joy', text: 'Welcome' },
      { senderId: null, text: 'Amen', isErased: false },
    ]);
  });

  it('erases the text on request', async () => {
    await eraseChatData('ana', { shouldEraseMessageText: true });

    expect(await listDocuments(`rooms/${DIRECT_CHAT_ID}/messages`)).toMatchObject([
      { senderId: null, text: '', isErased: true },
    ]);
  });

  it('removes the member from every room once, even when it runs twice', async () => {
    await eraseChatData('ana', KEEP_TEXT);
    await eraseChatData('ana', KEEP_TEXT);

    expect(await listDocuments('rooms')).toMatchObject([
      { memberCount: 1, memberIds: ['joy'], creatorId: null, lastSenderId: null },
      { memberCount: 1, memberIds: [], creatorId: null, lastSenderId: null },
    ]);
  });

  it('deletes a direct chat when its second member is erased', async () => {
    await eraseChatData('ana', KEEP_TEXT);
    await eraseChatData('joy', KEEP_TEXT);

    expect(await listDocuments('rooms')).toMatchObject([{ id: DISCUSSION_ID }]);
    expect(await listMessageTexts(DIRECT_CHAT_ID)).toEqual([]);
  });
});
