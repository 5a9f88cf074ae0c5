import type { Track } from '@social-gym/domain/music';
import { create } from 'zustand';

import { messageOf } from '@/data/api-failure';
import { createSavedStore } from '@/data/saved-store';
import { freshAudioUrl } from '@/data/tracks';
import { userStorage } from '@/data/user-storage';
import type { OpenFile } from '@/services/draft-files';
import { trackFilesOf, type TrackFiles } from '@/services/track-files';

import { useSession } from './session';

type Transfer = { cancel(): void } | { problem: string };

/** Whole tracks and not ids, so that they are listed even after the cached library has gone. */
export const useDownloads = createSavedStore<{ tracks: Track[] }>('downloads', { tracks: [] });

/** The downloads that are under way or have failed, by track id. */
export const useTransfers = create<Record<string, Transfer | undefined>>(() => ({}));

useSession.subscribe(({ phase }) => {
  if (phase === 'signedIn') return;
  for (const transfer of Object.values(useTransfers.getState())) {
    if (transfer && 'cancel' in transfer) transfer.cancel();
  }
  useTransfers.setState({}, true);
});

const ownFiles = (): TrackFiles => trackFilesOf(userStorage().userId);

/** iOS tells a file's format by its extension. */
function fileNameOf({ id, audioUrl }: Track): string {
  return `${id}.${audioUrl.split('?')[0]?.split('.').pop()}`;
}

function record(track: Track, isKept: boolean): void {
  const others = useDownloads.getState().tracks.filter(({ id }) => id !== track.id);
  useDownloads.setState({ tracks: isKept ? [...others, track] : others });
}

export function isDownloaded({ id }: Track, { tracks } = useDownloads.getState()): boolean {
  return tracks.some((track) => track.id === id);
}

async function transfer(track: Track, files: TrackFiles, signal: AbortSignal): Promise<void> {
  const url = await freshAudioUrl(track);
  if (signal.aborted) return;
  const size = await files.download(fileNameOf(track), url, signal).catch(() => null);
  if (size === track.sizeBytes && !signal.aborted) return record(track, true);
  await files.remove(fileNameOf(track));
  throw new Error('The connection broke off, or this device is full.');
}

export async function downloadTrack(track: Track): Promise<void> {
  const show = (state?: Transfer): void => useTransfers.setState({ [track.id]: state });
  const request = new AbortController();
  show({
    cancel() {
      request.abort();
      show();
    },
  });
  const failure = await transfer(track, ownFiles(), request.signal).then(
    () => undefined,
    (error) => ({ problem: `Not downloaded. ${messageOf(error)}` }),
  );
  if (!request.signal.aborted) show(failure);
}

export async function removeDownload(track: Track): Promise<void> {
  await ownFiles().remove(fileNameOf(track));
  record(track, false);
}

/** Null if the track has to be streamed. A download that the system has cleared is forgotten. */
export async function openDownload(track: Track): Promise<OpenFile | null> {
  if (!isDownloaded(track)) return null;
  const file = await ownFiles().open(fileNameOf(track));
  if (!file) record(track, false);
  return file;
}
