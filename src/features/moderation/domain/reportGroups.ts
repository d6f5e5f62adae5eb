import {
  countDistinctTargets,
  getTargetKey,
  type Report,
  type ReportReason,
} from '@emmaus/contracts/reports';

/** Counts over all open reports about a flagged member. */
export interface AuthorFlag {
  targetCount: number;
  reporterCount: number;
}

/** The open reports on one target, oldest first. */
export interface ReportGroup {
  id: string;
  reports: [Report, ...Report[]];
  flag: AuthorFlag | null;
}

function groupBy<Key>(reports: Report[], getKey: (report: Report) => Key) {
  const groups = new Map<Key, [Report, ...Report[]]>();
  for (const report of reports) {
    const group = groups.get(getKey(report));
    if (group) group.push(report);
    else groups.set(getKey(report), [report]);
  }
  return groups;
}

function groupByTarget(reports: Report[], flag: AuthorFlag | null): ReportGroup[] {
  return [...groupBy(reports, getTargetKey)].map(([id, group]) => ({ id, reports: group, flag }));
}

function countReporters(reports: Report[]): number {
  return new Set(reports.map(({ reporterId }) => reporterId)).size;
}

function isUrgent({ reports }: ReportGroup): boolean {
  return reports.some(({ reason }) => reason === 'danger');
}

/** Orders flagged members first, by reporter count; then reports of danger; then the oldest. */
export function buildReportQueue(openReports: Report[]): ReportGroup[] {
  const reports = [...openReports].sort((first, second) => first.createdAt - second.createdAt);
  const flaggedReports = reports.filter(({ isAuthorFlagged }) => isAuthorFlagged);
  const otherReports = reports.filter(({ isAuthorFlagged }) => !isAuthorFlagged);

  const flaggedGroups = [...groupBy(flaggedReports, ({ authorId }) => authorId).values()]
    .sort((first, second) => countReporters(second) - countReporters(first))
    .flatMap((authorReports) =>
      groupByTarget(authorReports, {
        targetCount: countDistinctTargets(authorReports),
        reporterCount: countReporters(authorReports),
      }),
    );
  const otherGroups = groupByTarget(otherReports, null);
  return [
    ...flaggedGroups,
    ...otherGroups.filter(isUrgent),
    ...otherGroups.filter((group) => !isUrgent(group)),
  ];
}

/** The first report of each version, for a target that was edited between reports. */
export function listDistinctCopies(reports: Report[]): Report[] {
  const reportsByContent = groupBy(reports, ({ content }) => JSON.stringify(content));
  return [...reportsByContent.values()].map(([firstReport]) => firstReport);
}

export function countReasons(reports: Report[]): { reason: ReportReason; count: number }[] {
  const reportsByReason = groupBy(reports, ({ reason }) => reason);
  return [...reportsByReason].map(([reason, group]) => ({ reason, count: group.length }));
}

/** A direct chat's id is erased from its reports when either member deletes their account. */
export function canRemoveTarget({ targetType, parentId }: Report): boolean {
  return targetType !== 'message' || parentId !== null;
}
