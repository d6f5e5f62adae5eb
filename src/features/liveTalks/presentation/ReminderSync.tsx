import { ACTIVE_TALK_STATES } from '@emmaus/contracts/liveTalks';
import { router, type Href } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';

import { useLiveQuery } from '@/core/presentation/hooks/useLiveQuery';
import { useOnForeground } from '@/core/presentation/hooks/useOnForeground';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useOptionalMember } from '@/features/auth/presentation/hooks/useAccount';
import { useIsMemberVisible } from '@/features/members/presentation/hooks/useIsMemberVisible';
import type { NotificationsService } from '@/services/notifications/notifications.types';
import { useServices } from '@/services/ServicesContext';

import { createTalksByIdSource } from '../data/liveTalk.repository';
import { findObsoleteNotificationIds, toNotification, type Reminder } from '../domain/reminders';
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

/** Removes the reminder of each talk that is ended, cancelled, deleted or hosted across a block. */
function useReminderPruning(): void {
  const { backend } = useServices();
  const member = useOptionalMember();
  const isMemberVisible = useIsMemberVisible();
  const { reminders, removeReminders } = useReminderSettings();
  const remindedIds = reminders.map(({ liveTalkId }) => liveTalkId);
  const { data: talks } = useLiveQuery(
    member && remindedIds.length > 0 ? createTalksByIdSource(backend, remindedIds) : null,
  );

  useEffect(() => {
    if (!talks) return;
    const activeIds = talks
      .filter((talk) => ACTIVE_TALK_STATES.includes(talk.state) && isMemberVisible(talk.hostId))
      .map((talk) => talk.id);
    const obsoleteIds = remindedIds.filter((id) => !activeIds.includes(id));
    if (obsoleteIds.length > 0) void removeReminders(obsoleteIds);
  }, [talks, remindedIds, isMemberVisible, removeReminders]);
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
