import { fillPath, type Page, type PageQuery } from '@social-gym/domain/api';
import { musicApi, type Genre, type Track, type TrackFile } from '@social-gym/domain/music';

import type { Context } from '../../context';
import type { StoredFile } from '../../files/send';
import type { FileStore } from '../../files/store';
import { readCursor, timeAndId, toPage } from '../../http/cursor';
import { notFound } from '../../http/errors';
import { isSignedLink, signedLink, type LinkHolder, type LinkProof } from '../../http/signed-links';
import { requireAccess } from '../../middlewares/authenticate';
import { builtInFiles, builtInKey, builtInTracks, findBuiltInTrack } from './music.built-in';
import { findAddedTrack, findAddedTracks, findStanding } from './music.queries';

const CONTENT_TYPES: Record<TrackFile, string> = {
  'audio.m4a': 'audio/mp4',
  'audio.mp3': 'audio/mpeg',
  'art.webp': 'image/webp',
};

export function addedKey(id: string, file: TrackFile): string {
  return `music/${id}/${file}`;
}

function linkPath(id: string, file: TrackFile): string {
  return fillPath(musicApi.file.path, { id, file });
}

export async function listTracks(
  context: Context,
  viewer: LinkHolder,
  { genre, cursor, limit }: PageQuery & { genre?: Genre },
): Promise<Page<Track>> {
  const after = readCursor(cursor, timeAndId);
  const builtIn = builtInTracks.filter(
    (track) => (!genre || track.genre === genre) && (!after || track.addedAt > after[0]),
  );
  const added = await findAddedTracks(context.db, { genre, after, limit: limit + 1 });
  return toPage(
    [...builtIn, ...added],
    limit,
    ({ addedAt, id }) => [addedAt, id],
    (track) => ({
      ...track,
      audioUrl: signedLink(context, viewer, linkPath(track.id, track.audioFile)),
      artUrl: signedLink(context, viewer, linkPath(track.id, 'art.webp')),
    }),
  );
}

/** A link works only while its holder is a subscriber, whatever its date. */
export async function openTrackLink(
  context: Context,
  { id, file }: { id: string; file: TrackFile },
  proof: LinkProof,
): Promise<StoredFile & { store: FileStore }> {
  const holder =
    isSignedLink(context, linkPath(id, file), proof) &&
    (await findStanding(context.db, proof.viewer));
  if (!holder) throw notFound('track');
  requireAccess(context, holder, 'subscriber');

  const headers = { contentType: CONTENT_TYPES[file], cacheControl: 'private, max-age=3600' };
  if (findBuiltInTrack(id)) return { ...headers, store: builtInFiles, key: builtInKey(id, file) };
  if (!(await findAddedTrack(context.db, id))) throw notFound('track');
  return { ...headers, store: context.files, key: addedKey(id, file) };
}
