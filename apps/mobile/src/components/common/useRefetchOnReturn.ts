import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

/** Tabs stay mounted, and a browser has no pull to refresh, so coming back asks again. */
export function useRefetchOnReturn(
  { refetch }: { refetch(options: { cancelRefetch: boolean }): unknown },
  isEnabled = true,
): void {
  const isFocused = useIsFocused() && isEnabled;
  useEffect(() => {
    if (isFocused) refetch({ cancelRefetch: false });
  }, [isFocused, refetch]);
}
