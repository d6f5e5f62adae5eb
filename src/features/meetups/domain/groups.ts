import type { MeetupGroup } from '@emmaus/contracts/curated/collections';
import { computeDistanceKm, type Position } from '@emmaus/contracts/geo';

import { createSearchFilter } from '@/core/domain/search';
import { COUNTRY_OPTIONS, getRegionName } from '@/features/map/domain/regionNames';

/** "Rio de Janeiro, Brazil". */
export function formatCity({
  city,
  countryCode,
}: Pick<MeetupGroup, 'city' | 'countryCode'>): string {
  return `${city}, ${getRegionName(countryCode)}`;
}

export const searchGroups = createSearchFilter((group: MeetupGroup) => [
  group.name,
  formatCity(group),
]);

/** Nearest first when `position` is known, and otherwise by name. */
export function sortGroups(
  groups: readonly MeetupGroup[],
  position: Position | null,
): MeetupGroup[] {
  const getDistanceKm = (group: MeetupGroup) => (position ? computeDistanceKm(position, group) : 0);
  return [...groups].sort(
    (first, second) =>
      getDistanceKm(first) - getDistanceKm(second) || first.name.localeCompare(second.name),
  );
}

/** The countries that have a group. */
export function listCountryOptions(groups: readonly MeetupGroup[]) {
  const countryCodes = new Set(groups.map(({ countryCode }) => countryCode));
  return COUNTRY_OPTIONS.filter(({ value }) => countryCodes.has(value));
}

/** "Sun, Mar 14, 7:00 PM EDT", in the group's time zone, or `null` without an upcoming date. */
export function formatNextMeeting(
  { nextMeetingAt, timeZone }: Pick<MeetupGroup, 'nextMeetingAt' | 'timeZone'>,
  now: number,
): string | null {
  if (nextMeetingAt === null || nextMeetingAt < now) return null;
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    month: 'short',
    day: 'numeric',
    hour: 'numeric',
    minute: '2-digit',
    timeZoneName: 'short',
  }).format(nextMeetingAt);
}
