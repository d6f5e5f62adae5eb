import type { Position } from '@emmaus/contracts/geo';
import type { ComponentType, ReactNode } from 'react';

import type { MapCircle, MapRegions } from '@/features/map/domain/map.types';
import type { Region } from '@/features/map/domain/regions';
import type { Tile } from '@/features/map/domain/tiles';
import type { Camera, Size, Viewport } from '@/features/map/domain/viewport';

/** A pin, a cluster or a town name. It is centered on `position` and keeps its size at every zoom. */
export interface MapMarker {
  key: string;
  position: Position;
  size: Size;
  element: ReactNode;
  /** Without it, screen readers skip the marker. */
  label?: string;
  onPress?: () => void;
}

export interface RegionLayer extends Pick<MapRegions, 'getFill' | 'selectedCode'> {
  regions: readonly Region[];
}

/** A renderer only draws and reports gestures. It throws when it cannot draw. */
export interface MapViewProps {
  /** Where the camera last settled, for which `tiles` and `markers` were selected. */
  viewport: Viewport;
  /** The renderer animates to it whenever it is a new object. */
  requestedCamera: Camera;
  maxZoom: number;
  isStatic: boolean;
  /** Coarsest first. */
  tiles: Tile[];
  markers: MapMarker[];
  circle?: MapCircle;
  regionLayer?: RegionLayer;
  onCameraChange: (camera: Camera) => void;
  onPress: (position: Position) => void;
}

export interface MapService {
  MapView: ComponentType<MapViewProps>;
}
