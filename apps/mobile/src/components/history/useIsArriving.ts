import { usePullProgress } from '@/sync/pull';

/** True until this device has had the whole history once, so "nothing here" may not be true. */
export function useIsArriving(): boolean {
  return !usePullProgress(({ isComplete }) => isComplete);
}
