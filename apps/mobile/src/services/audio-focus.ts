import { create } from 'zustand';

interface AudioFocus {
  /** A Wall video is playing with sound, so the music should wait. */
  isVideoAudible: boolean;
  /**
   * A video player exists. On iOS even a muted one sets the shared audio session to mix, which
   * takes the music off the lock screen, so the audio mode has to be set again once it has gone.
   */
  hasVideo: boolean;
}

export const useAudioFocus = create<AudioFocus>(() => ({ isVideoAudible: false, hasVideo: false }));

/** Tells of the one video that is playing. Returns a function to call when it stops. */
export function announceVideo(isVideoAudible: boolean): () => void {
  useAudioFocus.setState({ isVideoAudible, hasVideo: true });
  return () => useAudioFocus.setState({ isVideoAudible: false, hasVideo: false });
}
