import LifeBuoy from 'lucide-react-native/icons/life-buoy';

import { COUNTRY_OPTIONS, getRegionName } from '@/features/map/domain/regionNames';

import { NAME_FIELD, SOURCE_YEAR_FIELD } from './commonFields';
import type { ContentType, FieldDefinition } from './contentType.types';
import { sortRows } from './sortRows';

const FIELDS: FieldDefinition[] = [
  NAME_FIELD,
  {
    kind: 'choice',
    name: 'countryCode',
    label: 'Country',
    options: [{ value: null, label: 'Worldwide' }, ...COUNTRY_OPTIONS],
  },
  { kind: 'text', name: 'audience', label: 'Whom it helps, and when' },
  {
    kind: 'text',
    name: 'phone',
    label: 'Phone (optional)',
    hint: 'Call it yourself before you save.',
    format: 'phone',
  },
  {
    kind: 'text',
    name: 'textInstruction',
    label: 'How to text (optional)',
    hint: 'Write “Text” and the number, or “Text WORD to” and the number.',
  },
  { kind: 'text', name: 'url', label: 'Website', format: 'url' },
  SOURCE_YEAR_FIELD,
];

export const helplineType: ContentType<'helplines'> = {
  collection: 'helplines',
  title: 'Helplines',
  itemName: 'helpline',
  icon: LifeBuoy,
  tone: 'success',
  selectRows: (helplines) => sortRows(helplines, ({ name }) => name),
  describeRow: ({ name, countryCode, phone }) => ({
    title: name,
    subtitle: [countryCode ? getRegionName(countryCode) : 'Worldwide', phone]
      .filter(Boolean)
      .join(' · '),
  }),
  getFields: () => FIELDS,
  getDefaults: () => ({ countryCode: null }),
};
