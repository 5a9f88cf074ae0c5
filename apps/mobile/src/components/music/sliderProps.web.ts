import type { KeyboardEvent } from 'react';

const STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 6,
  PageDown: -6,
  End: Infinity,
  Home: -Infinity,
};

/** In a browser, screen readers move a slider with the same keys as everyone else. */
export function sliderProps(move: (steps: number) => void): object {
  return {
    role: 'slider',
    tabIndex: 0,
    onKeyDown(event: KeyboardEvent) {
      const steps = STEPS[event.key];
      if (!steps) return;
      event.preventDefault();
      move(steps);
    },
  };
}
