import { computeDistanceKm, formatDistance } from '../geo';

describe('computeDistanceKm', () => {
  it('takes the short way across the antimeridian', () => {
    expect(computeDistanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 })).toBeCloseTo(111.19);
  });
});

describe('formatDistance', () => {
  it.each([
    [0, 'under 1 km'],
    [0.99, 'under 1 km'],
    [1, '1 km'],
    [1.01, '2 km'],
    [1234.1, '1,235 km'],
  ])('formats %d as "%s"', (distanceKm, expectedText) => {
    expect(formatDistance(distanceKm)).toBe(expectedText);
  });
});
