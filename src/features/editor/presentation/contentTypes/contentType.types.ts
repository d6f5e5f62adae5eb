import type { CuratedCollection, CuratedRow } from '@emmaus/contracts/curated/collections';

import type { IconComponent } from '@/components/Icon';
import type { Option } from '@/components/option.types';
import type { Tone } from '@/theme';

export type FormValues = Record<string, unknown>;

export type TextFormat = 'name' | 'paragraph' | 'url' | 'integer' | 'phone' | 'date';

interface NamedField {
  /** A path into the collection's schema. */
  name: string;
  label: string;
  hint?: string;
}

export type FieldDefinition =
  | (NamedField & { kind: 'text'; format?: TextFormat })
  | (NamedField & { kind: 'choice'; options: readonly Option<string | null>[] })
  /** A list of texts, one on each line. */
  | (NamedField & { kind: 'lines' })
  /** Sets `lat` and `lng`. */
  | { kind: 'coordinates' }
  /** Sets `nextMeetingAt`, in the zone of `timeZone`. */
  | { kind: 'nextMeeting' };

/** One list and form of the console. */
export interface ContentType<Collection extends CuratedCollection = CuratedCollection> {
  collection: Collection;
  title: string;
  subtitle?: string;
  /** In lower case, as in "New church". */
  itemName: string;
  icon: IconComponent;
  tone: Tone;
  /** What else is lost when an item is deleted. */
  deletionWarning?: string;
  /** The rows of `collection` that this type lists, in order. */
  selectRows(rows: CuratedRow<Collection>[]): CuratedRow<Collection>[];
  describeRow(row: CuratedRow<Collection>): { title: string; subtitle: string };
  /** `editedRow` is `null` for a new item. */
  getFields(
    listedRows: CuratedRow<Collection>[],
    editedRow: CuratedRow<Collection> | null,
  ): FieldDefinition[];
  /** The values of a new item, other than empty texts. */
  getDefaults?(listedRows: CuratedRow<Collection>[]): FormValues;
  /** The id of a new item. The default is a random one. */
  getId?(fields: FormValues): string;
}
