import type { Report, ReportedContent } from '@emmaus/contracts/reports';

import type { Admin } from '../launcher/emulatorAdmin';

export type ReportSeed = Pick<Report, 'id' | 'authorId' | 'targetId'> &
  Partial<Omit<Report, 'content'>> & { content?: Partial<ReportedContent> };

/** Writes what `createReport` would have written. The default is an open report on a post. */
export async function seedReport(
  { firestore, Timestamp }: Admin,
  { id, content, createdAt = Date.now(), resolvedAt = null, ...fields }: ReportSeed,
): Promise<void> {
  await firestore.doc(`reports/${id}`).set({
    reporterId: null,
    targetType: 'post',
    parentId: null,
    isAuthorFlagged: false,
    reason: 'spam',
    details: null,
    state: 'open',
    ...fields,
    content: { title: null, text: null, photoUrl: null, ...content },
    createdAt: Timestamp.fromMillis(createdAt),
    resolvedAt: resolvedAt === null ? null : Timestamp.fromMillis(resolvedAt),
  });
}
