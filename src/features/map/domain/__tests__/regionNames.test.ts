import { getRegionName, US_STATE_OPTIONS } from '../regionNames';

it.each([
  ['BR', 'Brazil'],
  ['US-NY', 'New York'],
  ['TT', 'Trinidad and Tobago'],
  ['ZZ', 'ZZ'],
])('names the code %s "%s"', (code, expectedName) => {
  expect(getRegionName(code)).toBe(expectedName);
});

it('lists the 50 states and DC without the territories', () => {
  expect(US_STATE_OPTIONS).toHaveLength(51);
});
