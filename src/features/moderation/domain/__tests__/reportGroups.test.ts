import type { Report } from '@emmaus/contracts/reports';

import { buildReportQueue, countReasons, listDistinctCopies } from '../reportGroups';

/** In order of creation. */
function buildReports(...overrides: Partial<Report>[]): Report[] {
  return overrides.map((fields, index) => ({
    id: `report-${index}`,
    reporterId: 'ana',
    targetType: 'post',
    targetId: 'post',
    parentId: null,
    authorId: 'sam',
    isAuthorFlagged: false,
    content: { title: null, text: 'Original', photoUrl: null },
    reason: 'spam',
    details: null,
    state: 'open',
    createdAt: index,
    resolvedAt: null,
    ...fields,
  }));
}

function listTargetIds(reports: Report[]): string[] {
  return buildReportQueue(reports).map((group) => group.reports[0].targetId);
}

describe('buildReportQueue', () => {
  it('makes one group of the reports on one target', () => {
    const reports = buildReports({ targetId: 'a' }, { targetId: 'b' }, { targetId: 'a' });

    expect(buildReportQueue(reports).map((group) => group.reports.length)).toEqual([2, 1]);
  });

  it('separates messages that have the same id in different rooms', () => {
    const reports = buildReports(
      { targetType: 'message', parentId: 'first-room' },
      { targetType: 'message', parentId: 'second-room' },
    );

    expect(buildReportQueue(reports)).toHaveLength(2);
  });

  it('orders flagged members first, then danger, then the oldest', () => {
    const reports = buildReports(
      { targetId: 'oldest' },
      { targetId: 'newer' },
      { targetId: 'danger', reason: 'danger' },
      { targetId: 'flagged', authorId: 'lee', isAuthorFlagged: true },
    );

    expect(listTargetIds(reports)).toEqual(['flagged', 'danger', 'oldest', 'newer']);
  });

  it('orders flagged members by their number of reporters', () => {
    const reports = buildReports(
      { targetId: 'by-sam', isAuthorFlagged: true },
      { targetId: 'by-lee', authorId: 'lee', isAuthorFlagged: true },
      { targetId: 'by-lee', authorId: 'lee', isAuthorFlagged: true, reporterId: 'joy' },
    );

    expect(listTargetIds(reports)).toEqual(['by-lee', 'by-sam']);
  });

  it('counts the distinct targets and reporters of a flagged member', () => {
    const reports = buildReports(
      { targetId: 'a', isAuthorFlagged: true },
      { targetId: 'b', isAuthorFlagged: true },
      { targetId: 'c', isAuthorFlagged: true },
      { targetId: 'c', isAuthorFlagged: true, reporterId: 'joy' },
    );

    expect(buildReportQueue(reports)[0]?.flag).toEqual({ targetCount: 3, reporterCount: 2 });
  });
});

describe('listDistinctCopies', () => {
  it('lists each version of an edited target once', () => {
    const reports = buildReports(
      {},
      {},
      { content: { title: null, text: 'Edited', photoUrl: null } },
    );

    expect(listDistinctCopies(reports).map(({ content }) => content.text)).toEqual([
      'Original',
      'Edited',
    ]);
  });
});

describe('countReasons', () => {
  it('counts the reports of each reason', () => {
    expect(countReasons(buildReports({}, { reason: 'other' }, {}))).toEqual([
      { reason: 'spam', count: 2 },
      { reason: 'other', count: 1 },
    ]);
  });
});
