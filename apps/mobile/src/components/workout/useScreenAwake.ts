import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';

const TAG = 'workout';

/** A browser drops the lock whenever the page is hidden, so it is taken again on each return. */
export function useScreenAwake(): void {
  useEffect(() => {
    const hold = (): void => void activateKeepAwakeAsync(TAG).catch(() => {});
    hold();
    const foreground = AppState.addEventListener('change', (state) => state === 'active' && hold());
    return () => {
      foreground.remove();
      deactivateKeepAwake(TAG).catch(() => {});
    };
  }, []);
}
