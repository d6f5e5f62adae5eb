import {
  computeBounds,
  projectPosition,
  unprojectPoint,
  type Bounds,
  type WorldPoint,
} from './projection';

// Gestures call the functions marked 'worklet' on the UI thread.

/** The point at the center of the view, and a zoom at which the world is 256 × 2^zoom pt wide. */
export interface Camera extends WorldPoint {
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  camera: Camera;
  size: Size;
}

/** In points from the top left corner of the view. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export const MAX_ZOOM = 13;
/** Content is prepared this many points beyond each edge, so that it is there when a drag starts. */
export const OVERSCAN = 96;

export function getWorldSize(zoom: number): number {
  'worklet';
  return 256 * 2 ** zoom;
}

export function getScreenPoint({ camera, size }: Viewport, point: WorldPoint): ScreenPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - camera.x) * worldSize + size.width / 2,
    y: (point.y - camera.y) * worldSize + size.height / 2,
  };
}

export function getWorldPoint({ camera, size }: Viewport, point: ScreenPoint): WorldPoint {
  'worklet';
  const worldSize = getWorldSize(camera.zoom);
  return {
    x: (point.x - size.width / 2) / worldSize + camera.x,
    y: (point.y - size.height / 2) / worldSize + camera.y,
  };
}

/** The zoom at which the world just fills the view. */
export function getMinZoom({ width, height }: Size): number {
  'worklet';
  return Math.log2(Math.max(width, height) / getWorldSize(0));
}

function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(max, value));
}

/** Keeps the view inside the world. */
export function clampCamera({ camera, size }: Viewport, maxZoom: number): Camera {
  'worklet';
  const zoom = clampValue(camera.zoom, getMinZoom(size), maxZoom);
  const halfWidth = size.width / 2 / getWorldSize(zoom);
  const halfHeight = size.height / 2 / getWorldSize(zoom);
  return {
    x: clampValue(camera.x, halfWidth, 1 - halfWidth),
    y: clampValue(camera.y, halfHeight, 1 - halfHeight),
    zoom,
  };
}

/** Moves the map by `offset`, as a finger does. */
export function panCamera({ camera, size }: Viewport, offset: ScreenPoint): Camera {
  'worklet';
  const { x, y, zoom } = camera;
  const worldSize = getWorldSize(zoom);
  const pannedCamera = { x: x - offset.x / worldSize, y: y - offset.y / worldSize, zoom };
  return clampCamera({ camera: pannedCamera, size }, zoom);
}

/** Changes the zoom by `zoomDelta`, and keeps what is under `anchor` there. */
export function zoomCamera(
  viewport: Viewport,
  zoomDelta: number,
  anchor: ScreenPoint,
  maxZoom: number,
): Camera {
  'worklet';
  const { camera, size } = viewport;
  const zoom = clampValue(camera.zoom + zoomDelta, getMinZoom(size), maxZoom);
  const { x, y } = getWorldPoint(viewport, anchor);
  const offset = { x: anchor.x - size.width / 2, y: anchor.y - size.height / 2 };
  return panCamera({ camera: { x, y, zoom }, size }, offset);
}

/** The closest camera, up to `maxZoom`, that leaves `padding` on each side of `bounds`. */
export function fitCamera(
  [west, south, east, north]: Bounds,
  size: Size,
  padding: Size,
  maxZoom: number,
): Camera {
  const northwest = projectPosition({ lat: north, lng: west });
  const southeast = projectPosition({ lat: south, lng: east });
  const worldSize = Math.min(
    Math.max(1, size.width - 2 * padding.width) / (southeast.x - northwest.x),
    Math.max(1, size.height - 2 * padding.height) / (southeast.y - northwest.y),
  );
  const camera = {
    x: (northwest.x + southeast.x) / 2,
    y: (northwest.y + southeast.y) / 2,
    zoom: Math.log2(worldSize / getWorldSize(0)),
  };
  return clampCamera({ camera, size }, maxZoom);
}

export function getViewportBounds(viewport: Viewport, margin = 0): Bounds {
  const { width, height } = viewport.size;
  return computeBounds([
    unprojectPoint(getWorldPoint(viewport, { x: -margin, y: -margin })),
    unprojectPoint(getWorldPoint(viewport, { x: width + margin, y: height + margin })),
  ]);
}
