import type { ViewStyle } from 'react-native';

import { palettes } from '@/theme';

const { record, artwork, onHeroBetter, info } = palettes.dark;
const COLORS = [record, artwork, onHeroBetter, info];
const COUNT = 30;

export interface Piece {
  /** Where it comes to rest. */
  top: number;
  turnDeg: number;
  style: ViewStyle;
}

/** Multiples of an irrational number scatter evenly, and the same way every time. */
const scatter = (index: number, stride: number): number => (index * stride) % 1;

export const PIECES: Piece[] = Array.from({ length: COUNT }, (_, index) => {
  const top = 4 + scatter(index, 0.5698403) * 76;
  return {
    top,
    turnDeg: scatter(index, Math.SQRT2) * 180,
    style: {
      position: 'absolute',
      top,
      left: `${2 + scatter(index, 0.7548777) * 94}%`,
      width: 5,
      height: 9,
      borderRadius: 1,
      backgroundColor: COLORS[Math.floor(index / 2.5) % COLORS.length],
    },
  };
});
