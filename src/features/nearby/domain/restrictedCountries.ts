import restrictedCountries from '../../../../content/restricted-countries.json';

const RESTRICTED_CODES = new Set(restrictedCountries.countries.map(({ code }) => code));

/** Whether the country's law punishes same-sex relations or LGBTQ expression. */
export function isRestrictedCountry(countryCode: string): boolean {
  return RESTRICTED_CODES.has(countryCode);
}
