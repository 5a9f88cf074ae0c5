export { palettes, type Colors, type Scheme } from './colors';
export { fonts, useAppFonts } from './fonts';
export { motion, useReducedMotion } from './motion';
export { radii } from './radii';
export { makeStyles, useColors, useScheme } from './scheme';
export { shadows } from './shadows';
export { sizes } from './sizes';
export { spacing, type Space } from './spacing';
export { typography, type TextVariant } from './typography';
