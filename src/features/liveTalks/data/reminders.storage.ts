import { z } from 'zod';

import { defineStoredValue } from '@/core/data/storage';

import { reminderSchema } from '../domain/reminders';

/** `reminders` are kept while `isEnabled` is false, so that turning it on restores them. */
export const storedReminderSettings = defineStoredValue(
  'personal',
  'liveTalkReminders',
  z.object({ isEnabled: z.boolean(), reminders: z.array(reminderSchema) }),
  { isEnabled: true, reminders: [] },
);

export const storedHasSeenExactAlarmNotice = defineStoredValue(
  'device',
  'hasSeenExactAlarmNotice',
  z.boolean(),
  false,
);
