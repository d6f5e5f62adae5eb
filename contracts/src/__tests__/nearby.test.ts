import { createShareFields, roundPosition } from '../nearby';

describe('roundPosition', () => {
  it('rounds to 0.01°', () => {
    expect(roundPosition({ lat: 40.7707, lng: -73.9671 })).toEqual({ lat: 40.77, lng: -73.97 });
  });

  it('drops the sign of zero', () => {
    expect(roundPosition({ lat: 51.48, lng: -0.004 }).lng).toBe(0);
  });
});

describe('createShareFields', () => {
  it('gives two positions that round alike the same geohash', () => {
    expect(createShareFields('ana', { lat: 40.7451, lng: -73.9949 })).toEqual(
      createShareFields('ana', { lat: 40.7549, lng: -73.9851 }),
    );
  });
});
