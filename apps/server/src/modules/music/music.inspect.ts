import { readFile, stat } from 'node:fs/promises';

import { ALL_FORMATS, BufferSource, Input, MP3, MP4 } from 'mediabunny';
import sharp from 'sharp';

import { isCutShort } from '../media/processing/truncation';
import type { TrackRow } from './music.queries';

const MAX_FILE_MB = 100;
const COVER_EDGE = 512;
const ADVICE =
  'Every phone plays MP3, and AAC in an .m4a file. To convert: ffmpeg -i FILE -vn -ac 2 -c:a aac track.m4a';

export interface Sound extends Pick<TrackRow, 'audioFile' | 'durationSec'> {
  bytes: Buffer;
  taggedTitle?: string;
  taggedCover?: Uint8Array;
}

export async function readOperatorFile(path: string): Promise<Buffer> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new Error(`There is no file at ${path}.`);
  if (file.size === 0) throw new Error(`${path} is empty.`);
  if (file.size > MAX_FILE_MB * 2 ** 20) throw new Error(`${path} is over ${MAX_FILE_MB} MB.`);
  return readFile(path);
}

/** The sound, or the reason why a phone could not play it. */
async function examine(input: Input, path: string): Promise<Omit<Sound, 'bytes'> | string> {
  const format = await input.getFormat();
  if (format === MP4 && (await isCutShort(path, 'mp4'))) return 'is cut short';
  if (await input.getPrimaryVideoTrack()) return 'is a video';
  const audio = await input.getPrimaryAudioTrack();
  if (!audio) return 'holds no sound';

  const codec = await audio.getCodec();
  if (format !== MP3 && !(format === MP4 && codec === 'aac')) {
    return `holds ${codec ?? 'an unknown codec'} in ${format.name}`;
  }
  const durationSec = Math.round(await audio.computeDuration());
  if (durationSec < 1) return 'is shorter than a second';

  const { title, images } = await input.getMetadataTags();
  const audioFile = format === MP3 ? 'audio.mp3' : 'audio.m4a';
  return { audioFile, durationSec, taggedTitle: title, taggedCover: images?.[0]?.data };
}

export async function readSound(path: string): Promise<Sound> {
  const bytes = await readOperatorFile(path);
  const input = new Input({ source: new BufferSource(bytes), formats: ALL_FORMATS });
  const found = await examine(input, path).catch(() => 'is damaged, or is not a sound file');
  input.dispose();
  if (typeof found === 'string') throw new Error(`${path} ${found}. ${ADVICE}`);
  return { ...found, bytes };
}

/** Null if the bytes are not a picture. */
export function coverFrom(picture: Uint8Array): Promise<Buffer | null> {
  return sharp(picture)
    .autoOrient()
    .resize(COVER_EDGE, COVER_EDGE)
    .webp()
    .toBuffer()
    .catch(() => null);
}
