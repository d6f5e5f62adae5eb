import { useMutation } from '@tanstack/react-query';
import Flame from 'lucide-react-native/icons/flame';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { DateTimeField } from '@/components/DateTimeField';
import { SwitchRow } from '@/components/SwitchRow';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { NotificationsDeniedDialog } from '@/features/liveTalks/presentation/components/NotificationsDeniedDialog';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { storedPrayerReminder } from '../../data/prayerReminder.storage';
import {
  buildPrayerNotification,
  getReminderTime,
  PRAYER_NOTIFICATION_ID,
  type PrayerReminder,
} from '../../domain/prayerReminder';

export function PrayerReminderRow() {
  const { notifications } = useServices();
  const { value: reminder, isLoaded, updateValue } = useStoredValue(storedPrayerReminder);
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function saveReminder(nextReminder: PrayerReminder) {
    if (nextReminder.isEnabled) {
      if (!(await notifications.requestPermission())) return setIsPermissionDenied(true);
      await notifications.schedule(buildPrayerNotification(nextReminder));
    } else {
      await notifications.cancel(PRAYER_NOTIFICATION_ID);
    }
    await updateValue(() => nextReminder);
  }
  // The scope runs quick changes, such as turns of the time wheel, in order.
  const update = useMutation({ mutationFn: saveReminder, scope: { id: PRAYER_NOTIFICATION_ID } });

  function changeTime(time: number) {
    const date = new Date(time);
    update.mutate({ isEnabled: true, hour: date.getHours(), minute: date.getMinutes() });
  }

  return (
    <>
      <SwitchRow
        icon={Flame}
        tone="warning"
        title="Daily prayer"
        subtitle="A discreet nudge, once a day"
        value={reminder.isEnabled}
        isDisabled={!isLoaded}
        onChange={(isEnabled) => update.mutate({ ...reminder, isEnabled })}
      />
      {reminder.isEnabled && (
        <View style={styles.timeField}>
          <DateTimeField
            label="Remind me at"
            mode="time"
            value={getReminderTime(reminder)}
            onChange={changeTime}
          />
        </View>
      )}
      <NotificationsDeniedDialog
        isOpen={isPermissionDenied}
        onClose={() => setIsPermissionDenied(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  timeField: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
