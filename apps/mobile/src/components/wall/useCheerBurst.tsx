import type { Post } from '@social-gym/domain/wall';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, StyleSheet } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { Icon } from '@/components/ui';
import { setCheer } from '@/sync/cheers';
import { useReducedMotion } from '@/theme';

const BURST_MS = 700;

function CheerBurst({ onEnd }: { onEnd(): void }): ReactElement {
  const [time] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const burst = Animated.timing(time, { toValue: 1, duration: BURST_MS, useNativeDriver });
    burst.start(({ finished }) => finished && onEnd());
    return burst.stop;
  }, [time, onEnd]);

  const inputRange = [0, 0.25, 0.7, 1];
  const opacity = time.interpolate({ inputRange, outputRange: [0, 1, 1, 0] });
  const scale = time.interpolate({ inputRange, outputRange: [0.4, 1.1, 1, 1.2] });
  return (
    <Animated.View style={[styles.burst, { opacity, transform: [{ scale }] }]}>
      <Icon name="flame" size={96} tone="onHero" />
    </Animated.View>
  );
}

/** A cheer by double tap, which never takes one back, and the flame that confirms it. */
export function useCheerBurst(): { cheer(post: Post): void; burst: ReactElement | false } {
  const isStill = useReducedMotion();
  const [isBursting, setBursting] = useState(false);
  return {
    cheer({ id, hidden }) {
      if (hidden) return;
      setBursting(!isStill);
      void attempt(() => setCheer({ type: 'post', id }, true));
    },
    burst: isBursting && <CheerBurst onEnd={() => setBursting(false)} />,
  };
}

const styles = StyleSheet.create({
  burst: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
