import { collection, getCountFromServer, query, where } from 'firebase/firestore';

import { runRequest } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export const reportKeys = {
  openCount: ['reports', 'openCount'],
};

function createOpenReportsQuery({ firestore }: Backend) {
  return query(collection(firestore, 'reports'), where('state', '==', 'open'));
}

export async function countOpenReports(backend: Backend): Promise<number> {
  const snapshot = await runRequest(() => getCountFromServer(createOpenReportsQuery(backend)));
  return snapshot.data().count;
}
