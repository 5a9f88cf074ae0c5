import { useNavigation } from 'expo-router';

/** For screens that stand in for others, which may be tabs or pushed screens. */
export function useIsInTabs(): boolean {
  return useNavigation().getState()?.type === 'tab';
}
