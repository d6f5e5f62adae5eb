import CalendarCheck from 'lucide-react-native/icons/calendar-check';

import { Note } from '@/components/Note';

import { formatCalendarDate } from '../../domain/regionProgress';

export function AsOfNote({ asOf }: { asOf: string }) {
  return (
    <Note
      icon={CalendarCheck}
    >{`As of ${formatCalendarDate(asOf)}. Laws change, so check locally before you make plans.`}</Note>
  );
}
