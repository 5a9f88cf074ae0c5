import type { AudioMetadata, AudioMode, AudioPlayerOptions, AudioStatus } from 'expo-audio';

/** A stand-in for expo-audio's native player. The test says what the system reports. */
export class FakePlayer {
  uri: string | null = null;
  playing = false;
  isLoaded = false;
  currentTime = 0;
  isReleased = false;
  lockScreen: AudioMetadata | null = null;
  lockScreenActivations = 0;
  listener: ((status: Partial<AudioStatus>) => void) | null = null;

  constructor(readonly options: AudioPlayerOptions) {}

  report(status: Partial<AudioStatus> = {}): void {
    Object.assign(this, { isLoaded: true }, status);
    const { isLoaded, currentTime, playing } = this;
    const timeControlStatus = playing ? 'playing' : 'paused';
    this.listener?.({ isLoaded, currentTime, playing, timeControlStatus, ...status });
  }

  addListener(_event: string, listener: FakePlayer['listener']): { remove(): void } {
    this.listener = listener;
    return { remove: () => void (this.listener = null) };
  }

  replace = ({ uri }: { uri: string }): void =>
    void Object.assign(this, { uri, isLoaded: false, currentTime: 0 });
  play = (): void => void (this.playing = true);
  pause = (): void => void (this.playing = false);
  seekTo = async (seconds: number): Promise<void> => void (this.currentTime = seconds);
  setActiveForLockScreen = (isActive: boolean, metadata: AudioMetadata): void => {
    this.lockScreen = isActive ? metadata : null;
    this.lockScreenActivations += 1;
  };
  updateLockScreenMetadata = (metadata: AudioMetadata): void => {
    this.lockScreen &&= metadata;
  };
  clearLockScreenControls = (): void => void (this.lockScreen = null);
  remove = (): void => {};
  release = (): void => void (this.isReleased = true);
}

export const system = { players: [] as FakePlayer[], mode: null as Partial<AudioMode> | null };

export function createAudioPlayer(_source: null, options: AudioPlayerOptions): FakePlayer {
  const player = new FakePlayer(options);
  system.players.push(player);
  return player;
}

export async function setAudioModeAsync(mode: Partial<AudioMode>): Promise<void> {
  system.mode = mode;
}
