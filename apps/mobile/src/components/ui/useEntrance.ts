import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { motion, useReducedMotion } from '@/theme';

/** A vertical offset that runs from `distance` to 0 on mount, or starts at 0 with reduced motion. */
export function useEntrance(distance: number): Animated.Value {
  const reduced = useReducedMotion();
  const [offset] = useState(() => new Animated.Value(reduced ? 0 : distance));
  useEffect(() => {
    if (reduced) return offset.setValue(0);
    const slide = Animated.timing(offset, {
      ...motion,
      toValue: 0,
      easing: Easing.out(Easing.cubic),
    });
    slide.start();
    return () => slide.stop();
  }, [offset, reduced]);
  return offset;
}
