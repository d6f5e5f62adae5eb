import { useMutation } from '@tanstack/react-query';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import Radio from 'lucide-react-native/icons/radio';
import { useState } from 'react';

import { ListRow } from '@/components/ListRow';
import { SwitchRow } from '@/components/SwitchRow';
import { showErrorToast } from '@/core/presentation/showErrorToast';
import { useServices } from '@/services/ServicesContext';

import { NotificationsDeniedDialog } from './NotificationsDeniedDialog';
import { useReminderSettings } from '../hooks/useReminderSettings';

export function LiveTalkRemindersRow() {
  const { requestPermission, openExactAlarmSettings } = useServices().notifications;
  const { isEnabled, isLoaded, setEnabled } = useReminderSettings();
  const [isDenied, setIsDenied] = useState(false);

  const toggle = useMutation({
    async mutationFn(shouldEnable: boolean) {
      if (shouldEnable && !(await requestPermission())) setIsDenied(true);
      else await setEnabled(shouldEnable);
    },
  });

  return (
    <>
      <SwitchRow
        icon={Radio}
        tone="primary"
        title="Live talks"
        subtitle="10 minutes before the talks you choose"
        value={isEnabled}
        isDisabled={!isLoaded}
        onChange={toggle.mutate}
      />
      {isEnabled && openExactAlarmSettings && (
        <ListRow
          icon={AlarmClock}
          tone="primary"
          title="Get reminders on time"
          subtitle="Allow “Alarms & reminders”, or they can be an hour late"
          onPress={() => openExactAlarmSettings().catch(showErrorToast)}
        />
      )}
      <NotificationsDeniedDialog isOpen={isDenied} onClose={() => setIsDenied(false)} />
    </>
  );
}
