import type { InitiativeStatus } from '@emmaus/contracts/curated/collections';

import {
  describeAchievedRegions,
  formatCalendarDate,
  listRegionProgress,
  searchRegionProgress,
} from '../regionProgress';

function createAchievedRow(regionCode: string, initiativeId = 'law'): InitiativeStatus {
  return {
    id: `${initiativeId}_${regionCode}`,
    initiativeId,
    regionCode,
    status: 'achieved',
    since: null,
    note: null,
  };
}

const listStates = (rows: InitiativeStatus[]) =>
  listRegionProgress({ id: 'law', regionLevel: 'us_state' }, rows);

describe('listRegionProgress', () => {
  it('lists regions with a row before those with no data', () => {
    expect(listStates([createAchievedRow('US-WY')]).slice(0, 2)).toMatchObject([
      { name: 'Wyoming', status: 'achieved' },
      { name: 'Alabama', status: 'unknown' },
    ]);
  });

  it('ignores the rows of another initiative', () => {
    expect(listStates([createAchievedRow('US-AL', 'other')])[0]).toMatchObject({
      name: 'Alabama',
      status: 'unknown',
    });
  });
});

it.each([
  ['sao tome', 'ST'],
  ['scotland', 'GB'],
  ['Turkey', 'TR'],
])('finds "%s" as %s', (query, expectedCode) => {
  const countries = listRegionProgress({ id: 'law', regionLevel: 'country' }, []);
  expect(searchRegionProgress(countries, query).map(({ code }) => code)).toEqual([expectedCode]);
});

describe('formatCalendarDate', () => {
  it('shows 2015-06-26 as June 26 in a time zone west of UTC', () => {
    expect(new Date('2015-06-26').getDate()).toBe(25);
    expect(formatCalendarDate('2015-06-26')).toBe('June 26, 2015');
  });

  it('shows a bare year unchanged', () => {
    expect(formatCalendarDate('2015')).toBe('2015');
  });
});

it.each([
  [[], null],
  [['US-NY'], '1 state'],
  [['US-DC'], 'DC'],
  [['US-NY', 'US-CA', 'US-DC'], '2 states and DC'],
])('describes the achieved regions %j as %j', (codes, expectedText) => {
  const states = listStates(codes.map((code) => createAchievedRow(code)));
  expect(describeAchievedRegions('us_state', states)).toBe(expectedText);
});
