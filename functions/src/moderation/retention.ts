import { DAY_MS } from '@emmaus/contracts/time';
import { Timestamp } from 'firebase-admin/firestore';

import { firestore } from '../core/admin';
import { deleteMatchingDocuments } from '../core/memberData';
import { reports } from '../reports/reports';

const RESOLVED_REPORT_RETENTION_MS = 90 * DAY_MS;

/** Deletes the whole report, because its details can quote the content. */
export function deleteExpiredReports(now: number): Promise<void> {
  const cutoff = Timestamp.fromMillis(now - RESOLVED_REPORT_RETENTION_MS);
  return deleteMatchingDocuments(reports.where('resolvedAt', '<=', cutoff));
}

export function deleteExpiredSuspendedEmails(now: number): Promise<void> {
  return deleteMatchingDocuments(
    firestore.collection('suspendedEmails').where('expiresAt', '<=', Timestamp.fromMillis(now)),
  );
}
