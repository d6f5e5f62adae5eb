import type { Position } from '@emmaus/contracts/geo';
import type { CameraZoomRange, LatLng, Region as NativeRegion } from 'react-native-maps';

import { computeWorldUnitKm, projectPosition, unprojectPoint } from '../../domain/projection';
import {
  getViewportBounds,
  getWorldSize,
  type Camera,
  type Size,
  type Viewport,
} from '../../domain/viewport';

/** MapKit's camera is about 1.9 view heights above the ground. A lower factor keeps `maxZoom` reachable. */
const MIN_DISTANCE_IN_VIEW_HEIGHTS = 1.2;
const MAX_DISTANCE_METERS = 1e9;

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToPosition({ latitude, longitude }: LatLng): Position {
  return { lat: latitude, lng: longitude };
}

export function convertToNativeRegion(viewport: Viewport): NativeRegion {
  const [west, south, east, north] = getViewportBounds(viewport);
  return {
    ...convertToLatLng(unprojectPoint(viewport.camera)),
    latitudeDelta: north - south,
    longitudeDelta: east - west,
  };
}

export function convertToCamera(region: NativeRegion, { width }: Size): Camera {
  const worldSize = (width * 360) / region.longitudeDelta;
  return {
    ...projectPosition(convertToPosition(region)),
    zoom: Math.log2(worldSize / getWorldSize(0)),
  };
}

export function computeZoomRange({ camera, size }: Viewport, maxZoom: number): CameraZoomRange {
  const metersPerPoint =
    (computeWorldUnitKm(unprojectPoint(camera).lat) * 1000) / getWorldSize(maxZoom);
  return {
    minCenterCoordinateDistance: metersPerPoint * size.height * MIN_DISTANCE_IN_VIEW_HEIGHTS,
    maxCenterCoordinateDistance: MAX_DISTANCE_METERS,
  };
}
