import { setImmediate } from 'node:timers/promises';

import type { Database } from 'sql.js';

import { getTileId, type TileAddress } from '@/features/map/domain/assetFormat';
import { mapColors } from '@/theme/mapColors';

import { encodePngBody, encodePngHeader } from './indexedPng';
import type { SourceTown } from './sources';
import { createTileCoverage } from './tileCoverage';
import { createPalette, createTileRenderer } from './tileRenderer';

function listChildren({ z, x, y }: TileAddress): TileAddress[] {
  return [0, 1].flatMap((column) =>
    [0, 1].map((row) => ({ z: z + 1, x: x * 2 + column, y: y * 2 + row })),
  );
}

function isUniform(pixels: Uint8Array): boolean {
  return Buffer.alloc(pixels.length, pixels[0]).equals(pixels);
}

export async function writeTileTables(database: Database, towns: SourceTown[]): Promise<void> {
  database.run(`
    CREATE TABLE png_headers (scheme TEXT PRIMARY KEY, header BLOB NOT NULL) WITHOUT ROWID;
    CREATE TABLE png_bodies (id INTEGER PRIMARY KEY, body BLOB NOT NULL);
    CREATE TABLE tiles (id INTEGER PRIMARY KEY, body_id INTEGER NOT NULL REFERENCES png_bodies);
  `);
  for (const [scheme, colors] of Object.entries(mapColors)) {
    database.run('INSERT INTO png_headers VALUES (?, ?)', [
      scheme,
      encodePngHeader(createPalette(colors)),
    ]);
  }

  const isCovered = createTileCoverage(towns);
  const renderTile = createTileRenderer();
  const bodyIds = new Map<string, number>();

  function storeBody(body: Buffer): number {
    const key = body.toString('base64');
    const bodyId = bodyIds.get(key) ?? bodyIds.size;
    bodyIds.set(key, bodyId);
    database.run('INSERT OR IGNORE INTO png_bodies VALUES (?, ?)', [bodyId, body]);
    return bodyId;
  }

  /** The descendants of a single-color tile share its body, `uniformBodyId`, and are not rendered. */
  async function storeSubtree(address: TileAddress, uniformBodyId?: number): Promise<void> {
    let bodyId = uniformBodyId;
    let childBodyId = uniformBodyId;
    if (bodyId === undefined) {
      const pixels = renderTile(address);
      bodyId = storeBody(encodePngBody(pixels));
      if (isUniform(pixels)) childBodyId = bodyId;
      // The canvas frees its pixel buffers only between turns of the event loop.
      await setImmediate();
    }
    database.run('INSERT INTO tiles VALUES (?, ?)', [getTileId(address), bodyId]);
    for (const child of listChildren(address).filter(isCovered))
      await storeSubtree(child, childBodyId);
  }

  await storeSubtree({ z: 0, x: 0, y: 0 });
}
