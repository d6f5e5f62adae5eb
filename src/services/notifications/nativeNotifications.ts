import type { NotificationsService } from './notifications.types';

export const nativeNotifications: NotificationsService = {};
