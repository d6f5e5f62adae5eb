import { Platform } from 'react-native';

import type {
  LocalNotification,
  NotificationsService,
} from '@/services/notifications/notifications.types';

export function createFakeNotifications() {
  const scheduledById = new Map<string, LocalNotification>();
  const pendingTapPaths: string[] = [];
  let tapListener: ((path: string) => void) | null = null;
  let isPermissionGranted = true;

  const notifications: NotificationsService = {
    requestPermission: jest.fn(async () => isPermissionGranted),
    openSettings: jest.fn(async () => {}),
    openExactAlarmSettings: Platform.OS === 'android' ? jest.fn(async () => {}) : null,
    schedule: async (notification) => void scheduledById.set(notification.id, notification),
    listScheduledIds: async () => [...scheduledById.keys()],
    cancel: async (id) => void scheduledById.delete(id),
    cancelAll: async () => scheduledById.clear(),
    subscribeToTaps(listener) {
      tapListener = listener;
      pendingTapPaths.splice(0).forEach((path) => listener(path));
      return () => {
        tapListener = null;
      };
    },
  };

  return {
    ...notifications,
    listScheduled: () => [...scheduledById.values()],
    setPermissionGranted(isGranted: boolean) {
      isPermissionGranted = isGranted;
    },
    /** While the app is not running, the tap is delivered at its next start. */
    tapNotification({ path }: Pick<LocalNotification, 'path'>) {
      if (tapListener) tapListener(path);
      else pendingTapPaths.push(path);
    },
  };
}
