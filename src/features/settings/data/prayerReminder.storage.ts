import { defineStoredValue } from '@/core/data/storage';

import { prayerReminderSchema } from '../domain/prayerReminder';

/** Personal, because signing out cancels every scheduled notification. */
export const storedPrayerReminder = defineStoredValue(
  'personal',
  'prayerReminder',
  prayerReminderSchema,
  {
    isEnabled: false,
    hour: 8,
    minute: 0,
  },
);
