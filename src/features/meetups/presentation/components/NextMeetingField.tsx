import { addWeeks } from 'date-fns/addWeeks';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';

import { Button } from '@/components/Button';
import { DateTimeField } from '@/components/DateTimeField';
import { useServices } from '@/services/ServicesContext';

const DEFAULT_MEETING_HOUR = 19;

interface NextMeetingFieldProps {
  value: number | null;
  onChange: (time: number | null) => void;
  error?: string;
}

export function NextMeetingField({ value, onChange, error }: NextMeetingFieldProps) {
  const { clock } = useServices();
  if (value === null) {
    return (
      <Button
        label="Add the next meeting"
        icon={CalendarPlus}
        variant="secondary"
        isCompact
        onPress={() =>
          onChange(addWeeks(clock.getTime(), 1).setHours(DEFAULT_MEETING_HOUR, 0, 0, 0))
        }
      />
    );
  }
  return (
    <>
      <DateTimeField label="Next meeting" mode="date" value={value} onChange={onChange} />
      <DateTimeField
        label="Starts at"
        hint="In this phone’s time zone."
        mode="time"
        value={value}
        onChange={onChange}
        error={error}
      />
      <Button
        label="Remove this meeting"
        variant="plain"
        isCompact
        onPress={() => onChange(null)}
      />
    </>
  );
}
