import type { Church } from '@emmaus/contracts/curated/collections';
import type { Position } from '@emmaus/contracts/geo';

import { SAO_PAULO_CHURCH_FIELDS } from '../../../../../test/support/churchFixtures';
import {
  buildDirectory,
  filterDirectory,
  listFacetOptions,
  NO_FILTERS,
  type DirectoryFilters,
} from '../directory';

const OMAHA_FIELDS = {
  ...SAO_PAULO_CHURCH_FIELDS,
  city: 'Omaha',
  region: 'Nebraska',
  countryCode: 'US',
  lat: 41.26,
  lng: -95.93,
};
const CHURCHES: Church[] = [
  {
    ...OMAHA_FIELDS,
    id: 'luke',
    name: 'St. Luke’s',
    denomination: 'lutheran',
    welcome: 'affirming',
  },
  { ...SAO_PAULO_CHURCH_FIELDS, id: 'chapel' },
  { ...OMAHA_FIELDS, id: 'eglise', name: 'Église Saint Marc' },
];

function findIds(filters: Partial<DirectoryFilters>, origin: Position | null = null) {
  return filterDirectory(buildDirectory(CHURCHES, origin), { ...NO_FILTERS, ...filters }).map(
    ({ id }) => id,
  );
}

it.each<[Partial<DirectoryFilters>, string[]]>([
  [{ query: 'sao paulo' }, ['chapel']],
  [{ query: 'EGLISE omaha' }, ['eglise']],
  [{ query: "saint luke's" }, ['luke']],
  [{ query: 'st. marc' }, ['eglise']],
  [{ query: 'brazil' }, ['chapel']],
  [{ query: '100%' }, []],
  [{ countryCode: 'BR' }, ['chapel']],
  [{ region: 'Nebraska' }, ['eglise', 'luke']],
  [{ denomination: 'lutheran' }, ['luke']],
  [{ welcome: 'friendly', countryCode: 'US' }, ['eglise']],
])('filters by %j', (filters, expectedIds) => {
  expect(findIds(filters)).toEqual(expectedIds);
});

it('sorts by name, ignoring accents', () => {
  expect(findIds({})).toEqual(['eglise', 'chapel', 'luke']);
});

it('sorts the nearest to origin first', () => {
  expect(findIds({}, { lat: -22.9, lng: -43.2 })).toEqual(['chapel', 'eglise', 'luke']);
});

it('lists each value of a facet once, by label', () => {
  expect(
    listFacetOptions(CHURCHES, 'region', (region) => region).map(({ value }) => value),
  ).toEqual(['Nebraska', 'São Paulo']);
});
