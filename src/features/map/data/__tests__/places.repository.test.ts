import launchInitiatives from '../../../../../content/initiatives.json';
import { createFakeDatabase } from '../../../../../test/support/fakes/fakeDatabase';
import { computeCircleBounds } from '../../domain/projection';
import { computeMainlandBounds, findRegionCode, getRegionLevel } from '../../domain/regions';
import { readRegions, readTowns } from '../places.repository';

const database = createFakeDatabase();

describe('readTowns', () => {
  it.each([
    ['Omaha', 41.26, -95.94],
    ['Recife', -8.05, -34.9],
  ])('lists %s first in a 5 km view of it', async (expectedName, lat, lng) => {
    const towns = await readTowns(database, computeCircleBounds({ lat, lng }, 5), 11);
    expect(towns[0]?.name).toBe(expectedName);
  });

  it('omits the boroughs of New York at the zoom of a continent', async () => {
    const towns = await readTowns(
      database,
      computeCircleBounds({ lat: 40.75, lng: -73.99 }, 50),
      3,
    );
    expect(towns.map(({ name }) => name)).toEqual(['New York City']);
  });
});

describe('readRegions', () => {
  it('has a shape for every region of the launch content but Gibraltar', async () => {
    const regions = [
      ...(await readRegions(database, 'country')),
      ...(await readRegions(database, 'us_state')),
    ];
    const drawnCodes = new Set(
      regions.filter(({ polygons }) => polygons.length > 0).map(({ code }) => code),
    );
    expect(
      launchInitiatives.statuses.filter(({ regionCode }) => !drawnCodes.has(regionCode)),
    ).toMatchObject([{ regionCode: 'GI' }]);
  });

  it('has no polygon that crosses the antimeridian', async () => {
    const bounds = (await readRegions(database, 'country')).flatMap(({ polygons }) =>
      polygons.map(({ bbox }) => bbox),
    );
    expect(bounds.filter(([west, , east]) => east - west > 180)).toEqual([]);
  });

  it.each([
    ['Brasília', 'BR', -15.8, -47.9],
    ['the enclave of Lesotho', 'LS', -29.5, 28.2],
    ['Andorra', 'AD', 42.54, 1.57],
    ['the sea off Malta', 'MT', 35.6, 14.6],
    ['Moscow', 'RU', 55.75, 37.6],
    ['Chukotka, east of the antimeridian', 'RU', 66.5, -175],
    ['Denver', 'US-CO', 39.7, -105],
    ['Honolulu', 'US-HI', 21.35, -157.85],
  ])('resolves a press on %s to %s', async (_name, expectedCode, lat, lng) => {
    const regions = await readRegions(database, getRegionLevel(expectedCode));
    expect(findRegionCode(regions, { lat, lng }, 4)).toBe(expectedCode);
  });

  it('resolves a press on the open sea to no region', async () => {
    expect(
      findRegionCode(await readRegions(database, 'country'), { lat: 30, lng: -40 }, 4),
    ).toBeNull();
  });

  it('fits the US without Alaska and Hawaii', async () => {
    const region = (await readRegions(database, 'country')).find(({ code }) => code === 'US')!;
    expect(computeMainlandBounds(region).map(Math.round)).toEqual([-125, 25, -67, 49]);
  });
});
