import { hasUnreadMessage } from '../unread';

const MEMBERSHIP = { userId: 'ana', lastReadAt: 1000 };
const isMemberVisible = (userId: string | null) => userId !== 'blocked';

describe('hasUnreadMessage', () => {
  it.each([
    [true, 'a newer message by another member', 1001, 'joy'],
    [false, 'the message that was last read', 1000, 'joy'],
    [false, 'an own message', 1001, 'ana'],
    [false, 'a message by a hidden member', 1001, 'blocked'],
    [false, 'a chat without messages', null, null],
  ])('is %s for %s', (expected, _, lastMessageAt, lastSenderId) => {
    const room = { lastMessageAt, lastSenderId };

    expect(hasUnreadMessage(room, MEMBERSHIP, isMemberVisible)).toBe(expected);
  });

  it('is false for a discussion that the member has not joined', () => {
    const room = { lastMessageAt: 1001, lastSenderId: 'joy' };

    expect(hasUnreadMessage(room, null, isMemberVisible)).toBe(false);
  });
});
