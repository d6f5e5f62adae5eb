import { z } from 'zod';

import { defineContract } from '../callable';
import { compositeIdSchema, idSchema, joinIds } from '../document';
import { createRequiredTextSchema } from '../text';
import { CURATED_COLLECTIONS, CURATED_SCHEMAS, type CuratedCollection } from './collections';

export const REJECTION_REASON_MAX_LENGTH = 300;

const revisionSchema = z.int().min(0);

function createSaveSchema<Collection extends CuratedCollection>(collection: Collection) {
  return z.object({
    collection: z.literal(collection),
    id: idSchema,
    /** The revision that the editor started from, or `null` for a new item. */
    baseRevision: revisionSchema.nullable(),
    fields: CURATED_SCHEMAS[collection],
  });
}

export const saveCuratedItemContract = defineContract(
  'saveCuratedItem',
  z.discriminatedUnion('collection', [
    createSaveSchema('contentItems'),
    createSaveSchema('churches'),
    createSaveSchema('meetupGroups'),
    createSaveSchema('initiatives'),
    createSaveSchema('helplines'),
    createSaveSchema('initiativeStatuses')
      .extend({ id: compositeIdSchema })
      .refine(({ id, fields }) => id === joinIds(fields.initiativeId, fields.regionCode), {
        path: ['id'],
      }),
  ]),
  z.null(),
);

export const deleteCuratedItemContract = defineContract(
  'deleteCuratedItem',
  z.object({
    collection: z.enum(CURATED_COLLECTIONS),
    id: compositeIdSchema,
    baseRevision: revisionSchema,
  }),
  z.null(),
);

export const rejectionSchema = z.object({
  reason: createRequiredTextSchema({
    maxLength: REJECTION_REASON_MAX_LENGTH,
    isMultiline: true,
    emptyMessage: 'Tell the proposer why.',
  }),
});

export const reviewGroupProposalContract = defineContract(
  'reviewGroupProposal',
  z.discriminatedUnion('state', [
    // `proposed` saves an editor's changes and leaves the decision open.
    z.object({
      proposalId: idSchema,
      state: z.enum(['proposed', 'approved']),
      fields: CURATED_SCHEMAS.meetupGroups,
    }),
    rejectionSchema.extend({ proposalId: idSchema, state: z.literal('rejected') }),
  ]),
  z.null(),
);

export type SaveRequest = z.input<typeof saveCuratedItemContract.request>;
export type DeleteRequest = z.input<typeof deleteCuratedItemContract.request>;
export type ReviewRequest = z.input<typeof reviewGroupProposalContract.request>;
