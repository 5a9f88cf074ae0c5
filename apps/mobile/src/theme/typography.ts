import type { TextStyle } from 'react-native';

import { fonts } from './fonts';

export const typography = {
  display: { fontFamily: fonts.heavy, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: fonts.heavy, fontSize: 20, lineHeight: 26, letterSpacing: -0.2 },
  heading: { fontFamily: fonts.heavy, fontSize: 16, lineHeight: 22 },
  bodyLarge: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  labelLarge: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20, letterSpacing: -0.15 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  labelSmall: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
  figureSmall: { fontFamily: fonts.figure, fontSize: 20, lineHeight: 24 },
  figure: { fontFamily: fonts.figure, fontSize: 24, lineHeight: 29 },
  figureLarge: { fontFamily: fonts.figure, fontSize: 30, lineHeight: 36 },
  figureDisplay: { fontFamily: fonts.figure, fontSize: 42, lineHeight: 50 },
  figureHero: { fontFamily: fonts.figure, fontSize: 68, lineHeight: 80 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
