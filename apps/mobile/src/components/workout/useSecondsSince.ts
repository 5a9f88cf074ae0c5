import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function everySecondOf(instant: number, onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const wait = (): void => {
    const intoSecond = (((Date.now() - instant) % 1000) + 1000) % 1000;
    timer = setTimeout(() => {
      onChange();
      wait();
    }, 1000 - intoSecond);
  };
  wait();
  const foreground = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    foreground.remove();
  };
}

/** Negative before the instant. It is read from the clock, so a suspended app loses no time. */
export function useSecondsSince(instant: number, atMost = Infinity): number {
  return useSyncExternalStore(
    (onChange) => everySecondOf(instant, onChange),
    () => Math.min(atMost, Math.floor((Date.now() - instant) / 1000)),
  );
}
