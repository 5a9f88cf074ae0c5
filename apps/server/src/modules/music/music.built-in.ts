import { readFileSync, statSync } from 'node:fs';
import { extname, join } from 'node:path';

import type { Track, TrackFile } from '@social-gym/domain/music';

import { openFileStore } from '../../files/store';
import { serverRoot } from '../../paths';
import type { TrackRow } from './music.queries';

const directory = join(serverRoot, 'assets', 'music');

export const builtInFiles = openFileStore({ directory });

export function builtInKey(id: string, file: TrackFile): string {
  return id + extname(file);
}

const listed = JSON.parse(readFileSync(join(directory, 'tracks.json'), 'utf8')) as Pick<
  Track,
  'id' | 'title' | 'genre' | 'durationSec'
>[];

export const builtInTracks = listed.map((track, index): TrackRow => ({
  ...track,
  audioFile: 'audio.m4a',
  sizeBytes: statSync(join(directory, builtInKey(track.id, 'audio.m4a'))).size,
  // Dated to 1970, they keep their order and page before all that was added.
  addedAt: new Date(index).toISOString(),
}));

export function findBuiltInTrack(id: string): TrackRow | undefined {
  return builtInTracks.find((track) => track.id === id);
}
