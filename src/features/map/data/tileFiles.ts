import { Directory, File, Paths } from 'expo-file-system';

import type { Theme } from '@/theme';

import type { TileAddress } from '../domain/assetFormat';
import type { Tile } from '../domain/tiles';

const ROOT_DIRECTORY_NAME = 'map-tiles';

/** The files that this process has written. */
const writtenPaths = new Set<string>();

function getRelativePath({ z, x, y }: TileAddress, scheme: Theme['scheme']): string {
  return `${scheme}/${z}/${x}/${y}`;
}

export function hasTileFile(address: TileAddress, scheme: Theme['scheme']): boolean {
  return writtenPaths.has(getRelativePath(address, scheme));
}

/** The directory that holds `{z}/{x}/{y}`, as a URI with no trailing slash. */
export function getTileDirectoryUri(scheme: Theme['scheme']): string {
  return new Directory(Paths.cache, ROOT_DIRECTORY_NAME, scheme).uri.replace(/\/$/, '');
}

/**
 * Writes those of `tiles` that are not yet on disk, and returns the number of files there now.
 * Files from an earlier launch are deleted first: they may be partial or outdated, and they show
 * which areas were viewed.
 */
export function writeTileFiles(tiles: Tile[], scheme: Theme['scheme']): number {
  const rootDirectory = new Directory(Paths.cache, ROOT_DIRECTORY_NAME);
  if (writtenPaths.size === 0 && rootDirectory.exists) rootDirectory.delete();

  for (const tile of tiles) {
    const relativePath = getRelativePath(tile, scheme);
    if (writtenPaths.has(relativePath)) continue;
    const file = new File(rootDirectory, relativePath);
    file.parentDirectory.create({ intermediates: true, idempotent: true });
    file.write(tile.png);
    writtenPaths.add(relativePath);
  }
  return writtenPaths.size;
}
