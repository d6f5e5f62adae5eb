import type { ComponentType } from 'react';

/** Times are in epoch milliseconds, and are shown in the phone's time zone. */
export interface DateTimePickerProps {
  label: string;
  mode: 'date' | 'time';
  value: number;
  /** The first and last day that `date` mode offers. */
  minDate?: number;
  maxDate?: number;
  onChange: (time: number) => void;
  /** A dialog calls it when it closes, with or without a choice. */
  onClose: () => void;
}

export interface DateTimePickerService {
  /** A `dialog` opens over the screen when it mounts; an `inline` picker needs a container. */
  presentation: 'dialog' | 'inline';
  Picker: ComponentType<DateTimePickerProps>;
}
