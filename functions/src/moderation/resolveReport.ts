import { REMOVAL_TIMEOUT_SECONDS, resolveReportContract } from '@emmaus/contracts/moderation';

import { closeReports, removeTarget } from './resolution';
import { requireEditor } from '../core/authorization';
import { defineCallable } from '../core/callable';
import { RefusalError } from '../core/RefusalError';
import {
  parseReport,
  queryOpenReportsByTarget,
  reports,
  updateAuthorFlag,
} from '../reports/reports';

export const resolveReport = defineCallable({
  contract: resolveReportContract,
  authorize: requireEditor,
  options: { timeoutSeconds: REMOVAL_TIMEOUT_SECONDS },
  async handle({ reportId, action }) {
    const snapshot = await reports.doc(reportId).get();
    if (!snapshot.exists) {
      throw new RefusalError('not-found', `reportId must name a report; received ${reportId}`);
    }
    const report = parseReport(snapshot);
    const nextState = action === 'dismiss' ? 'dismissed' : 'actioned';

    if (report.state === 'open') {
      if (action === 'remove') await removeTarget(report);
      await closeReports(queryOpenReportsByTarget(report), nextState);
    } else if (report.state !== nextState) {
      throw new RefusalError('already-reviewed', `state must be open; received ${report.state}`);
    }
    if (report.authorId) await updateAuthorFlag(report.authorId);
  },
});
