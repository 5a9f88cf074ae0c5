import { useIsFocused } from 'expo-router';
import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useReducedMotion } from '@/theme';

import type { VideoProps } from './video.types';

interface PlaybackState {
  /** The one video that has a player. */
  videoId: string | undefined;
  isPaused: boolean;
  isMuted: boolean;
  hasFailed: boolean;
}

export interface Playback extends PlaybackState {
  togglePlaying(videoId: string): void;
  toggleSound(videoId: string): void;
  onStop: VideoProps['onStop'];
}

function onAppStateChange(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function startOf(videoId: string | undefined): PlaybackState {
  return { videoId, isPaused: false, isMuted: true, hasFailed: false };
}

/** Plays the first of the videos in view, muted, while the screen is in front. */
export function usePlayback(visibleVideoIds: string[]): Playback {
  const isAppInFront = useSyncExternalStore(
    onAppStateChange,
    () => AppState.currentState !== 'background',
  );
  const isInFront = useIsFocused() && isAppInFront;
  const inView = isInFront ? visibleVideoIds : [];
  const autoplayedId = useReducedMotion() ? undefined : inView[0];
  const [state, setState] = useState(startOf(autoplayedId));

  const view = `${isInFront} ${inView.join()}`;
  const [seenView, setSeenView] = useState(view);
  if (view !== seenView) {
    setSeenView(view);
    if (!inView.includes(state.videoId ?? '')) setState(startOf(autoplayedId));
  }

  const isLive = (videoId: string): boolean => state.videoId === videoId && !state.hasFailed;
  return {
    ...state,
    togglePlaying: (id) =>
      setState(isLive(id) ? { ...state, isPaused: !state.isPaused } : startOf(id)),
    toggleSound: (id) =>
      setState(
        isLive(id) ? { ...state, isMuted: !state.isMuted } : { ...startOf(id), isMuted: false },
      ),
    onStop: (reason) => setState({ ...state, isPaused: true, hasFailed: reason === 'failed' }),
  };
}
