export type DeliveryState = 'sending' | 'sent' | 'failed';

/** A message of this member that the room's listener has not delivered yet. */
export interface PendingMessage {
  /** Stays the same through retries, so that the server stores the message once. */
  id: string;
  text: string;
  state: DeliveryState;
}

export type PendingMessageAction =
  /** A first attempt or a retry. */
  | { type: 'submitted'; id: string; text: string }
  | { type: 'acknowledged'; id: string }
  | { type: 'failed'; id: string }
  | { type: 'removed'; ids: string[] }
  | { type: 'roomOpened' };

export function reducePendingMessages(
  messages: PendingMessage[],
  action: PendingMessageAction,
): PendingMessage[] {
  switch (action.type) {
    case 'submitted':
      // A retry moves to the end, which is where the server will store it.
      return [
        ...messages.filter(({ id }) => id !== action.id),
        { id: action.id, text: action.text, state: 'sending' },
      ];
    case 'acknowledged':
      return messages.map((message) =>
        message.id === action.id ? { ...message, state: 'sent' } : message,
      );
    case 'failed':
      return messages.map((message) =>
        message.id === action.id && message.state === 'sending'
          ? { ...message, state: 'failed' }
          : message,
      );
    case 'removed':
      return messages.filter(({ id }) => !action.ids.includes(id));
    case 'roomOpened':
      // One that was acknowledged while the room was closed can be older than the first page.
      return messages.filter(({ state }) => state !== 'sent');
  }
}

/** No request survives a restart, and nothing is sent again unless the member asks. */
export function restorePendingMessages(messages: PendingMessage[]): PendingMessage[] {
  return messages.map((message) =>
    message.state === 'sending' ? { ...message, state: 'failed' } : message,
  );
}
