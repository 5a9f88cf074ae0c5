import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, parse } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { textSchema } from '@social-gym/domain/api';
import type { Genre } from '@social-gym/domain/music';

import type { Context } from '../../context';
import { builtInFiles, builtInKey, builtInTracks, findBuiltInTrack } from './music.built-in';
import { coverFrom, readOperatorFile, readSound, type Sound } from './music.inspect';
import { deleteTrack, findAddedTracks, insertTrack, type TrackRow } from './music.queries';
import { addedKey } from './music.service';

const titleSchema = textSchema('The title', 80, 1);

export interface NewTrack {
  genre: Genre;
  title?: string;
  /** The path of a picture. */
  art?: string;
}

async function chooseCover({ taggedCover }: Sound, { genre, art }: NewTrack): Promise<Buffer> {
  if (art !== undefined) {
    const cover = await coverFrom(await readOperatorFile(art));
    if (!cover) throw new Error(`${art} is not a JPEG, PNG or WebP picture.`);
    return cover;
  }
  const tagged = taggedCover?.length ? await coverFrom(taggedCover) : null;
  const { id } = builtInTracks.find((track) => track.genre === genre)!;
  return tagged ?? buffer(await builtInFiles.read(builtInKey(id, 'art.webp')));
}

/** The store takes files over, so it is given a copy and the operator keeps the original. */
async function putBytes({ files }: Context, key: string, bytes: Buffer): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'social-gym-track-'));
  try {
    await writeFile(join(folder, 'file'), bytes);
    await files.putFile(key, join(folder, 'file'));
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

function removeFiles({ files }: Context, { id, audioFile }: TrackRow): Promise<void> {
  return files.remove([addedKey(id, audioFile), addedKey(id, 'art.webp')]);
}

export async function addTrack(context: Context, path: string, given: NewTrack): Promise<TrackRow> {
  const sound = await readSound(path);
  const title = titleSchema.safeParse(
    given.title ?? (sound.taggedTitle?.trim() || parse(path).name),
  );
  if (!title.success) throw new Error(`${title.error.issues[0]?.message} Set it with --title.`);
  const cover = await chooseCover(sound, given);

  const track: TrackRow = {
    id: randomUUID(),
    title: title.data,
    genre: given.genre,
    durationSec: sound.durationSec,
    sizeBytes: sound.bytes.length,
    audioFile: sound.audioFile,
    addedAt: context.now().toISOString(),
  };
  try {
    await putBytes(context, addedKey(track.id, track.audioFile), sound.bytes);
    await putBytes(context, addedKey(track.id, 'art.webp'), cover);
    await insertTrack(context.db, track);
  } catch (error) {
    await removeFiles(context, track).catch(() => {});
    throw error;
  }
  return track;
}

export async function removeTrack(context: Context, id: string): Promise<TrackRow> {
  if (findBuiltInTrack(id)) throw new Error(`${id} is built in, and cannot be removed.`);
  const track = await deleteTrack(context.db, id);
  if (!track) throw new Error(`There is no track ${id}. "track list" shows the ids.`);
  await removeFiles(context, track);
  return track;
}

export async function allTracks(context: Context): Promise<TrackRow[]> {
  return [...builtInTracks, ...(await findAddedTracks(context.db, {}))];
}
