import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { reports } from './reports';
import { deleteMatchingDocuments, exportMatchingDocuments } from '../core/memberData';
import { updateMatchingDocuments } from '../core/updateMatchingDocuments';

/** Leaves out reports about `userId`, which could identify their reporters. */
export async function exportReportData(userId: string) {
  return {
    reports: await exportMatchingDocuments(reports.where('reporterId', '==', userId), [
      'targetType',
      'reason',
      'details',
      'state',
      'createdAt',
    ]),
  };
}

/** A report outlives its reporter and its author without their ids. A profile's copy does not. */
export async function eraseReportData(userId: string): Promise<void> {
  // The id of a direct chat contains the ids of its two members.
  function redactParentId(report: QueryDocumentSnapshot): string | null {
    const parentId: string | null = report.get('parentId');
    return parentId?.includes(userId) ? null : parentId;
  }

  const reportsAboutMember = reports.where('authorId', '==', userId);
  await deleteMatchingDocuments(reportsAboutMember.where('targetType', '==', 'user'));
  await updateMatchingDocuments(reportsAboutMember, (report) => ({
    authorId: null,
    isAuthorFlagged: false,
    parentId: redactParentId(report),
  }));
  await updateMatchingDocuments(reports.where('reporterId', '==', userId), (report) => ({
    reporterId: null,
    parentId: redactParentId(report),
  }));
}
