import { crc32, deflateSync } from 'node:zlib';

import { TILE_SIZE_PX } from '@/features/map/domain/assetFormat';

const SIGNATURE = Buffer.from([0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a]);
const BIT_DEPTH = 2;
const PIXELS_PER_BYTE = 8 / BIT_DEPTH;
const INDEXED_COLOR_TYPE = 3;

function encodeUint32(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

function encodeChunk(type: string, data: Buffer): Buffer {
  const content = Buffer.concat([Buffer.from(type), data]);
  return Buffer.concat([encodeUint32(data.length), content, encodeUint32(crc32(content))]);
}

/**
 * The start of a PNG file, up to and including its palette. Any header followed by any body is a
 * valid file, so a tile is stored once for both themes. Image libraries choose their own palette
 * order for each image, which rules them out here.
 */
export function encodePngHeader(paletteRgb: number[]): Buffer {
  const size = encodeUint32(TILE_SIZE_PX);
  const format = Buffer.from([BIT_DEPTH, INDEXED_COLOR_TYPE, 0, 0, 0]);
  return Buffer.concat([
    SIGNATURE,
    encodeChunk('IHDR', Buffer.concat([size, size, format])),
    encodeChunk('PLTE', Buffer.from(paletteRgb)),
  ]);
}

/** The rest of a PNG file. `paletteIndexes` has one value below 4 for each pixel. */
export function encodePngBody(paletteIndexes: Uint8Array): Buffer {
  // A scanline is a filter byte of 0, then its pixels, the leftmost in the highest bits of a byte.
  const scanlineLength = 1 + TILE_SIZE_PX / PIXELS_PER_BYTE;
  const scanlines = Buffer.alloc(scanlineLength * TILE_SIZE_PX);
  for (let row = 0; row < TILE_SIZE_PX; row++) {
    for (let column = 0; column < TILE_SIZE_PX; column++) {
      const byteIndex = row * scanlineLength + 1 + Math.floor(column / PIXELS_PER_BYTE);
      scanlines[byteIndex] =
        (scanlines[byteIndex]! << BIT_DEPTH) | paletteIndexes[row * TILE_SIZE_PX + column]!;
    }
  }
  return Buffer.concat([
    encodeChunk('IDAT', deflateSync(scanlines, { level: 9 })),
    encodeChunk('IEND', Buffer.alloc(0)),
  ]);
}
