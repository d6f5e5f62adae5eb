import { timeZoneSchema } from '@emmaus/contracts/curated/fields';
import { DAY_MS, HOUR_MS } from '@emmaus/contracts/time';
import { useController, useWatch, type Control } from 'react-hook-form';

import { Card } from '@/components/Card';
import { DateTimeField } from '@/components/DateTimeField';
import { SwitchRow } from '@/components/SwitchRow';
import { useNow } from '@/core/presentation/hooks/useNow';

import { convertFromPhoneTime, convertToPhoneTime } from '../../domain/wallClock';
import type { FormValues } from '../contentTypes/contentType.types';

export function NextMeetingField({ control }: { control: Control<FormValues> }) {
  const {
    field: { value, onChange },
    fieldState,
  } = useController({ control, name: 'nextMeetingAt' });
  const timeZone = timeZoneSchema.safeParse(useWatch({ control, name: 'timeZone' })).data ?? 'UTC';
  const currentHour = useNow(HOUR_MS);

  const pickerProps = typeof value === 'number' && {
    value: convertToPhoneTime(value, timeZone),
    onChange: (phoneTime: number) => onChange(convertFromPhoneTime(phoneTime, timeZone)),
  };
  return (
    <>
      <Card isFlush>
        <SwitchRow
          title="Next meeting"
          subtitle="Show a date until it has passed"
          value={!!pickerProps}
          onChange={(isOn) => onChange(isOn ? currentHour + 7 * DAY_MS : null)}
        />
      </Card>
      {pickerProps && (
        <>
          <DateTimeField
            {...pickerProps}
            label="Date"
            mode="date"
            error={fieldState.error?.message}
          />
          <DateTimeField {...pickerProps} label="Time" mode="time" hint={`In ${timeZone}.`} />
        </>
      )}
    </>
  );
}
