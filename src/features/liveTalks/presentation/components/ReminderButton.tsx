import type { LiveTalk } from '@emmaus/contracts/liveTalks';
import { useMutation } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';

import { ConfirmDialog } from '@/components/ConfirmDialog';
import { playLightHaptic } from '@/components/haptics';
import { IconButton } from '@/components/IconButton';
import { showToast } from '@/components/Toast';
import { useStoredValue } from '@/core/presentation/hooks/useStoredValue';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { NotificationsDeniedDialog } from './NotificationsDeniedDialog';
import { storedHasSeenExactAlarmNotice } from '../../data/reminders.storage';
import { createReminder, MAX_REMINDER_COUNT, type Reminder } from '../../domain/reminders';
import { useReminderSettings } from '../hooks/useReminderSettings';

function formatConfirmation(reminder: Reminder, wereRemindersEnabled: boolean): string {
  const dueTime = reminder.remindAt < reminder.startsAt ? '10 minutes before' : 'when it starts';
  const confirmation = `We’ll remind you ${dueTime}.`;
  return wereRemindersEnabled ? confirmation : `Live talk reminders are back on. ${confirmation}`;
}

export function ReminderButton({ talk }: { talk: LiveTalk }) {
  const { notifications, clock } = useServices();
  const { isEnabled, reminders, addReminder, removeReminders } = useReminderSettings();
  const exactAlarmNotice = useStoredValue(storedHasSeenExactAlarmNotice);
  const [openDialog, setOpenDialog] = useState<'denied' | 'exactAlarm' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const isStored = reminders.some(({ liveTalkId }) => liveTalkId === talk.id);
  const isSet = isStored && isEnabled;

  async function setReminder(): Promise<void> {
    if (!isStored && reminders.length >= MAX_REMINDER_COUNT) {
      return showToast(`You can keep ${MAX_REMINDER_COUNT} reminders. Remove one first.`, 'error');
    }
    if (!(await notifications.requestPermission())) return setOpenDialog('denied');

    const reminder = createReminder(talk, clock.getTime());
    await addReminder(reminder);
    showToast(formatConfirmation(reminder, isEnabled));
    // expo-notifications cannot read the exact-alarm permission, so the notice shows once regardless.
    if (notifications.openExactAlarmSettings && !exactAlarmNotice.value) {
      setOpenDialog('exactAlarm');
      await exactAlarmNotice.updateValue(() => true);
    }
  }

  const toggle = useMutation({
    mutationFn: (shouldRemind: boolean) =>
      shouldRemind ? setReminder() : removeReminders([talk.id]),
  });

  return (
    <>
      <IconButton
        icon={isSet ? BellRing : Bell}
        label={isSet ? 'Remove reminder' : 'Remind me'}
        color={isSet ? 'primary' : 'text'}
        isFilled={isSet}
        onPress={() => {
          playLightHaptic();
          toggle.mutate(!isSet);
        }}
      />
      <NotificationsDeniedDialog isOpen={openDialog === 'denied'} onClose={closeDialog} />
      <ConfirmDialog
        title="Get reminders on time"
        message="Android can hold a reminder back for up to an hour, unless Emmaus is allowed under “Alarms & reminders”."
        confirmLabel="Open settings"
        cancelLabel="Not now"
        isDestructive={false}
        isOpen={openDialog === 'exactAlarm'}
        onClose={closeDialog}
        onConfirm={() => {
          closeDialog();
          notifications.openExactAlarmSettings?.().catch(showErrorToast);
        }}
      />
    </>
  );
}
