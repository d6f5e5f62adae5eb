import {
  isReadingSection,
  LINK_TYPES,
  type ContentSection,
} from '@emmaus/contracts/curated/contentItem';

import { selectSection } from '@/features/content/domain/contentItems';
import { SECTION_APPEARANCES } from '@/features/content/presentation/sectionAppearances';
import { LINK_TYPE_APPEARANCES } from '@/features/library/presentation/resourceAppearance';

import type { ContentType, FieldDefinition } from './contentType.types';

const SORT_ORDER_STEP = 10;

const TITLE_FIELD: FieldDefinition = { kind: 'text', name: 'title', label: 'Title' };
const ORDER_FIELD: FieldDefinition = {
  kind: 'text',
  name: 'sortOrder',
  label: 'Order',
  hint: 'Lower numbers come first in the list.',
  format: 'integer',
};

const READING_FIELDS: FieldDefinition[] = [
  TITLE_FIELD,
  { kind: 'text', name: 'body', label: 'Text', format: 'paragraph' },
  { kind: 'text', name: 'source', label: 'Source', hint: 'Who said or wrote it, where and when.' },
  {
    kind: 'text',
    name: 'context',
    label: 'Context (optional)',
    hint: 'To whom it was said, and whether it is second-hand.',
    format: 'paragraph',
  },
  { kind: 'text', name: 'url', label: 'Link (optional)', format: 'url' },
  ORDER_FIELD,
];

const RESOURCE_FIELDS: FieldDefinition[] = [
  TITLE_FIELD,
  { kind: 'text', name: 'body', label: 'Summary', format: 'paragraph' },
  { kind: 'text', name: 'url', label: 'Link', format: 'url' },
  {
    kind: 'choice',
    name: 'linkType',
    label: 'Type',
    options: LINK_TYPES.map((value) => ({
      value,
      label: LINK_TYPE_APPEARANCES[value].label,
    })),
  },
  {
    kind: 'text',
    name: 'region',
    label: 'Region (optional)',
    hint: 'Readers filter by it: Brazil, US, Worldwide.',
    format: 'name',
  },
  { kind: 'text', name: 'source', label: 'Source (optional)' },
  {
    kind: 'text',
    name: 'audioUrl',
    label: 'Audio link (optional)',
    hint: 'An https file or stream that plays inside the app.',
    format: 'url',
  },
  { kind: 'text', name: 'context', label: 'Context or license (optional)', format: 'paragraph' },
  ORDER_FIELD,
];

const ITEM_NAMES = { hope: 'word of hope', prayer: 'prayer' };

export function createSectionType(section: ContentSection): ContentType<'contentItems'> {
  const isReading = isReadingSection(section);
  return {
    ...SECTION_APPEARANCES[section],
    collection: 'contentItems',
    itemName: isReading ? ITEM_NAMES[section] : 'link',
    selectRows: (items) => selectSection(items, section),
    describeRow: ({ title, sortOrder, source }) => ({
      title,
      subtitle: [`Order ${sortOrder}`, source].filter(Boolean).join(' · '),
    }),
    getFields: () => (isReading ? READING_FIELDS : RESOURCE_FIELDS),
    getDefaults: (items) => ({
      section,
      linkType: isReading ? null : 'website',
      sortOrder: (items.at(-1)?.sortOrder ?? 0) + SORT_ORDER_STEP,
    }),
  };
}
