import type { DatabaseService } from '@/services/database/database.types';
import type { Theme } from '@/theme';

import tilesAsset from '../../../../assets/map/tiles.db';
import { getTileId, type TileAddress } from '../domain/assetFormat';
import { listAncestry, selectStoredTiles, type Tile } from '../domain/tiles';

const SELECT_IDS = 'SELECT id FROM tiles WHERE id IN (SELECT value FROM json_each(?))';

// The header of a PNG file holds its palette, so one body serves both themes.
const SELECT_IMAGES = `
  SELECT header, body FROM tiles
  JOIN png_bodies ON png_bodies.id = body_id
  JOIN png_headers ON scheme = ?
  WHERE tiles.id IN (SELECT value FROM json_each(?))
  ORDER BY tiles.id`;

function serializeIds(addresses: TileAddress[]): string {
  return JSON.stringify(addresses.map(getTileId));
}

/** The stored tiles that cover `addresses`, coarsest first. An ancestor stands in for a missing tile. */
export async function readTiles(
  database: DatabaseService,
  addresses: TileAddress[],
  scheme: Theme['scheme'],
): Promise<Tile[]> {
  const tiles = await database.openAsset(tilesAsset);
  const idRows = await tiles.selectRows<{ id: number }>(SELECT_IDS, [
    serializeIds(addresses.flatMap(listAncestry)),
  ]);
  const storedAddresses = selectStoredTiles(addresses, new Set(idRows.map(({ id }) => id)));
  const imageRows = await tiles.selectRows<{ header: Uint8Array; body: Uint8Array }>(
    SELECT_IMAGES,
    [scheme, serializeIds(storedAddresses)],
  );

  return imageRows.map(({ header, body }, index) => {
    const png = new Uint8Array(header.length + body.length);
    png.set(header);
    png.set(body, header.length);
    return { ...storedAddresses[index]!, png };
  });
}
