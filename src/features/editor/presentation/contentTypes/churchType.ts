import { churchDenominationSchema, DENOMINATION_LABELS } from '@emmaus/contracts/denomination';
import Church from 'lucide-react-native/icons/church';

import { WELCOME_OPTIONS } from '@/features/churches/domain/church';

import {
  CITY_FIELD,
  COUNTRY_FIELD,
  NAME_FIELD,
  SOURCE_YEAR_FIELD,
  WEBSITE_FIELD,
} from './commonFields';
import type { ContentType, FieldDefinition } from './contentType.types';
import { sortRows } from './sortRows';

const FIELDS: FieldDefinition[] = [
  NAME_FIELD,
  {
    kind: 'choice',
    name: 'denomination',
    label: 'Denomination',
    options: churchDenominationSchema.options.map((value) => ({
      value,
      label: DENOMINATION_LABELS[value],
    })),
  },
  {
    kind: 'choice',
    name: 'welcome',
    label: 'Welcome',
    hint: WELCOME_OPTIONS.map(({ label, description }) => `${label}: ${description}`).join('\n'),
    options: WELCOME_OPTIONS,
  },
  { kind: 'text', name: 'description', label: 'Description (optional)', format: 'paragraph' },
  { kind: 'text', name: 'address', label: 'Street address (optional)', format: 'name' },
  CITY_FIELD,
  {
    kind: 'text',
    name: 'region',
    label: 'State or region',
    hint: 'In full, like California. Readers filter by it.',
    format: 'name',
  },
  COUNTRY_FIELD,
  {
    kind: 'choice',
    name: 'isFeaturedCity',
    label: 'Featured in NY/LA Churches',
    options: [
      { value: 'none', label: 'No' },
      { value: 'ny', label: 'New York' },
      { value: 'la', label: 'Los Angeles' },
    ],
  },
  { kind: 'coordinates' },
  {
    kind: 'choice',
    name: 'coordinateSource',
    label: 'The coordinates are',
    options: [
      { value: 'source', label: 'Exact' },
      { value: 'estimate', label: 'An estimate' },
    ],
  },
  {
    kind: 'text',
    name: 'serviceTimes',
    label: 'Mass or service times (optional)',
    format: 'paragraph',
  },
  {
    kind: 'lines',
    name: 'outreach',
    label: 'Outreach ministries (optional)',
    hint: 'One on each line.',
  },
  WEBSITE_FIELD,
  SOURCE_YEAR_FIELD,
];

export const churchType: ContentType<'churches'> = {
  collection: 'churches',
  title: 'Churches',
  itemName: 'church',
  icon: Church,
  tone: 'secondary',
  selectRows: (churches) => sortRows(churches, ({ name }) => name),
  describeRow: ({ name, city, region }) => ({ title: name, subtitle: `${city}, ${region}` }),
  getFields: () => FIELDS,
  getDefaults: () => ({ isFeaturedCity: 'none', coordinateSource: 'estimate', outreach: [] }),
};
