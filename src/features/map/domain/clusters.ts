import type { Position } from '@emmaus/contracts/geo';
import Supercluster from 'supercluster';

import type { MapPin } from './map.types';
import {
  getViewportBounds,
  getWorldSize,
  getZoomLevel,
  MAX_ZOOM,
  OVERSCAN,
  type Viewport,
} from './viewport';

const CLUSTER_RADIUS_PT = 40;

export interface PinCluster {
  clusterId: number;
  position: Position;
  pinCount: number;
}

export interface ClusterIndex<Pin> {
  /** What to draw in and around `viewport`. */
  query(viewport: Viewport): { pins: Pin[]; clusters: PinCluster[] };
  listPins(cluster: PinCluster): Pin[];
  /** The zoom at which `cluster` splits. It is above `MAX_ZOOM` for pins at one position. */
  getExpansionZoom(cluster: PinCluster): number;
}

export function createClusterIndex<Pin extends MapPin>(allPins: readonly Pin[]): ClusterIndex<Pin> {
  const index = new Supercluster<{ pin: Pin }, object>({
    radius: CLUSTER_RADIUS_PT,
    extent: getWorldSize(0),
    maxZoom: MAX_ZOOM,
  }).load(
    allPins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.position.lng, pin.position.lat] },
    })),
  );

  return {
    query(viewport) {
      const pins: Pin[] = [];
      const clusters: PinCluster[] = [];
      const features = index.getClusters(
        getViewportBounds(viewport, OVERSCAN),
        getZoomLevel(viewport),
      );
      for (const { properties, geometry } of features) {
        if ('pin' in properties) {
          pins.push(properties.pin);
        } else {
          const [lng = 0, lat = 0] = geometry.coordinates;
          clusters.push({
            clusterId: properties.cluster_id,
            position: { lat, lng },
            pinCount: properties.point_count,
          });
        }
      }
      return { pins, clusters };
    },
    listPins: ({ clusterId }) =>
      index.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pin),
    getExpansionZoom: ({ clusterId }) => index.getClusterExpansionZoom(clusterId),
  };
}
