import { useCallback } from 'react';

import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';

import { storedReminderSettings } from '../../data/reminders.storage';
import type { Reminder } from '../../domain/reminders';

function omitReminders(reminders: Reminder[], liveTalkIds: string[]): Reminder[] {
  return reminders.filter(({ liveTalkId }) => !liveTalkIds.includes(liveTalkId));
}

/** Changes only what is stored. `ReminderSync` schedules and cancels the notifications to match. */
export function useReminderSettings() {
  const { value, isLoaded, updateValue } = useStoredValue(storedReminderSettings);

  function setEnabled(isEnabled: boolean): Promise<void> {
    return updateValue((settings) => ({ ...settings, isEnabled }));
  }

  function addReminder(reminder: Reminder): Promise<void> {
    return updateValue(({ reminders }) => ({
      isEnabled: true,
      reminders: [...omitReminders(reminders, [reminder.liveTalkId]), reminder],
    }));
  }

  const removeReminders = useCallback(
    (liveTalkIds: string[]) =>
      updateValue((settings) => ({
        ...settings,
        reminders: omitReminders(settings.reminders, liveTalkIds),
      })),
    [updateValue],
  );

  return { ...value, isLoaded, setEnabled, addReminder, removeReminders };
}
