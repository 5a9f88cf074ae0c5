import { AccessibilityInfo, Platform } from 'react-native';
import { create } from 'zustand';

const useMotionStore = create(() => ({ reduced: false }));

function setReduced(reduced: boolean): void {
  useMotionStore.setState({ reduced });
}

void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReduced);

export function useReducedMotion(): boolean {
  return useMotionStore((state) => state.reduced);
}

export const motion = { duration: 200, useNativeDriver: Platform.OS !== 'web' } as const;
