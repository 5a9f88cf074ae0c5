import { useWindowDimensions } from 'react-native';

/** On a small phone, a screen drops its trimmings to keep its main action in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
