import type { Feature } from 'geojson';
import { iso31661NumericToAlpha2 } from 'iso-3166';

/** Natural Earth gives these inhabited areas no ISO number. */
const COUNTRY_CODES_BY_NAME: Record<string, string> = {
  Akrotiri: 'CY',
  Baikonur: 'KZ',
  Dhekelia: 'CY',
  'Indian Ocean Ter.': 'AU',
  Kosovo: 'XK',
  'N. Cyprus': 'CY',
  Somaliland: 'SO',
};

export function getCountryCode({ id, properties }: Feature): string | undefined {
  return iso31661NumericToAlpha2[String(id)] ?? COUNTRY_CODES_BY_NAME[properties?.name];
}
