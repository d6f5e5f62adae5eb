import type { Position } from '@emmaus/contracts/geo';
import { useEffect } from 'react';

import type { MapViewProps } from '@/services/map/map.types';

import { waitUntil } from '../waitUntil';

/** The real `TileMapView`, with controls for what a test cannot do by touch. */
export function createFakeMap() {
  const mountedProps = new Set<MapViewProps>();
  let isAvailable = true;

  function MapView(props: MapViewProps) {
    useEffect(() => {
      mountedProps.add(props);
      return () => void mountedProps.delete(props);
    }, [props]);
    if (!isAvailable) throw new Error('Cannot draw the map: simulated failure');
    // Loaded on first use, because tests in plain Node create a device too.
    const { tileMap }: typeof import('@/services/map/tileMap') = require('@/services/map/tileMap');
    return <tileMap.MapView {...props} />;
  }

  return {
    MapView,
    /** While false, the renderer throws. */
    setAvailable(nextIsAvailable: boolean) {
      isAvailable = nextIsAvailable;
    },
    /** Waits for a map and presses it at `position`. */
    async pressAt(position: Position) {
      await waitUntil(() => mountedProps.size > 0);
      [...mountedProps].at(-1)?.onPress(position);
    },
  };
}
