const lightMapColors = {
  land: '#F6F3EE',
  water: '#D9E6F8',
  boundary: '#C5BCD2',
  halo: 'rgba(124, 58, 237, 0.16)',
  pinRing: '#FFFFFF',
  shadow: 'rgba(43, 26, 82, 0.22)',
  circleFill: 'rgba(124, 58, 237, 0.05)',
  circleStroke: 'rgba(124, 58, 237, 0.5)',
  regionStroke: '#D6CEE2',
  achieved: '#7C3AED',
  partial: '#C4A5FA',
  proposed: '#F5B342',
  none: '#A8A4B0',
};

type MapColorName = keyof typeof lightMapColors;

const darkMapColors: Record<MapColorName, string> = {
  land: '#2A2535',
  water: '#151B2E',
  boundary: '#5E5575',
  halo: 'rgba(196, 165, 255, 0.22)',
  pinRing: '#D9D3E6',
  shadow: 'rgba(0, 0, 0, 0.5)',
  circleFill: 'rgba(196, 165, 255, 0.06)',
  circleStroke: 'rgba(196, 165, 255, 0.55)',
  regionStroke: '#463F58',
  achieved: '#B999FF',
  partial: '#6B45C4',
  proposed: '#FFC670',
  none: '#6C6975',
};

/** `land`, `water` and `boundary` are built into the tiles: run `npm run map:build` after changing one. */
export const mapColors = { light: lightMapColors, dark: darkMapColors };
