import { advanceQueue, GENRE_NAMES, startQueue } from '@social-gym/domain/music';
import type { Queue, Track } from '@social-gym/domain/music';

import { messageOf } from '@/data/api-failure';
import { isOffline, useConnection } from '@/data/connection';
import { createSavedStore } from '@/data/saved-store';
import { freshAudioUrl } from '@/data/tracks';
import { useAudioFocus } from '@/services/audio-focus';
import { openAudioOutput } from '@/services/audio-output';
import type { AudioOutput } from '@/services/audio-output.types';
import type { OpenFile } from '@/services/draft-files';

import { isDownloaded, openDownload } from './downloads';
import { currentRefusal, useAccount } from './me';
import { usePlayer, usePosition, type NowPlaying } from './player';
import { useSession } from './session';

export const useShuffle = createSavedStore('shuffle', { isShuffled: false });

/** One go at playing one track. Work that finds a newer one in its place gives up. */
interface Attempt {
  /** The track came up in the queue, so another will do if it cannot be reached. */
  isAutomatic: boolean;
  fromSec: number;
  streamUrl: string;
  file?: OpenFile | null;
  isLoaded?: boolean;
}

let output: AudioOutput | null = null;
let queue: Queue<Track> | null = null;
let attempt: Attempt | null = null;
let isHeldForVideo = false;

function update(change: Partial<NowPlaying>): void {
  const now = usePlayer.getState();
  const keys = Object.keys(change) as (keyof NowPlaying)[];
  if (now && keys.some((key) => now[key] !== change[key])) usePlayer.setState(change);
}

function canPlay(track: Track): boolean {
  return isDownloaded(track) || !isOffline(useConnection.getState());
}

function stop(): void {
  output?.close();
  attempt?.file?.close();
  output = queue = attempt = null;
  isHeldForVideo = false;
  usePlayer.setState(null, true);
  usePosition.setState(null, true);
}

function stopUnlessEntitled(): void {
  const isSignedIn = useSession.getState().phase === 'signedIn';
  if (queue && (!isSignedIn || currentRefusal('subscriber'))) stop();
}

function setPlaying(isPlaying: boolean): void {
  update({ isPlaying });
  if (!isPlaying) output?.pause();
  else if (attempt?.isLoaded) output?.play();
}

/** Players do not say why they failed, so the server is asked. An expired link heals here. */
async function recover(): Promise<void> {
  if (!attempt?.isLoaded || !queue) return;
  const [failed, { current: track, items }] = [attempt, queue];
  failed.isLoaded = false;
  failed.fromSec = usePosition.getState() ?? failed.fromSec;
  try {
    if (failed.file) throw new Error('Its download is damaged. Remove it and download it again.');
    const streamUrl = await freshAudioUrl(track);
    if (streamUrl === failed.streamUrl) throw new Error('The stream broke off.');
    if (failed === attempt) await load({ ...failed, streamUrl });
  } catch (error) {
    if (failed !== attempt) return;
    const isWanted = failed.isAutomatic && usePlayer.getState()?.isPlaying;
    if (isWanted && !canPlay(track) && items.some(canPlay)) return next();
    setPlaying(false);
    update({ problem: `${track.title} cannot be played. ${messageOf(error)}` });
  }
}

function openOutput(): AudioOutput {
  return openAudioOutput({
    onProgress(positionSec) {
      if (attempt?.isLoaded) usePosition.setState(positionSec, true);
      // A subscription also ends by the clock alone.
      stopUnlessEntitled();
    },
    onPlayingChange: (isPlaying) => attempt?.isLoaded && update({ isPlaying }),
    onEnd: () => attempt?.isLoaded && next(),
    onFailure: recover,
    onNext: next,
  });
}

async function load(fresh: Attempt): Promise<void> {
  const track = queue!.current;
  attempt?.file?.close();
  attempt = fresh;
  fresh.file = await openDownload(track).catch(() => null);
  if (fresh !== attempt) return fresh.file?.close();

  const { title, genre, artUrl: artworkUrl } = track;
  const uri = fresh.file?.uri ?? fresh.streamUrl;
  output ??= openOutput();
  output.load({ uri, title, artist: GENRE_NAMES[genre], artworkUrl }, fresh.fromSec);
  fresh.isLoaded = true;
  setPlaying(usePlayer.getState()!.isPlaying);
}

function start(from: Queue<Track>, { isAutomatic = false, fromSec = 0 } = {}): void {
  queue = from;
  isHeldForVideo = false;
  usePlayer.setState({ track: from.current, isPlaying: true, problem: null, toggle, next }, true);
  usePosition.setState(fromSec || null, true);
  void load({ isAutomatic, fromSec, streamUrl: from.current.audioUrl });
}

/** Plays the track, and after it the rest of the list that it was chosen from. */
export function playTrack(current: Track, items: Track[]): void {
  start(startQueue({ items, current, ...useShuffle.getState() }));
}

/** Plays the list from its first track that can be played, or from any such when shuffled. */
export function playList(items: Track[]): void {
  const choices = items.some(canPlay) ? items.filter(canPlay) : items;
  const at = useShuffle.getState().isShuffled ? Math.floor(Math.random() * choices.length) : 0;
  playTrack(choices[at]!, items);
}

function toggle(): void {
  const now = usePlayer.getState();
  isHeldForVideo = false;
  if (queue && now?.problem) start(queue, { fromSec: attempt?.fromSec });
  else if (now) setPlaying(!now.isPlaying);
}

function next(): void {
  if (queue) start(advanceQueue(queue, canPlay), { isAutomatic: true });
}

export function seekTo(positionSec: number): void {
  if (!attempt) return;
  usePosition.setState(positionSec, true);
  attempt.fromSec = positionSec;
  if (attempt.isLoaded) output?.seek(positionSec);
}

export function toggleShuffle(): void {
  const isShuffled = !useShuffle.getState().isShuffled;
  useShuffle.setState({ isShuffled });
  if (queue) queue = startQueue({ ...queue, isShuffled });
}

function followVideo(): void {
  const { isVideoAudible, hasVideo } = useAudioFocus.getState();
  const isPlaying = usePlayer.getState()?.isPlaying ?? false;
  if (isVideoAudible) {
    isHeldForVideo ||= isPlaying;
    if (isPlaying) setPlaying(false);
  } else if (isHeldForVideo || (isPlaying && !hasVideo)) {
    isHeldForVideo = false;
    // Playing also sets the audio mode again, which even a muted video changes.
    setPlaying(true);
  }
}

useSession.subscribe(stopUnlessEntitled);
useAccount.subscribe(stopUnlessEntitled);
// Waiting a moment lets one video hand over to the next without a blip of music.
useAudioFocus.subscribe(() => void Promise.resolve().then(followVideo));
