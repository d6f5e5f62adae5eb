import { z } from 'zod';

import { defineContract } from './callable';
import { idSchema } from './document';
import { createTextSchema } from './text';

export const MAX_BLOCKED_WORD_COUNT = 500;
const BLOCKED_WORD_MAX_LENGTH = 60;

/** Removing a discussion, or all of a member's content, can take thousands of writes. */
export const REMOVAL_TIMEOUT_SECONDS = 300;

/** `moderationSettings/current`. A missing document reads as the defaults. */
export const moderationSettingsSchema = z.object({
  blockedWords: z.array(z.string()).default([]),
  isNewAccountPostingPaused: z.boolean().default(false),
});

/** A word or a phrase. */
export const blockedWordSchema = createTextSchema({ maxLength: BLOCKED_WORD_MAX_LENGTH })
  .overwrite((text) => text.toLowerCase().replace(/\s+/g, ' '))
  .regex(/[\p{L}\p{N}]/u, 'Each entry needs a letter or a digit.');

const blockedWordListSchema = z.array(blockedWordSchema).max(MAX_BLOCKED_WORD_COUNT);

/** Takes changes instead of the whole document, so that two editors cannot overwrite each other. */
export const updateModerationSettingsContract = defineContract(
  'updateModerationSettings',
  z.object({
    isNewAccountPostingPaused: z.boolean().nullish(),
    wordsToAdd: blockedWordListSchema.nullish(),
    wordsToRemove: blockedWordListSchema.nullish(),
  }),
  z.null(),
);

/** Resolves every open report on the target of `reportId`. */
export const resolveReportContract = defineContract(
  'resolveReport',
  z.object({ reportId: idSchema, action: z.enum(['dismiss', 'remove']) }),
  z.null(),
);

/** Also resolves every open report about the member. */
export const suspendMemberContract = defineContract(
  'suspendMember',
  z.object({ userId: idSchema, removalScope: z.enum(['none', 'reported', 'all']) }),
  z.null(),
);

export const reinstateMemberContract = defineContract(
  'reinstateMember',
  z.object({ userId: idSchema }),
  z.null(),
);

export type ModerationSettings = z.infer<typeof moderationSettingsSchema>;
export type ModerationSettingsChange = z.infer<typeof updateModerationSettingsContract.request>;
export type ReportResolution = z.infer<typeof resolveReportContract.request>;
export type Suspension = z.infer<typeof suspendMemberContract.request>;
