import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

import type { Position } from '@emmaus/contracts/geo';
import sharp from 'sharp';

import { mapColors } from '@/theme/mapColors';

import { createFakeDatabase } from '../../../../../test/support/fakes/fakeDatabase';
import { getTileAt, TILE_SIZE_PX } from '../../domain/assetFormat';
import { projectPosition } from '../../domain/projection';
import { MAX_ZOOM } from '../../domain/viewport';
import { readTiles } from '../tile.repository';

const ASSET_DIRECTORY = path.resolve(__dirname, '../../../../../assets/map');
const database = createFakeDatabase();

async function readDeepestTile(position: Position, scheme: 'light' | 'dark') {
  const address = getTileAt(projectPosition(position), MAX_ZOOM);
  return (await readTiles(database, [address], scheme))[0]!;
}

async function readPixelColor(position: Position, scheme: 'light' | 'dark') {
  const { z, png } = await readDeepestTile(position, scheme);
  const { x, y } = projectPosition(position);
  const getPixelIndex = (coordinate: number) =>
    Math.floor(((coordinate * 2 ** z) % 1) * TILE_SIZE_PX);
  const pixel = await sharp(png)
    .extract({ left: getPixelIndex(x), top: getPixelIndex(y), width: 1, height: 1 })
    .raw()
    .toBuffer();
  return `#${pixel.toString('hex').toUpperCase()}`;
}

describe.each(['light', 'dark'] as const)('the %s tiles', (scheme) => {
  it.each([
    ['Midtown Manhattan', 'land', 40.755, -73.985],
    ['the Hudson beside it', 'water', 40.765, -74.01],
    ['Santa Monica', 'land', 34.02, -118.48],
    ['Santa Monica Bay', 'water', 34, -118.51],
    ['the Sahara', 'land', 25, 3],
    ['the South Pacific', 'water', -40, -130],
  ] as const)('draw %s in the theme color of %s', async (_name, colorName, lat, lng) => {
    expect(await readPixelColor({ lat, lng }, scheme)).toBe(mapColors[scheme][colorName]);
  });
});

it.each([
  ['New York', 12, 40.75, -73.99],
  ['Los Angeles', 12, 34.05, -118.24],
  ['Recife', 10, -8.05, -34.9],
  ['the South Pacific', 5, -40, -130],
])('covers %s to zoom %d', async (_name, expectedZoom, lat, lng) => {
  expect((await readDeepestTile({ lat, lng }, 'light')).z).toBe(expectedZoom);
});

it('keeps the map assets within 15 MB', () => {
  const byteCount = readdirSync(ASSET_DIRECTORY).reduce(
    (sum, fileName) => sum + statSync(path.join(ASSET_DIRECTORY, fileName)).size,
    0,
  );
  expect(byteCount).toBeLessThanOrEqual(15_000_000);
});
