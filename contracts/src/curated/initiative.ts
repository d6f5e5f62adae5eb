import { z } from 'zod';

import { idSchema } from '../document';
import { createOptionalTextSchema, createRequiredTextSchema } from '../text';
import { allowBlank } from './fields';

export const progressSchema = z.enum(
  ['none', 'proposed', 'partial', 'achieved'],
  'Choose a status.',
);

export type Progress = z.infer<typeof progressSchema>;

export const initiativeSchema = z.object({
  name: createRequiredTextSchema({ maxLength: 80, emptyMessage: 'Enter a name.' }),
  regionLevel: z.enum(['country', 'us_state'], 'Choose countries or US states.'),
  description: createRequiredTextSchema({
    maxLength: 600,
    isMultiline: true,
    emptyMessage: 'Say what the map shows.',
  }),
  statusLabels: z.record(
    progressSchema,
    createRequiredTextSchema({ maxLength: 80, emptyMessage: 'Say what this status means.' }),
  ),
  asOf: z.string().trim().pipe(z.iso.date('Enter a date, like 2027-01-31.')),
});

const SINCE_MESSAGE = 'Enter a year or a date, like 2015 or 2015-06-26.';

/** Its document id is `joinIds(initiativeId, regionCode)`. */
export const initiativeStatusSchema = z.object({
  initiativeId: idSchema,
  /** ISO 3166-1 alpha-2 for a country, ISO 3166-2 for a US state. */
  regionCode: z.string('Choose a region.').regex(/^(US-)?[A-Z]{2}$/, 'Choose a region.'),
  status: progressSchema,
  since: allowBlank(
    z
      .string()
      .trim()
      .refine((text) => /^\d{4}$/.test(text) || z.regexes.date.test(text), SINCE_MESSAGE),
  ),
  note: createOptionalTextSchema({ maxLength: 300 }),
});
