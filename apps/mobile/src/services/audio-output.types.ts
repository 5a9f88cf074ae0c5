export interface Sound {
  uri: string;
  title: string;
  artist: string;
  artworkUrl: string;
}

export interface AudioListener {
  onProgress(positionSec: number): void;
  /** Also tells of what the lock screen, headphones and phone calls do. */
  onPlayingChange(isPlaying: boolean): void;
  onEnd(): void;
  onFailure(): void;
  /** The system's own "next" control, where it has one. */
  onNext(): void;
}

/** The device's one music player, with its place on the lock screen. */
export interface AudioOutput {
  /** Replaces what was loaded. `play` or `pause` must follow. */
  load(sound: Sound, fromSec: number): void;
  play(): void;
  pause(): void;
  seek(positionSec: number): void;
  close(): void;
}
