import type { LiveTalk, LiveTalkState } from '@emmaus/contracts/liveTalks';

import { formatClockTime, formatDay } from '@/core/domain/formatTime';

/** For the middle of a line: "today, 7:30 PM", "Mar 14, 7:00 PM" or "until 8:30 PM". */
export function formatTalkTime(
  talk: Pick<LiveTalk, 'startsAt' | 'endsAt'>,
  state: LiveTalkState,
  now: number,
): string {
  if (state === 'live') return `until ${formatClockTime(talk.endsAt)}`;
  const day = formatDay(talk.startsAt, now);
  const isCalendarDate = /\d/.test(day);
  return `${isCalendarDate ? day : day.toLowerCase()}, ${formatClockTime(talk.startsAt)}`;
}
