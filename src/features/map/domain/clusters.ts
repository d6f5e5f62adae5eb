import type { Position } from '@emmaus/contracts/geo';
import Supercluster from 'supercluster';

import type { MapPin } from './map.types';
import { getViewportBounds, getWorldSize, MAX_ZOOM, OVERSCAN, type Viewport } from './viewport';

const CLUSTER_RADIUS_PT = 40;
/** Supercluster knows only integer zooms, which at zoom 8.9 would merge pins 75 pt apart. */
const ZOOM_STEP = 0.25;

export interface PinCluster<Pin> {
  key: string;
  position: Position;
  pinCount: number;
  listPins(): Pin[];
  /** The zoom at which the cluster splits. It is above `MAX_ZOOM` for pins at one position. */
  getExpansionZoom(): number;
}

export interface ClusteredPins<Pin> {
  pins: Pin[];
  clusters: PinCluster<Pin>[];
}

/** An index whose integer zooms hold the clusters for those zooms plus `zoomFraction`. */
function createIndex<Pin extends MapPin>(pins: readonly Pin[], zoomFraction: number) {
  return new Supercluster<{ pin: Pin }, object>({
    radius: CLUSTER_RADIUS_PT,
    extent: getWorldSize(zoomFraction),
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.position.lng, pin.position.lat] },
    })),
  );
}

/** Returns a function that gives what to draw in and around a viewport. */
export function createPinClusterer<Pin extends MapPin>(
  allPins: readonly Pin[],
): (viewport: Viewport) => ClusteredPins<Pin> {
  const indexesByZoomFraction = new Map<number, Supercluster<{ pin: Pin }, object>>();

  return function clusterPins(viewport) {
    const zoom = Math.round(viewport.camera.zoom / ZOOM_STEP) * ZOOM_STEP;
    const zoomFraction = zoom % 1;
    const index = indexesByZoomFraction.get(zoomFraction) ?? createIndex(allPins, zoomFraction);
    indexesByZoomFraction.set(zoomFraction, index);

    const pins: Pin[] = [];
    const clusters: PinCluster<Pin>[] = [];
    for (const { properties, geometry } of index.getClusters(
      getViewportBounds(viewport, OVERSCAN),
      Math.floor(zoom),
    )) {
      if ('pin' in properties) {
        pins.push(properties.pin);
        continue;
      }
      const { cluster_id: clusterId, point_count: pinCount } = properties;
      const [lng = 0, lat = 0] = geometry.coordinates;
      clusters.push({
        key: `${lat},${lng}`,
        position: { lat, lng },
        pinCount,
        listPins: () => index.getLeaves(clusterId, Infinity).map((leaf) => leaf.properties.pin),
        getExpansionZoom: () => index.getClusterExpansionZoom(clusterId) + zoomFraction,
      });
    }
    return { pins, clusters };
  };
}
