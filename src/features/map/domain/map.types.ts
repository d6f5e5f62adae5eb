import type { Position } from '@emmaus/contracts/geo';

export interface MapPin {
  id: string;
  position: Position;
  /** What a screen reader announces. */
  label: string;
}

export interface MapCircle {
  center: Position;
  radiusKm: number;
}

/** What the camera fits: some positions, or a country or US state ("BR", "US-NY"). */
export type MapFocus = { positions: readonly Position[] } | { regionCode: string };

export type RegionLevel = 'country' | 'us_state';

export interface MapRegions {
  level: RegionLevel;
  /** Returns an opaque color. Memoize it: a new function redraws every region. */
  getFill: (regionCode: string) => string;
  /** Drawn with an outline. */
  selectedCode: string | null;
  /** Receives `null` for a press outside every region. */
  onSelect: (regionCode: string | null) => void;
}
