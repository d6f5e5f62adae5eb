import { z } from 'zod';

import { churchDenominationSchema } from '../denomination';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  createTextSchema,
  hasVisibleCharacter,
} from '../text';
import {
  allowBlank,
  countryCodeSchema,
  latitudeSchema,
  longitudeSchema,
  sourceYearSchema,
  webUrlSchema,
} from './fields';

export const churchSchema = z.object({
  name: createRequiredTextSchema({ maxLength: 120, emptyMessage: 'Enter the church’s name.' }),
  denomination: churchDenominationSchema,
  welcome: z.enum(['affirming', 'friendly'], 'Choose affirming or friendly.'),
  description: createOptionalTextSchema({ maxLength: 600, isMultiline: true }),
  address: createOptionalTextSchema({ maxLength: 160 }),
  city: createRequiredTextSchema({ maxLength: 80, emptyMessage: 'Enter the city.' }),
  region: createRequiredTextSchema({ maxLength: 80, emptyMessage: 'Enter the state or region.' }),
  countryCode: countryCodeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  coordinateSource: z.enum(['estimate', 'source']),
  serviceTimes: createOptionalTextSchema({ maxLength: 300, isMultiline: true }),
  outreach: z
    .array(createTextSchema({ maxLength: 120 }))
    .overwrite((ministries) => ministries.filter(hasVisibleCharacter))
    .max(12, 'List at most 12 ministries.'),
  isFeaturedCity: z.enum(['ny', 'la', 'none']),
  website: allowBlank(webUrlSchema),
  /** The year of the evidence that the church is welcoming. */
  sourceYear: sourceYearSchema,
});
