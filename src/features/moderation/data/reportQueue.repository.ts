import {
  REMOVAL_TIMEOUT_SECONDS,
  resolveReportContract,
  type ReportResolution,
} from '@emmaus/contracts/moderation';
import { reportSchema } from '@emmaus/contracts/reports';
import { SECOND_MS } from '@emmaus/contracts/time';
import { collection, getCountFromServer, limit, orderBy, query, where } from 'firebase/firestore';

import { createQuerySource } from '@/core/data/liveSource';
import { callFunction, runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export const reportKeys = {
  open: ['reports', 'open'],
  openCount: ['reports', 'openCount'],
};

function createOpenReportsQuery({ firestore }: Backend) {
  return query(collection(firestore, 'reports'), where('state', '==', 'open'));
}

export function createOpenReportsSource(backend: Backend, rowLimit: number) {
  return createQuerySource(
    reportKeys.open,
    query(
      createOpenReportsQuery(backend),
      orderBy('isAuthorFlagged', 'desc'),
      orderBy('createdAt'),
      limit(rowLimit),
    ),
    reportSchema,
  );
}

export async function countOpenReports(backend: Backend): Promise<number> {
  const snapshot = await runRequest(() => getCountFromServer(createOpenReportsQuery(backend)));
  return snapshot.data().count;
}

export async function resolveReport(backend: Backend, resolution: ReportResolution): Promise<void> {
  await callFunction(
    backend,
    resolveReportContract,
    resolution,
    REMOVAL_TIMEOUT_SECONDS * SECOND_MS,
  );
}
