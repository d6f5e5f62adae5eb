import { showToast } from '@/components/Toast';
import { systemClock } from '@/services/clock/systemClock';
import type {
  NotificationsService,
  NotificationTrigger,
} from '@/services/notifications/notifications.types';

const unsubscribersById = new Map<string, () => void>();

function isDue(trigger: NotificationTrigger, now: Date): boolean {
  return trigger.type === 'date'
    ? now.getTime() >= trigger.time
    : now.getHours() === trigger.hour && now.getMinutes() === trigger.minute;
}

function cancelNotification(id: string): void {
  unsubscribersById.get(id)?.();
  unsubscribersById.delete(id);
}

/**
 * Shows a notification once, as a toast, if the page is still open. Set `standIn/notifications` to
 * `denied` in localStorage to refuse the permission.
 */
export const browserNotifications: NotificationsService = {
  requestPermission: async () => localStorage.getItem('standIn/notifications') !== 'denied',
  openSettings: async () => showToast('On a phone, this opens the system settings.'),
  openExactAlarmSettings: null,
  async schedule({ id, title, body, trigger }) {
    cancelNotification(id);
    const unsubscribe = systemClock.subscribe(() => {
      if (!isDue(trigger, new Date())) return;
      cancelNotification(id);
      showToast(`${title}: ${body}`);
    });
    unsubscribersById.set(id, unsubscribe);
  },
  listScheduledIds: async () => [...unsubscribersById.keys()],
  cancel: async (id) => cancelNotification(id),
  cancelAll: async () => [...unsubscribersById.keys()].forEach(cancelNotification),
  subscribeToTaps: () => () => {},
};
