import { positionSchema } from '@emmaus/contracts/geo';
import { proposedGroupSchema } from '@emmaus/contracts/meetups';
import { z } from 'zod';

export function createProposalFormSchema(now: number) {
  return proposedGroupSchema
    .omit({ lat: true, lng: true })
    .extend({
      position: z.object(positionSchema.shape, 'Place the pin on the map.'),
      nextMeetingAt: z.number().min(now, 'Choose a time in the future.').nullable(),
    })
    .transform(({ position, ...fields }) => ({ ...fields, ...position }));
}
