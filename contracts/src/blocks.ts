import { z } from 'zod';

import { defineContract } from './callable';
import { idSchema, timestampSchema } from './document';

/** `blocks/{blockerId_blockedId}`. */
export const blockSchema = z.object({
  id: z.string(),
  blockerId: z.string(),
  blockedId: z.string(),
  /** A copy, because the block hides the profile. `null` if the profile was already unreadable. */
  blockedDisplayName: z.string().nullable(),
  createdAt: timestampSchema,
});

export type Block = z.infer<typeof blockSchema>;

const blockRequestSchema = z.object({ userId: idSchema });

export const blockMemberContract = defineContract('blockMember', blockRequestSchema, z.null());

export const unblockMemberContract = defineContract('unblockMember', blockRequestSchema, z.null());
