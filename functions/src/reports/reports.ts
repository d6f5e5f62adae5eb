import { parseDocument } from '@emmaus/contracts/document';
import {
  countDistinctTargets,
  reportSchema,
  type Report,
  type ReportTarget,
} from '@emmaus/contracts/reports';
import type { DocumentSnapshot, Query } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';

const MIN_TARGET_COUNT_TO_FLAG = 3;

export const reports = firestore.collection('reports');
export const openReports = reports.where('state', '==', 'open');

export function parseReport(snapshot: DocumentSnapshot): Report {
  return parseDocument(reportSchema, snapshot);
}

export function queryOpenReportsByTarget({ targetType, targetId, parentId }: ReportTarget): Query {
  return openReports
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId)
    .where('parentId', '==', parentId);
}

export function queryOpenReportsByAuthor(authorId: string): Query {
  return openReports.where('authorId', '==', authorId);
}

/** Recomputes `isAuthorFlagged`, which puts a member's reports on the first page of the queue. */
export function updateAuthorFlag(authorId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const { docs } = await transaction.get(queryOpenReportsByAuthor(authorId));
    const authorReports = docs.map(parseReport);
    const isAuthorFlagged = countDistinctTargets(authorReports) >= MIN_TARGET_COUNT_TO_FLAG;
    for (const report of authorReports) {
      if (report.isAuthorFlagged !== isAuthorFlagged) {
        transaction.update(reports.doc(report.id), { isAuthorFlagged });
      }
    }
  });
}
