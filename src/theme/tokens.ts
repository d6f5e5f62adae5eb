import { Platform, type TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const radii = { small: 6, control: 14, card: 20, hero: 24, pill: 999 } as const;

export const layout = {
  gutter: 20,
  maxContentWidth: 680,
  touchTarget: Platform.OS === 'android' ? 48 : 44,
  tabBarHeight: 64,
} as const;

/** Android cannot select a weight within a loaded family, so each weight is its own family. */
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  serif: 'Literata_400Regular',
  serifMedium: 'Literata_500Medium',
} as const;

export const typography = {
  title: { fontFamily: fonts.extrabold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.extrabold, fontSize: 20, lineHeight: 26, letterSpacing: -0.3 },
  subheading: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 23 },
  bodySmall: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  /** Badges, tabs and tiles. */
  tag: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
  quotation: { fontFamily: fonts.serifMedium, fontSize: 20, lineHeight: 29 },
  /** Serif text inside a list card. */
  excerpt: { fontFamily: fonts.serif, fontSize: 17, lineHeight: 26 },
  scripture: { fontFamily: fonts.serif, fontSize: 19, lineHeight: 33 },
  numeral: { fontFamily: fonts.serifMedium, fontSize: 56, lineHeight: 66 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

/** Text in bars of a fixed height grows only this much with the system text size. */
export const BAR_MAX_FONT_SCALE = 1.2;
