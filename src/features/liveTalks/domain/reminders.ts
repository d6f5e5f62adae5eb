import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { MINUTE_MS } from '@emmaus/contracts/time';
import { z } from 'zod';

import { formatClockTime } from '@/core/domain/formatTime';
import type { LocalNotification } from '@/services/notifications/notifications.types';

/** One `in` filter, which accepts 30 values, selects every talk that has a reminder. */
export const MAX_REMINDER_COUNT = 30;

const REMINDER_LEAD_TIME_MS = 10 * MINUTE_MS;
const NOTIFICATION_ID_PREFIX = 'liveTalk-';

export const reminderSchema = z.object({
  liveTalkId: z.string(),
  roomId: z.string(),
  startsAt: z.number(),
  remindAt: z.number(),
});

export type Reminder = z.infer<typeof reminderSchema>;

/** Due 10 min before the talk, or at its start if that time has passed. */
export function createReminder(
  { id, roomId, startsAt }: Pick<LiveTalk, 'id' | 'roomId' | 'startsAt'>,
  now: number,
): Reminder {
  const earlyTime = startsAt - REMINDER_LEAD_TIME_MS;
  return { liveTalkId: id, roomId, startsAt, remindAt: earlyTime > now ? earlyTime : startsAt };
}

/** The text gives the start time, because Android can deliver it up to an hour late. */
export function toNotification(reminder: Reminder): LocalNotification {
  return {
    id: NOTIFICATION_ID_PREFIX + reminder.liveTalkId,
    title: 'Reminder',
    body: `Your event starts at ${formatClockTime(reminder.startsAt)}.`,
    path: `/rooms/${reminder.roomId}`,
    trigger: { type: 'date', time: reminder.remindAt },
  };
}

/** The live-talk notifications among `scheduledIds` that belong to none of `reminders`. */
export function findObsoleteNotificationIds(
  scheduledIds: string[],
  reminders: Reminder[],
): string[] {
  const expectedIds = reminders.map((reminder) => toNotification(reminder).id);
  return scheduledIds.filter(
    (id) => id.startsWith(NOTIFICATION_ID_PREFIX) && !expectedIds.includes(id),
  );
}
