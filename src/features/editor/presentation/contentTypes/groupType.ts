import UsersRound from 'lucide-react-native/icons/users-round';

import { getRegionName } from '@/features/map/domain/regionNames';

import {
  CITY_FIELD,
  COUNTRY_FIELD,
  NAME_FIELD,
  SOURCE_YEAR_FIELD,
  WEBSITE_FIELD,
} from './commonFields';
import type { ContentType, FieldDefinition } from './contentType.types';
import { sortRows } from './sortRows';

export const GROUP_FIELDS: FieldDefinition[] = [
  NAME_FIELD,
  { kind: 'text', name: 'description', label: 'Description', format: 'paragraph' },
  CITY_FIELD,
  COUNTRY_FIELD,
  { kind: 'coordinates' },
  { kind: 'text', name: 'schedule', label: 'Schedule (optional)', format: 'paragraph' },
  {
    kind: 'text',
    name: 'timeZone',
    label: 'Time zone',
    hint: 'Like America/New_York or Europe/London.',
    format: 'url',
  },
  { kind: 'nextMeeting' },
  WEBSITE_FIELD,
  SOURCE_YEAR_FIELD,
];

export const groupType: ContentType<'meetupGroups'> = {
  collection: 'meetupGroups',
  title: 'Meetup groups',
  itemName: 'group',
  icon: UsersRound,
  tone: 'primary',
  deletionWarning: 'Its memberships are deleted too.',
  selectRows: (groups) => sortRows(groups, ({ name }) => name),
  describeRow: ({ name, city, countryCode }) => ({
    title: name,
    subtitle: `${city}, ${getRegionName(countryCode)}`,
  }),
  getFields: () => GROUP_FIELDS,
  getDefaults: () => ({
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    nextMeetingAt: null,
  }),
};
