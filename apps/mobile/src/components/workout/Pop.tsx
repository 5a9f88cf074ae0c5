import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';

/** Swells its content once, as it appears. */
export function Pop({ children }: { children: ReactNode }): ReactElement {
  const scale = useSharedValue(0.6);
  useEffect(() => {
    scale.set(withSequence(withTiming(1.3, { duration: 180 }), withSpring(1)));
  }, [scale]);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
