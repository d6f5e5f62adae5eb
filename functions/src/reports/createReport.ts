import { isDeepStrictEqual } from 'node:util';

import { createReportContract, type Report } from '@emmaus/contracts/reports';
import { FieldValue } from 'firebase-admin/firestore';

import { copyTarget } from './copyTarget';
import { parseReport, queryOpenReportsByTarget, reports, updateAuthorFlag } from './reports';
import { firestore } from '../core/admin';
import { requireMember } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { requireQuota } from '../core/rateLimit';
import { RefusalError } from '../core/RefusalError';

export const createReport = defineCallable({
  contract: createReportContract,
  authorize: requireMember,
  async handle({ target, reason, details }, { id: reporterId }) {
    const copy = await copyTarget(target, reporterId);
    // One answer for a missing and an unreadable target, so that it reveals no direct chat.
    if (!copy) throw new RefusalError('not-found', 'target must be readable by the caller');
    if (copy.authorId === reporterId) {
      throw new RefusalError('cannot-target-self', 'target must not belong to the caller');
    }

    const isDuplicate = (report: Report) =>
      report.reason === reason &&
      report.details === details &&
      isDeepStrictEqual(report.content, copy.content);

    await firestore.runTransaction(async (transaction) => {
      const earlierReports = await transaction.get(
        queryOpenReportsByTarget(target).where('reporterId', '==', reporterId),
      );
      if (earlierReports.docs.map(parseReport).some(isDuplicate)) return;

      const quota = await requireQuota(transaction, 'reports', reporterId);
      quota.recordUse();
      transaction.create(reports.doc(), {
        ...target,
        ...copy,
        reporterId,
        reason,
        details,
        isAuthorFlagged: false,
        state: 'open',
        createdAt: FieldValue.serverTimestamp(),
        resolvedAt: null,
      });
    });
    if (copy.authorId) await updateAuthorFlag(copy.authorId);
  },
});
