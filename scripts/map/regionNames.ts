import { iso31661, iso31662 } from 'iso-3166';

/** Kosovo has only a user-assigned code. */
const EXTRA_COUNTRY_CODES = ['XK'];
const NAME_OVERRIDES: Record<string, string> = {
  CD: 'Democratic Republic of the Congo',
  CG: 'Republic of the Congo',
  HK: 'Hong Kong',
  MO: 'Macao',
};
/** ISO 3166-2 lists them under the US, but each also has a country code. */
const US_TERRITORY_CODES = ['US-AS', 'US-GU', 'US-MP', 'US-PR', 'US-UM', 'US-VI'];

function sortByName(entries: [string, string][]): Record<string, string> {
  return Object.fromEntries(
    entries.sort(([, first], [, second]) => first.localeCompare(second, 'en')),
  );
}

/** Hermes lacks `Intl.DisplayNames`, so the app bundles the names, already sorted. */
export function buildRegionNames() {
  const displayNames = new Intl.DisplayNames('en', { type: 'region' });
  const countryCodes = [...iso31661.map(({ alpha2 }) => alpha2), ...EXTRA_COUNTRY_CODES];
  const usStates = iso31662.filter(
    ({ code, parent }) => parent === 'US' && !US_TERRITORY_CODES.includes(code),
  );
  return {
    country: sortByName(
      countryCodes.map((code) => [
        code,
        NAME_OVERRIDES[code] ?? (displayNames.of(code) ?? code).replace('&', 'and'),
      ]),
    ),
    us_state: sortByName(usStates.map(({ code, name }) => [code, name])),
  };
}
