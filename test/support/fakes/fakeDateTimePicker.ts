import { useEffect } from 'react';

import type {
  DateTimePickerProps,
  DateTimePickerService,
} from '@/services/dateTimePicker/dateTimePicker.types';

import { waitUntil } from '../waitUntil';

export function createFakeDateTimePicker() {
  const openPickers = new Set<DateTimePickerProps>();

  function Picker(props: DateTimePickerProps) {
    useEffect(() => {
      openPickers.add(props);
      return () => void openPickers.delete(props);
    }, [props]);
    return null;
  }

  const dateTimePicker: DateTimePickerService = { presentation: 'dialog', Picker };
  return {
    ...dateTimePicker,
    /** Waits for a picker to open, and confirms the date or the time of day of `time` in it. */
    async chooseValue(time: number) {
      const { onChange, onClose } = await waitUntil(() => [...openPickers].at(-1));
      onChange(time);
      onClose();
      await waitUntil(() => openPickers.size === 0);
    },
  };
}
