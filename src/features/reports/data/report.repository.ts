import {
  createReportContract,
  type ReportForm,
  type ReportTarget,
} from '@emmaus/contracts/reports';

import { callFunction } from '@/core/data/request';
import type { Backend } from '@/services/backend';

export async function createReport(
  backend: Backend,
  target: ReportTarget,
  form: ReportForm,
): Promise<void> {
  await callFunction(backend, createReportContract, { ...form, target });
}
