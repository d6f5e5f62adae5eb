import { useRegions, useTiles } from './useMapData';
import { getTileAt, MAX_TILE_ZOOM } from '../../domain/assetFormat';
import type { MapPin } from '../../domain/map.types';
import { computeBounds, computeCircleBounds, type Bounds } from '../../domain/projection';
import { computeMainlandBounds, getRegionLevel } from '../../domain/regions';
import { fitCamera, type Camera, type Size } from '../../domain/viewport';
import type { AppMapProps } from '../components/appMap.types';

const INHABITED_WORLD: Bounds = [-180, -50, 180, 70];
const SHAPE_PADDING = { width: 14, height: 14 };
/** Keeps pins clear of the zoom buttons and the credit. */
const PIN_PADDING = { width: 72, height: 42 };
/** A small region or a single pin shows with its surroundings, and leaves room to zoom in. */
const ZOOM_HEADROOM = 1.5;
/** Pins are fitted at most this far beyond the deepest tile under them, past which the map is blurred and bare. */
const MAX_OVERZOOM = 1.25;

type FitTargets = Pick<AppMapProps<MapPin>, 'focus' | 'circle' | 'pins'>;

/** The camera that shows `focus`, else `circle`, else `pins`, else the world; `undefined` while loading. */
export function useFittedCamera(
  { focus, circle, pins = [] }: FitTargets,
  size: Size,
  maxZoom: number,
): Camera | undefined {
  const maxFitZoom = maxZoom - ZOOM_HEADROOM;
  const regionCode = focus && 'regionCode' in focus ? focus.regionCode : undefined;
  const regions = useRegions(regionCode ? getRegionLevel(regionCode) : undefined);
  const positions =
    focus && 'positions' in focus ? focus.positions : pins.map((pin) => pin.position);
  const bounds = positions.length > 0 ? computeBounds(positions) : INHABITED_WORLD;
  const deepestTile = useTiles([
    getTileAt(fitCamera(bounds, size, PIN_PADDING, maxFitZoom), MAX_TILE_ZOOM),
  ])?.[0];
  if (!deepestTile || (regionCode && !regions)) return undefined;

  const region = regions?.find(({ code }) => code === regionCode);
  if (region) return fitCamera(computeMainlandBounds(region), size, SHAPE_PADDING, maxFitZoom);
  if (circle && !focus) {
    const circleBounds = computeCircleBounds(circle.center, circle.radiusKm);
    return fitCamera(circleBounds, size, SHAPE_PADDING, maxZoom);
  }
  return fitCamera(bounds, size, PIN_PADDING, Math.min(maxFitZoom, deepestTile.z + MAX_OVERZOOM));
}
