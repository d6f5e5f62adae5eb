/** The geometry of the mark in a 200 × 200 box centered on the origin, for the app and its icons. */
export const roseWindow = {
  viewBox: '-100 -100 200 200',
  radius: 100,
  centerRadius: 15,
  /** One lancet pane, pointing up. */
  panePath:
    'M-7 -21 C-12 -32 -21 -42 -21 -55 C-21 -70 -10 -82 0 -89 C10 -82 21 -70 21 -55 C21 -42 12 -32 7 -21 Q0 -23.5 -7 -21 Z',
  paneAngles: [0, 60, 120, 180, 240, 300],
  roundelRadius: 11,
  roundelDistance: 76,
  roundelAngles: [30, 90, 150, 210, 270, 330],
} as const;
