import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { create } from 'zustand';

import type * as Motion from '@/components/common/motion';
import { useReducedMotion } from '@/theme';

import { PIECES } from './summary/confetti-pieces';

const useLoadedMotion = create<{ motion?: typeof Motion }>(() => ({}));

/** Until the module arrives, or if it never does, everything below is drawn still. */
export function loadMotion(): void {
  import('@/components/common/motion').then(
    (motion) => useLoadedMotion.setState({ motion }),
    () => {},
  );
}

/** Swells once, as it appears. What is already on screen when the module arrives stays still. */
export function Popped({ children }: { children: ReactNode }): ReactNode {
  const [motion] = useState(() => useLoadedMotion.getState().motion);
  const isStill = useReducedMotion();
  return motion && !isStill ? <motion.Pop>{children}</motion.Pop> : children;
}

export function Confetti(): ReactElement | ReactElement[] {
  const { motion } = useLoadedMotion();
  const isStill = useReducedMotion();
  if (motion && !isStill) return <motion.FallingConfetti pieces={PIECES} />;
  return PIECES.map(({ style, turnDeg }, index) => (
    <View key={index} style={[style, { transform: [{ rotate: `${turnDeg}deg` }] }]} />
  ));
}
