import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';

import type {
  DateTimePickerProps,
  DateTimePickerService,
} from '@/services/dateTimePicker/dateTimePicker.types';
import { fonts, radii, spacing, typography, useTheme } from '@/theme';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

function BrowserPicker({ label, mode, value, minDate, maxDate, onChange }: DateTimePickerProps) {
  const { colors, scheme } = useTheme();
  const inputFormat = INPUT_FORMATS[mode];
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={format(value, inputFormat)}
      min={minDate && format(minDate, inputFormat)}
      max={maxDate && format(maxDate, inputFormat)}
      onChange={({ target }) => {
        const time = parse(target.value, inputFormat, value).getTime();
        if (!Number.isNaN(time)) onChange(time);
      }}
      style={{
        padding: spacing.lg,
        color: colors.text,
        colorScheme: scheme,
        background: colors.surface,
        border: `1px solid ${colors.borderStrong}`,
        borderRadius: radii.control,
        fontFamily: fonts.semibold,
        fontSize: typography.heading.fontSize,
      }}
    />
  );
}

export const browserDateTimePicker: DateTimePickerService = {
  presentation: 'inline',
  Picker: BrowserPicker,
};
