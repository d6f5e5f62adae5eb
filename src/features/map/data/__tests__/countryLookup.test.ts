import type { Position } from '@emmaus/contracts/geo';
import { roundPosition } from '@emmaus/contracts/nearby';

import restrictedCountries from '../../../../../content/restricted-countries.json';
import { readSourceTowns, type SourceTown } from '../../../../../scripts/map/sources';
import { createFakeDatabase } from '../../../../../test/support/fakes/fakeDatabase';
import { findCountryCodes } from '../countryLookup';

const database = createFakeDatabase();
const restrictedCodes = new Set(restrictedCountries.countries.map(({ code }) => code));
const allTowns = readSourceTowns();

async function selectTowns(
  towns: SourceTown[],
  isMatch: (codes: string[]) => boolean,
  offsetDegrees = 0,
) {
  const names: string[] = [];
  for (const { name, position } of towns) {
    const offsetPosition: Position = {
      lat: position.lat + offsetDegrees,
      lng: position.lng + offsetDegrees,
    };
    if (isMatch(await findCountryCodes(database, roundPosition(offsetPosition)))) names.push(name);
  }
  return names;
}

const hasRestrictedCode = (codes: string[]) => codes.some((code) => restrictedCodes.has(code));

describe('findCountryCodes', () => {
  it.each([
    ['Alexandria', 'EG', 31.21, 29.89],
    ['Malé', 'MV', 4.18, 73.51],
    ['Addu Atoll', 'MV', -0.69, 73.15],
    ['Funafuti', 'TV', -8.52, 179.2],
    ['Kanton Island', 'KI', -2.81, -171.68],
    ['Union Island', 'VC', 12.6, -61.43],
    ['Uelen, east of the antimeridian', 'RU', 66.16, -169.81],
    ['Hargeisa', 'SO', 9.56, 44.06],
    ['Johor Bahru', 'MY', 1.46, 103.76],
    ['Batam', 'ID', 1.15, 104.01],
    ['central Singapore', 'SG', 1.29, 103.85],
    ['Woodlands', 'SG', 1.44, 103.77],
    ['Changi', 'SG', 1.36, 103.99],
    ['Tuas', 'SG', 1.28, 103.62],
    ['Sentosa', 'SG', 1.25, 103.83],
    ['Pulau Ubin', 'SG', 1.41, 103.96],
    ['Manhattan', 'US', 40.75, -73.99],
  ])('resolves %s to %s alone', async (_name, expectedCode, lat, lng) => {
    expect(await findCountryCodes(database, { lat, lng })).toEqual([expectedCode]);
  });

  it.each([
    ['Ontong Java', 'SB', -5.48, 159.7],
    ['Takuu', 'PG', -4.76, 157],
    ['Niulakita', 'TV', -10.79, 179.47],
  ])('finds a country for %s, which has no outline: %s', async (_name, expectedCode, lat, lng) => {
    expect(await findCountryCodes(database, { lat, lng })).toContain(expectedCode);
  });

  it('adds the country across a land border close by', async () => {
    expect(await findCountryCodes(database, { lat: 59.38, lng: 28.16 })).toEqual(['EE', 'RU']);
  });

  it('finds no country in the middle of the Atlantic', async () => {
    expect(await findCountryCodes(database, { lat: 30, lng: -40 })).toEqual([]);
  });

  it.each([-180, 180])('resolves Chukotka at longitude %d', async (lng) => {
    expect(await findCountryCodes(database, { lat: 67, lng })).toEqual(['RU']);
  });

  it.each([0, 0.01, -0.01])(
    'misses no town of a restricted country at an offset of %d°',
    async (offsetDegrees) => {
      const towns = allTowns.filter(({ countryCode }) => restrictedCodes.has(countryCode));
      expect(await selectTowns(towns, (codes) => !hasRestrictedCode(codes), offsetDegrees)).toEqual(
        [],
      );
    },
  );

  it('restricts a city of 200,000 elsewhere only on a border or under occupation', async () => {
    const cities = allTowns.filter(
      ({ countryCode, population }) => population >= 200_000 && !restrictedCodes.has(countryCode),
    );
    expect(await selectTowns(cities, hasRestrictedCode)).toEqual([
      'Jerusalem',
      'Sevastopol',
      'West Jerusalem',
      'Simferopol',
    ]);
  });
});
