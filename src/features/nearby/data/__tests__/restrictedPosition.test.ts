import { createFakeDatabase } from '../../../../../test/support/fakes/fakeDatabase';
import { isRestrictedPosition } from '../restrictedPosition';

const database = createFakeDatabase();

describe('isRestrictedPosition', () => {
  it.each([
    ['Alexandria', true, { lat: 31.2001, lng: 29.9187 }],
    ['Malé', true, { lat: 4.1755, lng: 73.5093 }],
    ['Kampala', true, { lat: 0.3476, lng: 32.5825 }],
    ['Johor Bahru', true, { lat: 1.4655, lng: 103.7578 }],
    ['central Singapore', false, { lat: 1.2903, lng: 103.852 }],
    ['Woodlands in Singapore', false, { lat: 1.436, lng: 103.7865 }],
    ['New York', false, { lat: 40.75, lng: -73.99 }],
  ])('for %s is %s', async (_name, expected, position) => {
    expect(await isRestrictedPosition(database, position)).toBe(expected);
  });
});
