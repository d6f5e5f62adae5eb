import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import { useTheme } from '@/theme';

import type { DateTimePickerProps, DateTimePickerService } from './dateTimePicker.types';

function toNativeProps({ mode, value, minDate, maxDate }: DateTimePickerProps) {
  return {
    mode,
    value: new Date(value),
    minimumDate: minDate === undefined ? undefined : new Date(minDate),
    maximumDate: maxDate === undefined ? undefined : new Date(maxDate),
  };
}

/** The library's component would reset the open dialog whenever a callback prop changes. */
function AndroidDialog(props: DateTimePickerProps) {
  const { mode, onChange, onClose } = props;
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toNativeProps(props),
      onDismiss: onClose,
      onValueChange(_event, date) {
        onClose();
        onChange(date.getTime());
      },
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

function IosPicker(props: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  return (
    <DateTimePicker
      {...toNativeProps(props)}
      display={props.mode === 'date' ? 'inline' : 'spinner'}
      accentColor={colors.secondary}
      themeVariant={scheme}
      onValueChange={(_event, date) => props.onChange(date.getTime())}
    />
  );
}

export const nativeDateTimePicker: DateTimePickerService =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDialog }
    : { presentation: 'inline', Picker: IosPicker };
