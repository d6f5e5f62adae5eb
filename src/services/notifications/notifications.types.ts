export type NotificationsService = object;
