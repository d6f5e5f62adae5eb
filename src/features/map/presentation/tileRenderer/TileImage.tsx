import { Image } from 'expo-image';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import type { Tile } from '../../domain/tiles';
import { getScreenPoint, getWorldSize, type Viewport } from '../../domain/viewport';

const TILE_SIZE_PT = getWorldSize(0);
/** Hides the hairline between tiles whose edges fall between pixels. */
const OVERLAP_PT = 0.7;

function createDataUri(png: Uint8Array): string {
  return `data:image/png;base64,${btoa(Array.from(png, (byte) => String.fromCharCode(byte)).join(''))}`;
}

/** Scaled by a transform, so that a greatly enlarged tile needs no larger bitmap. */
export function TileImage({ tile, viewport }: { tile: Tile; viewport: Viewport }) {
  const { z, x, y, png } = tile;
  const uri = useMemo(() => createDataUri(png), [png]);
  const center = getScreenPoint(viewport, { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z });
  const transform = [
    { translateX: center.x - TILE_SIZE_PT / 2 },
    { translateY: center.y - TILE_SIZE_PT / 2 },
    { scale: 2 ** (viewport.camera.zoom - z) + OVERLAP_PT / TILE_SIZE_PT },
  ];
  // The disk cache would record which areas were viewed.
  return (
    <Image
      source={uri}
      accessibilityLabel=""
      cachePolicy="memory"
      style={[styles.tile, { transform }]}
    />
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', top: 0, left: 0, width: TILE_SIZE_PT, height: TILE_SIZE_PT },
});
