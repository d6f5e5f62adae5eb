/** The rose window, and colors that are the same in both themes. */
export const brand = {
  gradient: ['#C92A68', '#7C3AED'],
  rose: '#C92A68',
  violet: '#7C3AED',
  white: '#FFFFFF',
  markGround: '#2B1A52',
  markRose: '#FF6F9F',
  markViolet: '#B68CFF',
  markSky: '#8DBBFF',
  markGold: '#FFC670',
} as const;

export const lightColors = {
  background: '#FAF9FB',
  surface: '#FFFFFF',
  surfaceMuted: '#F2F0F5',
  /** A selected segment on a `surfaceMuted` track. */
  surfaceRaised: '#FFFFFF',
  border: '#ECE9F1',
  /** The outline of an input, and the track of a switch that is off. */
  borderStrong: '#CFC9DA',
  text: '#1A1523',
  textSecondary: '#625D70',
  primary: '#C92A68',
  primaryMuted: '#FFEBF2',
  secondary: '#6D28D9',
  secondaryMuted: '#F1EAFE',
  warning: '#9A5200',
  warningMuted: '#FFF1D6',
  success: '#0B7065',
  successMuted: '#DDF5F0',
  info: '#1D5FC4',
  infoMuted: '#E6F0FF',
  error: '#C22222',
  errorMuted: '#FDEAEA',
  /** Text and icons on the brand gradient. */
  onBrand: '#FFFFFF',
  headerTint: 'rgba(250, 249, 251, 0.82)',
  barTint: 'rgba(255, 255, 255, 0.86)',
  backdrop: 'rgba(19, 16, 25, 0.5)',
  glow: '#F6E6FA',
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: '#131019',
  surface: '#1E1A27',
  surfaceMuted: '#2A2535',
  surfaceRaised: '#433C54',
  border: '#2F2A3B',
  borderStrong: '#4F4862',
  text: '#F4F1F9',
  textSecondary: '#ABA5BA',
  primary: '#FF8FB5',
  primaryMuted: '#3A1B2B',
  secondary: '#C4A5FF',
  secondaryMuted: '#2B2145',
  warning: '#FFC670',
  warningMuted: '#3A2A10',
  success: '#6FD9C8',
  successMuted: '#12332F',
  info: '#8DBBFF',
  infoMuted: '#172A47',
  error: '#FF9A9A',
  errorMuted: '#3D1A1A',
  onBrand: '#FFFFFF',
  headerTint: 'rgba(19, 16, 25, 0.82)',
  barTint: 'rgba(30, 26, 39, 0.88)',
  backdrop: 'rgba(0, 0, 0, 0.62)',
  glow: '#2A1838',
};
