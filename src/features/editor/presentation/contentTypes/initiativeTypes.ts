import type { Initiative } from '@emmaus/contracts/curated/collections';
import { progressSchema } from '@emmaus/contracts/curated/initiative';
import { joinIds } from '@emmaus/contracts/document';
import MapIcon from 'lucide-react-native/icons/map';
import Scale from 'lucide-react-native/icons/scale';

import { STATUS_NAMES } from '@/features/initiatives/domain/regionProgress';
import {
  COUNTRY_OPTIONS,
  getRegionName,
  US_STATE_OPTIONS,
} from '@/features/map/domain/regionNames';

import { NAME_FIELD } from './commonFields';
import type { ContentType, FieldDefinition } from './contentType.types';
import { sortRows } from './sortRows';

const INITIATIVE_FIELDS: FieldDefinition[] = [
  NAME_FIELD,
  { kind: 'text', name: 'description', label: 'Description', format: 'paragraph' },
  {
    kind: 'text',
    name: 'asOf',
    label: 'Correct as of',
    hint: 'A date, like 2027-01-31.',
    format: 'date',
  },
  ...progressSchema.options.map((progress): FieldDefinition => ({
    kind: 'text',
    name: `statusLabels.${progress}`,
    label: `What “${STATUS_NAMES[progress]}” means`,
  })),
];

const LEVEL_FIELD: FieldDefinition = {
  kind: 'choice',
  name: 'regionLevel',
  label: 'The map shows',
  hint: 'This can’t be changed later.',
  options: [
    { value: 'country', label: 'Countries' },
    { value: 'us_state', label: 'US states' },
  ],
};

const STATUS_FIELDS: FieldDefinition[] = [
  {
    kind: 'choice',
    name: 'status',
    label: 'Status',
    options: progressSchema.options.map((value) => ({ value, label: STATUS_NAMES[value] })),
  },
  {
    kind: 'text',
    name: 'since',
    label: 'Since (optional)',
    hint: 'A year or a date, like 2015 or 2015-06-26.',
    format: 'date',
  },
  { kind: 'text', name: 'note', label: 'Note (optional)', format: 'paragraph' },
];

export const initiativeType: ContentType<'initiatives'> = {
  collection: 'initiatives',
  title: 'Map initiatives',
  itemName: 'initiative',
  icon: Scale,
  tone: 'success',
  deletionWarning: 'The status of each of its regions is deleted too.',
  selectRows: (initiatives) => initiatives,
  describeRow: ({ name, asOf }) => ({ title: name, subtitle: `As of ${asOf}` }),
  getFields: (_initiatives, editedRow) =>
    editedRow ? INITIATIVE_FIELDS : [LEVEL_FIELD, ...INITIATIVE_FIELDS],
  getDefaults: () => ({
    statusLabels: Object.fromEntries(
      progressSchema.options.map((progress) => [progress, STATUS_NAMES[progress]]),
    ),
  }),
};

export function createStatusType(initiative: Initiative): ContentType<'initiativeStatuses'> {
  const regionOptions = initiative.regionLevel === 'country' ? COUNTRY_OPTIONS : US_STATE_OPTIONS;
  return {
    collection: 'initiativeStatuses',
    title: 'Regions',
    subtitle: initiative.name,
    itemName: 'status',
    icon: MapIcon,
    tone: 'success',
    deletionWarning: 'The region will read “No data”.',
    selectRows: (statuses) =>
      sortRows(
        statuses.filter(({ initiativeId }) => initiativeId === initiative.id),
        ({ regionCode }) => getRegionName(regionCode),
      ),
    describeRow: ({ regionCode, status, since }) => ({
      title: getRegionName(regionCode),
      subtitle: [STATUS_NAMES[status], since].filter(Boolean).join(' since '),
    }),
    getFields(statuses, editedRow) {
      if (editedRow) return STATUS_FIELDS;
      const options = regionOptions.filter(
        ({ value }) => !statuses.some(({ regionCode }) => regionCode === value),
      );
      return [
        {
          kind: 'choice',
          name: 'regionCode',
          label: 'Region',
          hint: 'Only regions with no status are listed.',
          options,
        },
        ...STATUS_FIELDS,
      ];
    },
    getDefaults: () => ({ initiativeId: initiative.id }),
    getId: ({ regionCode }) => joinIds(initiative.id, String(regionCode)),
  };
}
