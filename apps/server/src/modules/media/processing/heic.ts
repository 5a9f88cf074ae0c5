import { readFile } from 'node:fs/promises';

import { damaged, enforceLimits } from './refusal';
import { isCutShort } from './truncation';

export interface RgbaPixels {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** What `decode.all` returns. The package's published types leave out the sizes and `dispose`. */
interface HeicImages extends Array<{
  width: number;
  height: number;
  decode(): Promise<RgbaPixels>;
}> {
  dispose(): void;
}

/** sharp's own build has no HEVC decoder. The pixels come out upright. */
export async function decodeHeic(path: string): Promise<RgbaPixels> {
  if (await isCutShort(path, 'heic')) throw damaged('photo');
  // Loaded on demand: a thread that only remuxes videos need not compile the decoder.
  const { default: decode } = await import('heic-decode');
  const images = (await decode.all({ buffer: await readFile(path) })) as HeicImages;
  try {
    const [image] = images;
    if (!image) throw damaged('photo');
    enforceLimits({ mediaType: 'photo', width: image.width, height: image.height });
    return await image.decode();
  } finally {
    images.dispose();
  }
}
