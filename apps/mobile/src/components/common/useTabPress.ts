import { useScrollToTop } from 'expo-router';
import { useImperativeHandle, useRef } from 'react';

/** Calls back when the lifter presses the tab that they are already on. */
export function useTabPress(scrollToTop: () => void): void {
  const handle = useRef<{ scrollToTop(): void }>(null);
  useImperativeHandle(handle, () => ({ scrollToTop }));
  useScrollToTop(handle);
}
