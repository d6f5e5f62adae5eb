/** In points, for both renderers. */
export const STROKE_WIDTHS = { region: 0.5, selectedRegion: 1.6, circle: 1.5 };
