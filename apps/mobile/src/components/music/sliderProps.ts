import type { ViewProps } from 'react-native';

/** Makes a view a slider for screen readers. `move` takes a number of steps. */
export function sliderProps(move: (steps: number) => void): ViewProps {
  return {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      move(nativeEvent.actionName === 'increment' ? 1 : -1),
  };
}
