import {
  reducePendingMessages,
  restorePendingMessages,
  type DeliveryState,
  type PendingMessage,
} from '../pendingMessages';

function createMessage(id: string, state: DeliveryState): PendingMessage {
  return { id, text: 'Amen', state };
}

describe('reducePendingMessages', () => {
  it('adds a submitted message as sending', () => {
    expect(reducePendingMessages([], { type: 'submitted', id: 'a', text: 'Amen' })).toEqual([
      createMessage('a', 'sending'),
    ]);
  });

  it.each([
    ['acknowledged', 'sending', 'sent'],
    ['acknowledged', 'failed', 'sent'],
    ['failed', 'sending', 'failed'],
    ['failed', 'sent', 'sent'],
  ] as const)('on "%s" turns %s into %s', (type, state, expectedState) => {
    expect(reducePendingMessages([createMessage('a', state)], { type, id: 'a' })).toEqual([
      createMessage('a', expectedState),
    ]);
  });

  it('moves a retried message to the end under the same id', () => {
    const messages = [createMessage('a', 'failed'), createMessage('b', 'failed')];

    expect(reducePendingMessages(messages, { type: 'submitted', id: 'a', text: 'Amen' })).toEqual([
      createMessage('b', 'failed'),
      createMessage('a', 'sending'),
    ]);
  });

  it('removes only the named messages', () => {
    const messages = [createMessage('a', 'sending'), createMessage('b', 'failed')];

    expect(reducePendingMessages(messages, { type: 'removed', ids: ['a'] })).toEqual([
      createMessage('b', 'failed'),
    ]);
  });

  it('ignores an acknowledgement that arrives after the listener delivered the message', () => {
    expect(reducePendingMessages([], { type: 'acknowledged', id: 'a' })).toEqual([]);
  });

  it('drops acknowledged messages when the room opens', () => {
    const messages = [createMessage('a', 'sent'), createMessage('b', 'failed')];

    expect(reducePendingMessages(messages, { type: 'roomOpened' })).toEqual([
      createMessage('b', 'failed'),
    ]);
  });
});

describe('restorePendingMessages', () => {
  it('turns a message that was being sent into a failed one', () => {
    expect(restorePendingMessages([createMessage('a', 'sending')])).toEqual([
      createMessage('a', 'failed'),
    ]);
  });
});
