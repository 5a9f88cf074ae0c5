import { createAudioPlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';
import { AppState, Platform } from 'react-native';

import type { AudioListener, AudioOutput } from './audio-output.types';

/** Only sound that does not mix gets the lock screen. A video player can undo this on iOS. */
function claimAudio(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

export function openAudioOutput(listener: AudioListener): AudioOutput {
  // iOS would end the audio session with each track, and a locked app may not begin a new one.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let isOnLockScreen = false;
  let isWanted = false;
  let pendingSeekSec: number | null = null;

  function seek(positionSec: number): void {
    pendingSeekSec = player.isLoaded ? null : positionSec;
    if (pendingSeekSec === null) player.seekTo(positionSec).catch(() => {});
  }

  // These events reach JavaScript on a locked phone, where its timers do not run.
  function follow(status: AudioStatus): void {
    if (status.error) return listener.onFailure();
    if (status.didJustFinish) return listener.onEnd();
    // Until there is sound to play, both systems report a wanted track as not playing.
    if (!status.isLoaded || status.isBuffering) return;
    // A late report about the track before.
    if (!player.isLoaded) return;
    if (pendingSeekSec !== null) return seek(pendingSeekSec);
    listener.onProgress(status.currentTime);
    listener.onPlayingChange(status.timeControlStatus !== 'paused');
  }

  const subscriptions = [
    player.addListener('playbackStatusUpdate', follow),
    AppState.addEventListener('change', (state) => {
      if (state !== 'active' && player.playing) claimAudio().catch(() => {});
    }),
  ];

  return {
    load({ uri, ...metadata }, fromSec) {
      // Otherwise iOS starts the new track when it is ready, even if it was paused meanwhile.
      if (Platform.OS === 'ios') player.pause();
      pendingSeekSec = fromSec || null;
      player.replace({ uri });
      // Android needs this to play on when locked. iOS adds its handlers again on each call.
      if (isOnLockScreen) player.updateLockScreenMetadata(metadata);
      else player.setActiveForLockScreen(true, metadata);
      isOnLockScreen = true;
    },
    play() {
      isWanted = true;
      claimAudio()
        .then(() => isWanted && player.play())
        // The system refuses during a phone call.
        .catch(() => listener.onPlayingChange(false));
    },
    pause() {
      isWanted = false;
      player.pause();
    },
    seek,
    close() {
      isWanted = false;
      subscriptions.forEach((subscription) => subscription.remove());
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
