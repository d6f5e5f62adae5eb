import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../text';
import { allowBlank, countryCodeSchema, sourceYearSchema, webUrlSchema } from './fields';

export const helplineSchema = z.object({
  name: createRequiredTextSchema({ maxLength: 120, emptyMessage: 'Enter the helpline’s name.' }),
  /** `null` is worldwide. */
  countryCode: allowBlank(countryCodeSchema),
  phone: allowBlank(
    z
      .string()
      .trim()
      .regex(/^\+?\(?\d[\d ().-]{1,24}$/, 'Enter a phone number, using digits.'),
  ),
  textInstruction: createOptionalTextSchema({ maxLength: 80 }),
  url: webUrlSchema,
  audience: createRequiredTextSchema({
    maxLength: 160,
    emptyMessage: 'Say whom it helps, and when.',
  }),
  sourceYear: sourceYearSchema,
});
