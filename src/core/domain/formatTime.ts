import { DAY_MS, HOUR_MS, MINUTE_MS } from '@emmaus/contracts/time';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

import { formatCount } from './displayText';

const DAY_NAMES: Record<number, string> = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "7:30 PM", in the phone's time zone. */
export function formatClockTime(time: number): string {
  return format(time, 'h:mm a');
}

/** "Today", "Tomorrow", "Mar 14" or "Mar 14, 2026". */
export function formatDay(time: number, now: number): string {
  return (
    DAY_NAMES[differenceInCalendarDays(time, now)] ??
    format(time, isSameYear(time, now) ? 'MMM d' : 'MMM d, yyyy')
  );
}

/** "Just now", "12 min ago", "3 hours ago", and then the day. */
export function formatTimeAgo(time: number, now: number): string {
  const elapsedMs = now - time;
  if (elapsedMs < MINUTE_MS) return 'Just now';
  if (elapsedMs < HOUR_MS) return `${Math.floor(elapsedMs / MINUTE_MS)} min ago`;
  if (elapsedMs < DAY_MS) return `${formatCount(Math.floor(elapsedMs / HOUR_MS), 'hour')} ago`;
  return formatDay(time, now);
}
