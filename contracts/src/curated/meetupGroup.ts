import { z } from 'zod';

import { createOptionalTextSchema, createRequiredTextSchema } from '../text';
import {
  allowBlank,
  countryCodeSchema,
  latitudeSchema,
  longitudeSchema,
  sourceYearSchema,
  timeZoneSchema,
  webUrlSchema,
} from './fields';

export const GROUP_NAME_MAX_LENGTH = 80;
export const GROUP_DESCRIPTION_MAX_LENGTH = 600;
export const GROUP_SCHEDULE_MAX_LENGTH = 200;

export const meetupGroupSchema = z.object({
  name: createRequiredTextSchema({
    maxLength: GROUP_NAME_MAX_LENGTH,
    emptyMessage: 'Enter the group’s name.',
  }),
  description: createRequiredTextSchema({
    maxLength: GROUP_DESCRIPTION_MAX_LENGTH,
    isMultiline: true,
    emptyMessage: 'Say a little about the group.',
  }),
  city: createRequiredTextSchema({ maxLength: 80, emptyMessage: 'Enter the city.' }),
  countryCode: countryCodeSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  timeZone: timeZoneSchema,
  schedule: createOptionalTextSchema({ maxLength: GROUP_SCHEDULE_MAX_LENGTH }),
  /** Epoch milliseconds. */
  nextMeetingAt: allowBlank(z.int().min(0).max(Date.UTC(2100, 0))),
  website: allowBlank(webUrlSchema),
  sourceYear: sourceYearSchema,
});
