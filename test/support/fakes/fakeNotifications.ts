import type { NotificationsService } from '@/services/notifications/notifications.types';

export function createFakeNotifications() {
  return {} satisfies NotificationsService;
}
