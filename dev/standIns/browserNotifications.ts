import type { NotificationsService } from '@/services/notifications/notifications.types';

export const browserNotifications: NotificationsService = {};
