import type { Message } from '@emmaus/contracts/chat';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { isSameDay } from 'date-fns/isSameDay';

import { formatDay } from '@/core/domain/formatTime';

import type { DeliveryState, PendingMessage } from './pendingMessages';

const MAX_GROUP_GAP_MS = 10 * MINUTE_MS;

export type TimelineMessage = Omit<Message, 'roomId'> & { state: DeliveryState };

/**
 * Every field is a primitive that an incoming message leaves unchanged, so that a memoized row does
 * not re-render.
 */
export interface TimelineRow extends TimelineMessage {
  isOwn: boolean;
  /** Set on the first message of a day. */
  dayLabel: string | null;
  /** The previous message is more than 10 minutes older, or of another day. */
  isAfterGap: boolean;
  /** A group is a run of messages by one sender without a gap. */
  isFirstInGroup: boolean;
  /** True for every message that is not sent, and for the member's newest one that is. */
  isStateShown: boolean;
}

interface TimelineInput {
  /** Newest first. */
  storedMessages: Message[];
  /** Oldest first. */
  pendingMessages: PendingMessage[];
  /** The room can have messages older than `storedMessages`. */
  hasMore: boolean;
  userId: string;
  now: number;
}

function mergeMessages({
  storedMessages,
  pendingMessages,
  userId,
  now,
}: TimelineInput): TimelineMessage[] {
  // A message whose response was lost is both stored and failed, and the stored one is the truth.
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  return [
    ...pendingMessages
      .filter(({ id }) => !storedIds.has(id))
      .map((message) => ({ ...message, senderId: userId, isErased: false, sentAt: now }))
      .reverse(),
    ...storedMessages.map((message) => ({ ...message, state: 'sent' as const })),
  ];
}

/** Newest first, as an inverted list takes them. */
export function buildTimeline(input: TimelineInput): TimelineRow[] {
  const { hasMore, userId, now } = input;
  const messages = mergeMessages(input);
  const lastSent = messages.find(({ senderId, state }) => senderId === userId && state === 'sent');

  const rows = messages.map((message, index) => {
    const previous = messages[index + 1];
    const isFirstOfDay = !previous || !isSameDay(previous.sentAt, message.sentAt);
    const isAfterGap = isFirstOfDay || message.sentAt - previous.sentAt > MAX_GROUP_GAP_MS;
    // Two messages without a sender can be from different deleted accounts.
    const hasSameSender = message.senderId !== null && message.senderId === previous?.senderId;
    return {
      ...message,
      isOwn: message.senderId === userId,
      dayLabel: isFirstOfDay ? formatDay(message.sentAt, now) : null,
      isAfterGap,
      isFirstInGroup: isAfterGap || !hasSameSender,
      isStateShown: message.state !== 'sent' || message === lastSent,
    };
  });
  // A row's layout depends on the message before it, which the oldest loaded one lacks.
  return hasMore ? rows.slice(0, -1) : rows;
}
