import { z } from 'zod';

import { defineContract } from './callable';
import { meetupGroupSchema } from './curated/meetupGroup';
import { idSchema } from './document';

/** `groupMemberships/{groupId_uid}`. */
export const groupMembershipSchema = z.object({ groupId: z.string(), userId: z.string() });

export const proposedGroupSchema = meetupGroupSchema.omit({ sourceYear: true });

export type ProposedGroup = z.infer<typeof proposedGroupSchema>;

const membershipRequestSchema = z.object({ groupId: idSchema });

export const joinGroupContract = defineContract('joinGroup', membershipRequestSchema, z.null());

export const leaveGroupContract = defineContract('leaveGroup', membershipRequestSchema, z.null());

/** The client chooses `proposalId`, so that a retry stores nothing twice. */
export const proposeGroupContract = defineContract(
  'proposeGroup',
  z.object({ proposalId: idSchema, group: proposedGroupSchema }),
  z.null(),
);
