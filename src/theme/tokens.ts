import type { TextStyle } from 'react-native';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const radius = { badge: 8, field: 12, button: 14, card: 16, sheet: 24, round: 999 };
export const size = { header: 60, control: 52, touchTarget: 44, chip: 36 };

/** PostScript names, which iOS uses. The Android build names the font files after them. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  figure: 'BarlowCondensed-SemiBold',
};

const figure: TextStyle = { fontFamily: fonts.figure, fontVariant: ['tabular-nums'] };

export const typography = {
  display: { fontFamily: fonts.bold, fontSize: 33, lineHeight: 38, letterSpacing: -0.9 },
  title: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: fonts.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  section: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 21 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 14 },
  overline: {
    fontFamily: fonts.semiBold,
    fontSize: 11,
    lineHeight: 14,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
  figureSmall: { ...figure, fontSize: 20, lineHeight: 24 },
  figure: { ...figure, fontSize: 25, lineHeight: 30 },
  figureLarge: { ...figure, fontSize: 40, lineHeight: 48 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
