import type { AudioListener, AudioOutput } from './audio-output.types';

/**
 * One element plays every track, since Safari lets only an element that a tap started go on by
 * itself. expo-audio makes a new one per track, and has no "next" for the Media Session.
 */
export function openAudioOutput(listener: AudioListener): AudioOutput {
  const audio = document.body.appendChild(new Audio());
  const session = navigator.mediaSession as MediaSession | undefined;
  const closing = new AbortController();
  const on = (event: keyof HTMLMediaElementEventMap, handle: () => void): void =>
    audio.addEventListener(event, handle, { signal: closing.signal });
  // The element also pauses at the end of a track, which is not the lifter's wish.
  const tellPlaying = (): void => void (audio.ended || listener.onPlayingChange(!audio.paused));

  on('timeupdate', () => audio.readyState > 0 && listener.onProgress(audio.currentTime));
  on('play', tellPlaying);
  on('pause', tellPlaying);
  on('ended', listener.onEnd);
  on('error', listener.onFailure);

  const output: AudioOutput = {
    load({ uri, title, artist, artworkUrl }, fromSec) {
      audio.src = uri;
      audio.currentTime = fromSec;
      if (!session) return;
      session.metadata = new MediaMetadata({ title, artist, artwork: [{ src: artworkUrl }] });
    },
    play() {
      audio.play().catch(({ name }: DOMException) => {
        // The other causes are a change of track, and failures that the error event reports.
        if (name === 'NotAllowedError') listener.onPlayingChange(false);
      });
    },
    pause: () => audio.pause(),
    seek(positionSec) {
      audio.currentTime = positionSec;
    },
    close() {
      closing.abort();
      audio.removeAttribute('src');
      audio.load();
      audio.remove();
      for (const [action] of actions) session?.setActionHandler(action, null);
      if (session) session.metadata = null;
    },
  };

  const actions: [MediaSessionAction, MediaSessionActionHandler][] = [
    ['play', output.play],
    ['pause', output.pause],
    ['nexttrack', listener.onNext],
    ['seekto', ({ seekTime = 0 }) => output.seek(seekTime)],
  ];
  for (const [action, handle] of actions) session?.setActionHandler(action, handle);
  return output;
}
