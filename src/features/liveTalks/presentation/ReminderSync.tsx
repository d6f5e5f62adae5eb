import { router, type Href } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useOnForeground } from '@/core/presentation/hooks/useOnForeground';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import type { NotificationsService } from '@/services/notifications/notifications.types';
import { useServices } from '@/services/ServicesContext';

import { findObsoleteNotificationIds, toNotification, type Reminder } from '../domain/reminders';
import { useReminderPruning } from './hooks/useReminderPruning';
import { useReminderSettings } from './hooks/useReminderSettings';

async function syncNotifications(
  notifications: NotificationsService,
  reminders: Reminder[],
  now: number,
) {
  const scheduledIds = await notifications.listScheduledIds();
  for (const id of findObsoleteNotificationIds(scheduledIds, reminders)) {
    await notifications.cancel(id);
  }
  for (const reminder of reminders) {
    if (reminder.remindAt > now) await notifications.schedule(toNotification(reminder));
  }
}

function useNotificationSync(): void {
  const { notifications, clock } = useServices();
  const { reminders, isEnabled, isLoaded } = useReminderSettings();
  const lastSync = useRef(Promise.resolve());

  const enqueueSync = useCallback(() => {
    if (!isLoaded) return;
    lastSync.current = lastSync.current
      .then(() => syncNotifications(notifications, isEnabled ? reminders : [], clock.getTime()))
      .catch(showErrorToast);
  }, [notifications, clock, reminders, isEnabled, isLoaded]);

  useEffect(enqueueSync, [enqueueSync]);
  // Rescheduling applies a new time zone, and a newly granted exact-alarm permission.
  useOnForeground(enqueueSync);
}

/** Also opens the route of any tapped notification, so it must mount with the root navigator. */
export function ReminderSync() {
  const { notifications } = useServices();
  useNotificationSync();
  useReminderPruning();
  useEffect(
    () => notifications.subscribeToTaps((path) => router.navigate(path as Href)),
    [notifications],
  );
  return null;
}
