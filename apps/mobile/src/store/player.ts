import type { Track } from '@social-gym/domain/music';
import { create } from 'zustand';

/** What the mini player needs. The rest is in `playback.ts`, which loads with the Music screen. */
export interface NowPlaying {
  track: Track;
  /** True from the tap on, so also while the track is loading. */
  isPlaying: boolean;
  /** Why the track stopped. `toggle` tries it again. */
  problem: string | null;
  toggle(): void;
  next(): void;
}

export const usePlayer = create<NowPlaying | null>(() => null);

/** Kept apart, so that progress renders only what shows it. Null while the track is loading. */
export const usePosition = create<number | null>(() => null);
