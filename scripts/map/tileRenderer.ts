import { createCanvas } from '@napi-rs/canvas';
import GeoJsonTiler, { type RawFeature } from 'geojson-vt';

import { MAX_TILE_ZOOM, TILE_SIZE_PX, type TileAddress } from '@/features/map/domain/assetFormat';

import { readTileLayers } from './tileLayers';

const VECTOR_EXTENT = 4096;
const PX_PER_UNIT = TILE_SIZE_PX / VECTOR_EXTENT;
const PALETTE_INDEXES = { land: 0, faintBoundary: 1, boundary: 2, water: 3 };

function parseHexColor(color: string): number[] {
  return [...Buffer.from(color.slice(1), 'hex')];
}

/** RGB triples, in the order of `PALETTE_INDEXES`. */
export function createPalette(colors: Record<'land' | 'water' | 'boundary', string>): number[] {
  const land = parseHexColor(colors.land);
  const boundary = parseHexColor(colors.boundary);
  const faintBoundary = land.map((value, channel) => Math.round((value + boundary[channel]!) / 2));
  return [...land, ...faintBoundary, ...boundary, ...parseHexColor(colors.water)];
}

/** The red channel of `rgba` holds the coverage of water, and the green channel that of boundaries. */
function quantizePixels(rgba: Uint8ClampedArray): Uint8Array {
  const paletteIndexes = new Uint8Array(rgba.length / 4).fill(PALETTE_INDEXES.land);
  for (let index = 0; index < paletteIndexes.length; index++) {
    const waterCoverage = rgba[index * 4]! / 255;
    const boundaryCoverage = rgba[index * 4 + 1]! / 255;
    if (waterCoverage > 0.5) paletteIndexes[index] = PALETTE_INDEXES.water;
    else if (boundaryCoverage > 0.75) paletteIndexes[index] = PALETTE_INDEXES.boundary;
    else if (boundaryCoverage > 0.25) paletteIndexes[index] = PALETTE_INDEXES.faintBoundary;
  }
  return paletteIndexes;
}

/** Returns a function that gives the palette index of each pixel of a tile. */
export function createTileRenderer(): (address: TileAddress) => Uint8Array {
  const context = createCanvas(TILE_SIZE_PX, TILE_SIZE_PX).getContext('2d');
  const layers = readTileLayers().map(({ geometry, ...style }) => ({
    ...style,
    tiler: new GeoJsonTiler(geometry, {
      maxZoom: MAX_TILE_ZOOM,
      extent: VECTOR_EXTENT,
      tolerance: 6,
    }),
  }));

  function traceFeature(feature: RawFeature) {
    if (feature.type !== 2 && feature.type !== 3) return;
    for (const ring of feature.geometry) {
      context.moveTo(ring[0]! * PX_PER_UNIT, ring[1]! * PX_PER_UNIT);
      for (let index = 2; index < ring.length; index += 2) {
        context.lineTo(ring[index]! * PX_PER_UNIT, ring[index + 1]! * PX_PER_UNIT);
      }
    }
  }

  return function renderTile({ z, x, y }) {
    context.reset();
    context.fillStyle = 'rgb(0, 0, 0)';
    context.fillRect(0, 0, TILE_SIZE_PX, TILE_SIZE_PX);
    context.fillStyle = 'rgb(255, 0, 0)';
    context.lineJoin = 'round';
    for (const { tiler, line } of layers.filter(({ minZoom }) => z >= minZoom)) {
      context.beginPath();
      tiler.getTileRaw(z, x, y)?.features.forEach(traceFeature);
      if (line) {
        context.lineWidth = line.widthPx;
        context.strokeStyle = `rgb(0, ${Math.round(line.strength * 255)}, 0)`;
        context.stroke();
      } else {
        context.fill('evenodd');
      }
    }
    return quantizePixels(context.getImageData(0, 0, TILE_SIZE_PX, TILE_SIZE_PX).data);
  };
}
