import { z } from 'zod';

import { defineContract } from './callable';
import { compositeIdSchema, idSchema, timestampSchema } from './document';
import { createOptionalTextSchema } from './text';

export const REPORT_DETAILS_MAX_LENGTH = 500;

const targetTypeSchema = z.enum(['post', 'reply', 'message', 'discussion', 'user']);

const reportTargetSchema = z
  .object({
    targetType: targetTypeSchema,
    targetId: idSchema,
    /** The post of a reply, or the room of a message. */
    parentId: compositeIdSchema.nullable(),
  })
  .refine(
    ({ targetType, parentId }) => ['reply', 'message'].includes(targetType) === (parentId !== null),
    'parentId must be set for a reply or a message, and null otherwise',
  );

export const reportReasonSchema = z.enum([
  'harassment',
  'outing',
  'sexual',
  'danger',
  'spam',
  'other',
]);

/** What the reporter enters. */
export const reportFormSchema = z.object({
  reason: reportReasonSchema,
  details: createOptionalTextSchema({ maxLength: REPORT_DETAILS_MAX_LENGTH, isMultiline: true }),
});

/** The target as the server read it when it was reported. */
const reportedContentSchema = z.object({
  /** A discussion's title, or a profile's display name. */
  title: z.string().nullable(),
  text: z.string().nullable(),
  photoUrl: z.string().nullable(),
});

/** `reports/{id}`. `reporterId` and `authorId` are `null` once that account is deleted. */
export const reportSchema = z.object({
  id: z.string(),
  reporterId: z.string().nullable(),
  targetType: targetTypeSchema,
  targetId: z.string(),
  parentId: z.string().nullable(),
  authorId: z.string().nullable(),
  isAuthorFlagged: z.boolean(),
  content: reportedContentSchema,
  reason: reportReasonSchema,
  details: z.string().nullable(),
  state: z.enum(['open', 'dismissed', 'actioned']),
  createdAt: timestampSchema,
  resolvedAt: timestampSchema.nullable(),
});

export type ReportTarget = z.infer<typeof reportTargetSchema>;
export type ReportReason = z.infer<typeof reportReasonSchema>;
export type ReportForm = z.infer<typeof reportFormSchema>;
export type ReportedContent = z.infer<typeof reportedContentSchema>;
export type Report = z.infer<typeof reportSchema>;

/** Equal for reports on one item. Clients choose ids, so `targetId` alone is not unique. */
export function getTargetKey({ targetType, parentId, targetId }: ReportTarget): string {
  return [targetType, parentId, targetId].join('/');
}

export function countDistinctTargets(targets: ReportTarget[]): number {
  return new Set(targets.map(getTargetKey)).size;
}

export const createReportContract = defineContract(
  'createReport',
  reportFormSchema.extend({ target: reportTargetSchema }),
  z.null(),
);
