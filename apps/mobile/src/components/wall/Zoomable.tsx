import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

export interface ZoomableProps {
  /** The size of one page. */
  width: number;
  height: number;
  index: number;
  /** What shows at `index` and beside it. A side with no page cannot be swiped to. */
  pages: { key: string; index: number; content: ReactNode }[];
  onIndexChange(index: number): void;
  onDoubleTap(): void;
}

const MAX_SCALE = 4;
/** A swipe turns the page if, at its speed, it would pass a third of the width in this time. */
const GLIDE_SECONDS = 0.15;

/** A row of pages to swipe through. A pinch enlarges the page, and a drag then moves about it. */
export function Zoomable(props: ZoomableProps): ReactElement {
  const { width, height, index, pages, onIndexChange, onDoubleTap } = props;
  const indexes = pages.map((page) => page.index);
  const rowX = useSharedValue(-index * width);
  const zoom = useSharedValue({ scale: 1, x: 0, y: 0 });

  useEffect(() => {
    zoom.set({ scale: 1, x: 0, y: 0 });
    rowX.set(withTiming(-index * width));
  }, [index, width, rowX, zoom]);

  const zoomTo = (scale: number, x: number, y: number): void => {
    'worklet';
    const within = (value: number, length: number): number =>
      Math.max((length * (1 - scale)) / 2, Math.min((length * (scale - 1)) / 2, value));
    zoom.set({ scale, x: within(x, width), y: within(y, height) });
  };

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const { scale, x, y } = zoom.get();
    const next = Math.max(1, Math.min(MAX_SCALE, scale * scaleChange));
    // The point between the fingers stays where it is.
    const [fromX, fromY] = [focalX - width / 2, focalY - height / 2];
    zoomTo(next, fromX + ((x - fromX) * next) / scale, fromY + ((y - fromY) * next) / scale);
  });

  const drag = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY, numberOfPointers }) => {
      const { scale, x, y } = zoom.get();
      if (scale > 1) zoomTo(scale, x + changeX, y + changeY);
      else if (numberOfPointers === 1) rowX.set(rowX.get() + changeX);
    })
    .onEnd(({ velocityX }) => {
      const dragged = rowX.get() + index * width;
      const reach = dragged + velocityX * GLIDE_SECONDS;
      const next = index - Math.sign(reach);
      const isSwipe = zoom.get().scale === 1 && dragged * reach > 0 && Math.abs(reach) > width / 3;
      if (isSwipe && indexes.includes(next)) scheduleOnRN(onIndexChange, next);
      else rowX.set(withTiming(-index * width));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(20)
    .runOnJS(true)
    .onStart(onDoubleTap);

  const rowStyle = useAnimatedStyle(() => ({ transform: [{ translateX: rowX.get() }] }));
  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureHandlerRootView style={[styles.window, { width, height }]}>
      <GestureDetector gesture={Gesture.Simultaneous(pinch, drag, doubleTap)}>
        <View collapsable={false} style={styles.fill}>
          <Animated.View style={[styles.fill, zoomStyle]}>
            <Animated.View style={[styles.fill, rowStyle]}>
              {pages.map((page) => (
                <View
                  key={page.key}
                  aria-hidden={page.index !== index}
                  style={[styles.page, { left: page.index * width, width, height }]}
                >
                  {page.content}
                </View>
              ))}
            </Animated.View>
          </Animated.View>
        </View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden' },
  fill: { flex: 1, pointerEvents: 'box-none' },
  page: { position: 'absolute', pointerEvents: 'none' },
});
