import { z } from 'zod';

import type { LocalNotification } from '@/services/notifications/notifications.types';

export const PRAYER_NOTIFICATION_ID = 'dailyPrayer';

export const prayerReminderSchema = z.object({
  isEnabled: z.boolean(),
  hour: z.int().min(0).max(23),
  minute: z.int().min(0).max(59),
});

export type PrayerReminder = z.infer<typeof prayerReminderSchema>;

/** Others can read the lock screen, so the text does not mention prayer. */
export function buildPrayerNotification({ hour, minute }: PrayerReminder): LocalNotification {
  return {
    id: PRAYER_NOTIFICATION_ID,
    title: 'Daily reminder',
    body: 'Take a quiet moment.',
    path: '/pray',
    trigger: { type: 'daily', hour, minute },
  };
}

/** On a fixed day, because on the day that clocks go forward one hour does not exist. */
export function getReminderTime({ hour, minute }: PrayerReminder): number {
  return new Date(2026, 0, 15, hour, minute).getTime();
}
