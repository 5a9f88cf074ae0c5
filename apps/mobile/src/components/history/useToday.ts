import { MINUTE_MS } from '@social-gym/domain/time';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { today } from '@/components/common/dates';

function watchClock(check: () => void): () => void {
  const timer = setInterval(check, MINUTE_MS);
  const appState = AppState.addEventListener('change', check);
  return () => {
    clearInterval(timer);
    appState.remove();
  };
}

/** Today's date, for screens that stay mounted past midnight. */
export function useToday(): string {
  return useSyncExternalStore(watchClock, today);
}
