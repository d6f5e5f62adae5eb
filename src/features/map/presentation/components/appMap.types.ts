import type { Position } from '@emmaus/contracts/geo';
import type { ReactNode } from 'react';

import type { MapCircle, MapFocus, MapPin, MapRegions } from '../../domain/map.types';

export interface PinProps<Pin extends MapPin> {
  /** Pins that would overlap are clustered. Memoize the array: a new one rebuilds the index. */
  pins?: readonly Pin[];
  /**
   * The 32 pt disc inside a pin's ring, such as a `PinIcon` or an avatar. It is called only for pins
   * in or near the view. The default is a `PinIcon` with a map pin.
   */
  renderPin?: (pin: Pin) => ReactNode;
  /** Draws a halo around pins and clusters, to show that positions are rounded. */
  hasApproximatePins?: boolean;
  onPinPress?: (pin: Pin) => void;
  /** A press on a cluster zooms in. This is called instead when no zoom would separate its pins. */
  onClusterPress?: (pins: Pin[]) => void;
}

export interface AppMapProps<Pin extends MapPin> extends PinProps<Pin> {
  /** The accessible name, such as "Map of churches". */
  label: string;
  /** In points; the default is 250. The map is a rounded card as wide as its parent. */
  height?: number;
  /**
   * The default is `circle`, else `pins`, else the world. The camera fits it again whenever its
   * bounds change, so it need not be memoized.
   */
  focus?: MapFocus;
  circle?: MapCircle;
  /** Colors every country or US state, and hides the town names. */
  regions?: MapRegions;
  /** A press on the map itself, to place a pin. A single pin placed in view does not move the camera. */
  onPress?: (position: Position) => void;
  /** For a preview: a drag scrolls the screen instead of the map. The zoom buttons stay. */
  isStatic?: boolean;
}
