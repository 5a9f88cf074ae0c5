import { useEffect, type ReactElement } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { Piece } from './confetti-pieces';

const FALL_MS = 1600;

function Falling({ piece, left }: { piece: Piece; left: SharedValue<number> }): ReactElement {
  const { top, turnDeg } = piece;
  const fall = useAnimatedStyle(() => ({
    transform: [
      { translateY: -left.get() * (2 * top + 20) },
      { rotate: `${turnDeg + left.get() * 540}deg` },
    ],
  }));
  return <Animated.View style={[piece.style, fall]} />;
}

/** Drops the pieces into their places. */
export function FallingConfetti({ pieces }: { pieces: Piece[] }): ReactElement {
  const left = useSharedValue(1);
  useEffect(() => {
    left.set(withTiming(0, { duration: FALL_MS, easing: Easing.out(Easing.cubic) }));
  }, [left]);
  return (
    <>
      {pieces.map((piece, index) => (
        <Falling key={index} piece={piece} left={left} />
      ))}
    </>
  );
}
