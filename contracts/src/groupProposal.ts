import { z } from 'zod';

import { meetupGroupSchema } from './curated/meetupGroup';
import { timestampSchema } from './document';

/** `groupProposals/{id}`. Approval copies the group's fields to `meetupGroups` under the same id. */
export const groupProposalSchema = meetupGroupSchema.extend({
  id: z.string(),
  proposerId: z.string(),
  state: z.enum(['proposed', 'approved', 'rejected']),
  rejectionReason: z.string().nullable(),
  createdAt: timestampSchema,
});

export type GroupProposal = z.infer<typeof groupProposalSchema>;
