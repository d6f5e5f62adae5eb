export type NotificationTrigger =
  /** Once, at `time` in epoch milliseconds. */
  | { type: 'date'; time: number }
  /** Every day, in the phone's time zone. */
  | { type: 'daily'; hour: number; minute: number };

/** Its text shows on the lock screen, so it must hold no topic, name or hint of the app's audience. */
export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens, such as `/pray`. */
  path: string;
  trigger: NotificationTrigger;
}

export interface NotificationsService {
  /** Prompts if the system still allows it, and resolves to whether notifications may be shown. */
  requestPermission(): Promise<boolean>;
  /** Opens the system settings in which a denied permission can be granted. */
  openSettings(): Promise<void>;
  /**
   * Opens Android's "Alarms & reminders" setting, without which a notification can be an hour late.
   * It is `null` on a system that has no such setting.
   */
  openExactAlarmSettings: (() => Promise<void>) | null;
  /** Replaces any scheduled notification that has the same `id`. */
  schedule(notification: LocalNotification): Promise<void>;
  listScheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Also removes delivered notifications from the notification center. */
  cancelAll(): Promise<void>;
  /** Reports each tap once, including one from before the call, such as the tap that started the app. */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
