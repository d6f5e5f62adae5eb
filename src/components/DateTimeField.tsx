import { format } from 'date-fns/format';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { formatClockTime } from '@/core/domain/formatTime';
import type { DateTimePickerProps } from '@/services/dateTimePicker/dateTimePicker.types';
import { useServices } from '@/services/ServicesContext';
import { spacing } from '@/theme';

import { Button } from './Button';
import { Field, useControlStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Sheet } from './Sheet';
import { Text } from './Text';
import { Touchable } from './Touchable';

type DateTimeFieldProps = FieldProps & Omit<DateTimePickerProps, 'onClose'>;

/** Works on local fields, so the hour is kept across a change of daylight saving time. */
function combineDateAndTime(date: number, time: number): number {
  const timeOfDay = new Date(time);
  return new Date(date).setHours(timeOfDay.getHours(), timeOfDay.getMinutes(), 0, 0);
}

/** Changes either the date or the time of day of `value`, so two fields can share one value. */
export function DateTimeField({ hint, error, onChange, ...pickerProps }: DateTimeFieldProps) {
  const { label, mode, value } = pickerProps;
  const { presentation, Picker } = useServices().dateTimePicker;
  const controlStyles = useControlStyles();
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const valueLabel = isDate ? format(value, 'EEE, MMM d, yyyy') : formatClockTime(value);

  const closePicker = () => setIsOpen(false);
  const picker = (
    <Picker
      {...pickerProps}
      onClose={closePicker}
      onChange={(choice) =>
        onChange(isDate ? combineDateAndTime(choice, value) : combineDateAndTime(value, choice))
      }
    />
  );

  return (
    <Field label={label} hint={hint} error={error}>
      <Touchable
        label={`${label}: ${valueLabel}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[controlStyles.box, !!error && controlStyles.invalid]}
      >
        <Icon icon={isDate ? CalendarDays : Clock} color="textSecondary" />
        <Text style={styles.value}>{valueLabel}</Text>
      </Touchable>
      {presentation === 'dialog' ? (
        isOpen && picker
      ) : (
        <Sheet title={label} isOpen={isOpen} onClose={closePicker}>
          <View style={styles.picker}>{picker}</View>
          <Button label="Done" onPress={closePicker} />
        </Sheet>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: spacing.md },
  picker: { alignItems: 'center', paddingVertical: spacing.sm },
});
