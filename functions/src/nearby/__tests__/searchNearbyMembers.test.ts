import type { Position } from '@emmaus/contracts/geo';
import { createShareFields, roundPosition, SEARCH_RADII_KM } from '@emmaus/contracts/nearby';
import fc from 'fast-check';

import { createMemoryReader, searchByBruteForce } from './memorySearch';
import { searchNearbyMembers } from '../searchNearbyMembers';

const NOW = Date.UTC(2027, 0, 1);
const NEW_YORK = { lat: 40.75, lng: -73.99 };
const SEARCH = {
  origin: NEW_YORK,
  radiusKm: 100,
  memberLimit: 50,
  excludedUserIds: new Set<string>(),
  now: NOW,
};

function createShares(positions: Position[]) {
  return positions.map((position, index) => ({
    ...createShareFields(`user-${index}`, position),
    updatedAt: NOW,
  }));
}

function generatePosition(south: number, north: number, west: number, east: number) {
  const generateDegrees = (min: number, max: number) =>
    fc
      .integer({ min: Math.round(min * 100), max: Math.round(max * 100) })
      .map((steps) => steps / 100);
  return fc.record({ lat: generateDegrees(south, north), lng: generateDegrees(west, east) });
}

function normalizePosition({ lat, lng }: Position): Position {
  return roundPosition({
    lat: Math.max(-90, Math.min(90, lat)),
    lng: Math.abs(lng) > 180 ? lng - Math.sign(lng) * 360 : lng,
  });
}

/** Offsets in degrees. A repeated one is a crowd at one rounded position. */
const offsetsArbitrary = fc
  .array(
    fc.record({
      offset: fc.oneof(
        ...[0.03, 0.3, 1.5].map((span) => generatePosition(-span, span, -span, span)),
      ),
      repeatCount: fc.constantFrom(1, 1, 1, 1, 1, 1, 2, 24, 25, 60),
    }),
    { maxLength: 60, size: 'max' },
  )
  .map((crowds) =>
    crowds.flatMap(({ offset, repeatCount }) => Array<Position>(repeatCount).fill(offset)),
  );

describe('searchNearbyMembers', () => {
  it.each([
    ['anywhere', generatePosition(-85, 85, -180, 180)],
    ['across the antimeridian', generatePosition(-70, 70, 179.9, 180.1)],
    ['where the equator meets the prime meridian', generatePosition(-0.05, 0.05, -0.05, 0.05)],
    ['near a pole', generatePosition(88.5, 90, -180, 180)],
  ])('equals brute force %s', (_area, centerArbitrary) =>
    fc.assert(
      fc.asyncProperty(
        centerArbitrary.map(normalizePosition),
        offsetsArbitrary,
        fc.constantFrom(...SEARCH_RADII_KM),
        fc.constantFrom(1, 50, 100, 400),
        async (origin, offsets, radiusKm, memberLimit) => {
          const shares = createShares(
            offsets.map(({ lat, lng }) =>
              normalizePosition({ lat: origin.lat + lat, lng: origin.lng + lng }),
            ),
          );
          const search = { ...SEARCH, origin, radiusKm, memberLimit };

          const result = await searchNearbyMembers(createMemoryReader(shares).reader, search);

          expect(result).toEqual(searchByBruteForce(shares, search));
        },
      ),
      { seed: 2413, numRuns: 75 },
    ),
  );

  it('fills the result with farther members when nearer ones are inactive', async () => {
    const shares = createShares([40.76, 40.77, 40.78, 40.79].map((lat) => ({ ...NEW_YORK, lat })));
    const { reader } = createMemoryReader(shares, new Set(['user-0', 'user-2']));

    const { members } = await searchNearbyMembers(reader, { ...SEARCH, memberLimit: 2 });

    expect(members.map(({ userId }) => userId)).toEqual(['user-1', 'user-3']);
  });

  it('reads no more for 5,000 members at one position than for 500', async () => {
    async function countReads(memberCount: number) {
      const { reader, usage } = createMemoryReader(createShares(Array(memberCount).fill(NEW_YORK)));
      await searchNearbyMembers(reader, SEARCH);
      return usage.readCount;
    }

    expect(await countReads(5000)).toBe(await countReads(500));
  });
});
