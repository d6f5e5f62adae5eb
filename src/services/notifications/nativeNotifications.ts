import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import type { NotificationsService, NotificationTrigger } from './notifications.types';

const CHANNEL_ID = 'reminders';
const ANDROID_12_API_LEVEL = 31;

const hasExactAlarmSetting = Platform.OS === 'android' && Platform.Version >= ANDROID_12_API_LEVEL;

/** Android shows neither a notification nor the permission prompt until a channel exists. */
async function createChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: 'Reminders',
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
}

function toNativeTrigger(trigger: NotificationTrigger): Notifications.NotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  return trigger.type === 'date'
    ? { type: DATE, channelId: CHANNEL_ID, date: trigger.time }
    : { type: DAILY, channelId: CHANNEL_ID, hour: trigger.hour, minute: trigger.minute };
}

/** Without a handler, a notification that arrives while the app is open is not shown. */
function enableForegroundNotifications(): void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
}

export const nativeNotifications: NotificationsService = {
  async requestPermission() {
    await createChannel();
    return (await Notifications.requestPermissionsAsync()).granted;
  },
  openSettings: () => Linking.openSettings(),
  openExactAlarmSettings: hasExactAlarmSetting
    ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
    : null,
  async schedule({ id, title, body, path, trigger }) {
    await createChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, sound: true, data: { path } },
      trigger: toNativeTrigger(trigger),
    });
  },
  async listScheduledIds() {
    const requests = await Notifications.getAllScheduledNotificationsAsync();
    return requests.map(({ identifier }) => identifier);
  },
  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),
  async cancelAll() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
  },
  subscribeToTaps(listener) {
    function reportTap(response: Notifications.NotificationResponse | null) {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(path);
    }

    enableForegroundNotifications();
    reportTap(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
    return () => subscription.remove();
  },
};
