import { useRegions } from './useMapData';
import type { MapCircle, MapFocus, MapPin } from '../../domain/map.types';
import { computeBounds, computeCircleBounds, type Bounds } from '../../domain/projection';
import { computeMainlandBounds, getRegionLevel } from '../../domain/regions';
import { fitCamera, type Camera, type Size } from '../../domain/viewport';

const INHABITED_WORLD: Bounds = [-180, -50, 180, 70];
const SHAPE_PADDING = { width: 14, height: 14 };
/** Keeps pins clear of the zoom buttons and the credit. */
const PIN_PADDING = { width: 72, height: 42 };
/** A single pin shows with its surroundings, and leaves room to zoom in. */
const ZOOM_HEADROOM = 1.5;

interface FitTargets {
  focus?: MapFocus;
  circle?: MapCircle;
  pins?: readonly MapPin[];
}

/** The camera that shows `focus`, else `circle`, else `pins`, else the world. */
export function useFittedCamera(
  { focus, circle, pins = [] }: FitTargets,
  size: Size,
  maxZoom: number,
): Camera {
  const regionCode = focus && 'regionCode' in focus ? focus.regionCode : undefined;
  const regions = useRegions(regionCode ? getRegionLevel(regionCode) : undefined);
  const region = regions?.find(({ code }) => code === regionCode);
  const maxFitZoom = maxZoom - ZOOM_HEADROOM;

  if (region) return fitCamera(computeMainlandBounds(region), size, SHAPE_PADDING, maxFitZoom);
  if (circle && !focus) {
    return fitCamera(
      computeCircleBounds(circle.center, circle.radiusKm),
      size,
      SHAPE_PADDING,
      maxZoom,
    );
  }
  const positions =
    focus && 'positions' in focus ? focus.positions : pins.map((pin) => pin.position);
  const bounds = positions.length > 0 ? computeBounds(positions) : INHABITED_WORLD;
  return fitCamera(bounds, size, PIN_PADDING, maxFitZoom);
}
