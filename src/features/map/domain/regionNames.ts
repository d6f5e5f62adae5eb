import type { RegionLevel } from './map.types';
import regionNames from '../../../../assets/map/region-names.json';

const NAMES_BY_CODE = new Map(Object.entries({ ...regionNames.country, ...regionNames.us_state }));

function createOptions(level: RegionLevel) {
  return Object.entries(regionNames[level]).map(([value, label]) => ({ value, label }));
}

/** Sorted by name. A value is an ISO 3166-1 code, such as "BR". */
export const COUNTRY_OPTIONS = createOptions('country');

/** The 50 states and the District of Columbia, sorted by name. A value is an ISO 3166-2 code, such as "US-NY". */
export const US_STATE_OPTIONS = createOptions('us_state');

/** "Brazil" for "BR" and "New York" for "US-NY". An unknown `code` is returned unchanged. */
export function getRegionName(code: string): string {
  return NAMES_BY_CODE.get(code) ?? code;
}
