import type { Position } from '@emmaus/contracts/geo';

import { getTileId, MAX_TILE_ZOOM, type TileAddress } from '@/features/map/domain/assetFormat';
import { computeWorldUnitKm, projectPosition } from '@/features/map/domain/projection';

import type { SourceTown } from './sources';

const WORLD_MAX_ZOOM = 5;

const TOWN_TIERS = [
  { minPopulation: 0, radiusKm: 5, maxZoom: 6 },
  { minPopulation: 15_000, radiusKm: 5, maxZoom: 7 },
  { minPopulation: 100_000, radiusKm: 10, maxZoom: 8 },
  { minPopulation: 400_000, radiusKm: 10, maxZoom: 10 },
];

const FEATURED_AREAS = [
  { center: { lat: 40.73, lng: -73.95 }, radiusKm: 40 },
  { center: { lat: 34.0, lng: -118.3 }, radiusKm: 50 },
];

/** Returns a predicate for the tiles worth storing: detail goes where people live. */
export function createTileCoverage(towns: SourceTown[]): (address: TileAddress) => boolean {
  const tileIds = new Set<number>();

  function coverArea(center: Position, radiusKm: number, maxZoom: number) {
    const point = projectPosition(center);
    const radius = radiusKm / computeWorldUnitKm(center.lat);
    for (let z = WORLD_MAX_ZOOM + 1; z <= maxZoom; z++) {
      const getIndex = (coordinate: number) => Math.floor(coordinate * 2 ** z);
      const lastX = Math.min(2 ** z - 1, getIndex(point.x + radius));
      for (let x = Math.max(0, getIndex(point.x - radius)); x <= lastX; x++) {
        for (let y = getIndex(point.y - radius); y <= getIndex(point.y + radius); y++) {
          tileIds.add(getTileId({ z, x, y }));
        }
      }
    }
  }

  for (const { minPopulation, radiusKm, maxZoom } of TOWN_TIERS) {
    for (const { population, position } of towns) {
      if (population >= minPopulation) coverArea(position, radiusKm, maxZoom);
    }
  }
  for (const { center, radiusKm } of FEATURED_AREAS) coverArea(center, radiusKm, MAX_TILE_ZOOM);

  return (address) => address.z <= WORLD_MAX_ZOOM || tileIds.has(getTileId(address));
}
