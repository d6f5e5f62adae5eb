import type { z } from 'zod';

import { churchSchema } from './church';
import { contentItemSchema } from './contentItem';
import { helplineSchema } from './helpline';
import { initiativeSchema, initiativeStatusSchema } from './initiative';
import { meetupGroupSchema } from './meetupGroup';

/** The fields that an editor sets, by Firestore collection. */
export const CURATED_SCHEMAS = {
  contentItems: contentItemSchema,
  churches: churchSchema,
  meetupGroups: meetupGroupSchema,
  initiatives: initiativeSchema,
  initiativeStatuses: initiativeStatusSchema,
  helplines: helplineSchema,
};

export type CuratedCollection = keyof typeof CURATED_SCHEMAS;

export const CURATED_COLLECTIONS = Object.keys(CURATED_SCHEMAS) as CuratedCollection[];

export type CuratedFields<Collection extends CuratedCollection> = z.output<
  (typeof CURATED_SCHEMAS)[Collection]
>;

/** A document also has `updatedAt` and `isDeleted`, which only the sync reads. */
export type CuratedRow<Collection extends CuratedCollection> = CuratedFields<Collection> & {
  id: string;
  /** Counts editors' saves. Absent from launch content that no editor has changed. */
  revision?: number;
} & (Collection extends 'meetupGroups' ? { memberCount?: number } : unknown);

export type ContentItem = CuratedRow<'contentItems'>;
export type Church = CuratedRow<'churches'>;
export type MeetupGroup = CuratedRow<'meetupGroups'>;
export type Initiative = CuratedRow<'initiatives'>;
export type InitiativeStatus = CuratedRow<'initiativeStatuses'>;
export type Helpline = CuratedRow<'helplines'>;
