import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { ActivityIndicator, View, type RefreshControlProps } from 'react-native';

import { makeStyles, spacing, useColors } from '@/theme';

import { Icon } from './Icon';

/** How far a finger travels to ask for a refresh. */
const FULL_PULL = 110;
const BADGE_SIZE = 40;

/** Follows a finger that drags a list down from its top. A share of 1 is a full pull. */
function watchPulls(
  frame: Element,
  onPull: (share: number) => void,
  onRelease: () => void,
): () => void {
  const list = frame.firstElementChild as HTMLElement;
  const watching = new AbortController();
  const options = { passive: true, signal: watching.signal };
  let start: Touch | undefined;
  let share = 0;
  const reset = (): void => {
    start = undefined;
    onPull((share = 0));
  };
  const begin = ({ touches }: TouchEvent): void => {
    reset();
    if (touches.length === 1 && list.scrollTop <= 0) start = touches[0];
  };
  const move = ({ touches }: TouchEvent): void => {
    if (!start) return;
    const down = touches[0]!.clientY - start.clientY;
    const across = Math.abs(touches[0]!.clientX - start.clientX);
    if (down < across) reset();
    else onPull((share = Math.min(1, down / FULL_PULL)));
  };
  const end = (): void => {
    if (share === 1) onRelease();
    reset();
  };
  list.addEventListener('touchstart', begin, options);
  list.addEventListener('touchmove', move, options);
  list.addEventListener('touchend', end, options);
  list.addEventListener('touchcancel', reset, options);
  return () => watching.abort();
}

/** React Native's own control does nothing in a browser. A list wraps itself in this one. */
export function PullToRefresh({
  refreshing,
  onRefresh,
  style,
  children,
}: RefreshControlProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const frame = useRef<View>(null);
  const [pulled, setPulled] = useState(0);
  const refresh = useEffectEvent(() => refreshing || onRefresh?.());
  useEffect(() => watchPulls(frame.current as unknown as Element, setPulled, () => refresh()), []);

  const share = refreshing ? 1 : pulled;
  const transform = [
    { translateY: share * (BADGE_SIZE + spacing.md) },
    { rotate: `${share * 360}deg` },
  ];
  return (
    <View ref={frame} style={[styles.frame, style]}>
      {children}
      {share > 0 && (
        <View style={[styles.badge, { transform }]}>
          {refreshing ? (
            <ActivityIndicator aria-label="Refreshing" color={colors.accent} />
          ) : (
            <Icon name="refresh" tone={share === 1 ? 'accent' : 'muted'} />
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { flex: 1, overflow: 'hidden' },
  badge: {
    position: 'absolute',
    top: -BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    borderRadius: BADGE_SIZE / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    pointerEvents: 'none',
  },
}));
