import type { Message } from '@emmaus/contracts/chat';
import { MINUTE_MS } from '@emmaus/contracts/time';

import type { PendingMessage } from '../pendingMessages';
import { buildTimeline } from '../timeline';

const NOW = new Date(2027, 0, 8, 12).getTime();

function createMessage(senderId: string | null, ageMinutes: number): Message {
  return {
    id: `${senderId}-${ageMinutes}`,
    roomId: 'homily',
    senderId,
    text: 'Amen',
    isErased: false,
    sentAt: NOW - ageMinutes * MINUTE_MS,
  };
}

function buildRows(storedMessages: Message[], pendingMessages: PendingMessage[] = []) {
  return buildTimeline({
    storedMessages,
    pendingMessages,
    hasMore: false,
    userId: 'ana',
    now: NOW,
  });
}

describe('buildTimeline', () => {
  it('labels the first message of each day', () => {
    const rows = buildRows([
      createMessage('joy', 1),
      createMessage('joy', 12 * 60),
      createMessage('joy', 12 * 60 + 1),
    ]);

    expect(rows.map((row) => row.dayLabel)).toEqual([null, 'Today', 'Yesterday']);
  });

  it.each([
    ['one sender 10 minutes apart', 'joy', 'joy', 10, false],
    ['one sender 11 minutes apart', 'joy', 'joy', 11, true],
    ['two senders', 'joy', 'mateo', 1, true],
    ['deleted accounts', null, null, 1, true],
  ])('groups or separates the messages of %s', (_, newerId, olderId, gapMinutes, isSeparate) => {
    const [newerRow] = buildRows([createMessage(newerId, 0), createMessage(olderId, gapMinutes)]);

    expect(newerRow?.isFirstInGroup).toBe(isSeparate);
  });

  it('lists pending messages as the newest', () => {
    const rows = buildRows(
      [createMessage('joy', 1)],
      [
        { id: 'first', text: 'Amen', state: 'failed' },
        { id: 'second', text: 'Amen', state: 'sending' },
      ],
    );

    expect(rows.map((row) => row.id)).toEqual(['second', 'first', 'joy-1']);
  });

  it('shows a failed message that the server stored once, as sent', () => {
    const rows = buildRows(
      [createMessage('ana', 1)],
      [{ id: 'ana-1', text: 'Amen', state: 'failed' }],
    );

    expect(rows.map((row) => row.state)).toEqual(['sent']);
  });

  it('shows the sent state under only the newest own message', () => {
    const rows = buildRows([
      createMessage('joy', 1),
      createMessage('ana', 2),
      createMessage('ana', 3),
    ]);

    expect(rows.map((row) => row.isStateShown)).toEqual([false, true, false]);
  });

  it('holds back the oldest loaded message while older ones remain', () => {
    const rows = buildTimeline({
      storedMessages: [createMessage('joy', 1), createMessage('joy', 2)],
      pendingMessages: [],
      hasMore: true,
      userId: 'ana',
      now: NOW,
    });

    expect(rows).toMatchObject([{ id: 'joy-1', dayLabel: null }]);
  });

  it('changes no existing row when a message arrives', () => {
    const messages = [createMessage('joy', 1), createMessage('ana', 2)];

    expect(buildRows([createMessage('joy', 0), ...messages]).slice(1)).toEqual(buildRows(messages));
  });
});
