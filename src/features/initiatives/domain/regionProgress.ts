import type { Initiative, InitiativeStatus } from '@emmaus/contracts/curated/collections';
import type { Progress } from '@emmaus/contracts/curated/initiative';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { formatCount } from '@/core/domain/displayText';
import { createSearchFilter } from '@/core/domain/search';
import { COUNTRY_OPTIONS, US_STATE_OPTIONS } from '@/features/map/domain/regionNames';

/** `unknown` is a region with no row, which differs from one known to have no such law. */
export type RegionStatus = Progress | 'unknown';

/** In the order of the legend. */
export const REGION_STATUSES: RegionStatus[] = [
  'achieved',
  'partial',
  'proposed',
  'none',
  'unknown',
];

export const STATUS_NAMES: Record<RegionStatus, string> = {
  achieved: 'Achieved',
  partial: 'Partial',
  proposed: 'Proposed',
  none: 'None',
  unknown: 'No data',
};

export interface RegionProgress extends Pick<InitiativeStatus, 'since' | 'note'> {
  code: string;
  name: string;
  status: RegionStatus;
}

/** Every country or US state with its status under `initiative`: by name, and those with no data last. */
export function listRegionProgress(
  initiative: Pick<Initiative, 'id' | 'regionLevel'>,
  statusRows: readonly InitiativeStatus[],
): RegionProgress[] {
  const rowsByCode = new Map(
    statusRows
      .filter((row) => row.initiativeId === initiative.id)
      .map((row) => [row.regionCode, row]),
  );
  const options = initiative.regionLevel === 'country' ? COUNTRY_OPTIONS : US_STATE_OPTIONS;
  const regions = options.map(({ value: code, label: name }): RegionProgress => {
    const row = rowsByCode.get(code);
    return {
      code,
      name,
      status: row?.status ?? 'unknown',
      since: row?.since ?? null,
      note: row?.note ?? null,
    };
  });
  return [
    ...regions.filter(({ status }) => status !== 'unknown'),
    ...regions.filter(({ status }) => status === 'unknown'),
  ];
}

/** Other names that people type for a country. */
const ALTERNATE_NAMES: Record<string, string> = {
  AE: 'UAE',
  CI: 'Ivory Coast',
  CZ: 'Czech Republic',
  GB: 'UK, Great Britain, England, Scotland, Wales, Northern Ireland',
  NL: 'Holland',
  TR: 'Turkey',
  US: 'USA, America',
};

export const searchRegionProgress = createSearchFilter<RegionProgress>(({ code, name }) => [
  name,
  ALTERNATE_NAMES[code],
]);

/** "June 26, 2015" for "2015-06-26" in every time zone, and "2015" for a bare year. */
export function formatCalendarDate(isoDate: string): string {
  // `new Date(isoDate)` would be midnight in UTC, which is the day before in the Americas.
  return isoDate.includes('-') ? format(parseISO(isoDate), 'MMMM d, yyyy') : isoDate;
}

/** "39 countries and territories" or "50 states and DC", and `null` when no region has achieved it. */
export function describeAchievedRegions(
  level: Initiative['regionLevel'],
  regions: readonly RegionProgress[],
): string | null {
  const codes = regions.filter(({ status }) => status === 'achieved').map(({ code }) => code);
  if (codes.length === 0) return null;
  if (level === 'country')
    return formatCount(codes.length, 'country or territory', 'countries and territories');
  const stateCount = codes.filter((code) => code !== 'US-DC').length;
  return [stateCount > 0 && formatCount(stateCount, 'state'), codes.includes('US-DC') && 'DC']
    .filter(Boolean)
    .join(' and ');
}
