import { readFile } from 'node:fs/promises';

import createLibheif from 'libheif-js/libheif-wasm/libheif-bundle.mjs';

/** One picture that several threads decode together, each taking the next tile that is left. */
export interface HeicTask {
  path: string;
  /** Upright. */
  width: number;
  height: number;
  channels: 3 | 4;
  /** These two lie in shared memory. */
  pixels: Uint8Array;
  nextTile: Int32Array;
}

/** A part of the picture: where it starts, which may be outside, and the call that decodes it. */
interface Tile {
  left: number;
  top: number;
  decode(error: number, image: number): void;
}

// libheif's JavaScript wrapper decodes only whole pictures, so this calls its C API.
const heif = createLibheif({ print: () => undefined, printErr: () => undefined });
const COLORSPACE_RGB = 1;
const CHROMA_BY_CHANNELS = { 3: 10, 4: 11 };
const CHANNEL_INTERLEAVED = 10;
const errorPointer = heif._malloc(16);
const resultPointer = heif._malloc(128);

/** Makes a call that fills in an error and a result, and returns the result's first words. */
function call(work: (error: number, result: number) => void): number[] {
  work(errorPointer, resultPointer);
  if (heif.HEAP32[errorPointer / 4] !== 0) throw new Error('libheif refused the file.');
  return [...heif.HEAPU32.subarray(resultPointer / 4, resultPointer / 4 + 9)];
}

function tilesOf(handle: number, { width, height, channels }: HeicTask): Tile[] {
  const format = [COLORSPACE_RGB, CHROMA_BY_CHANNELS[channels], 0] as const;
  const uncropped =
    heif._heif_image_handle_get_ispe_width(handle) *
    heif._heif_image_handle_get_ispe_height(handle);
  // Tiles are decoded without the picture's crop and transparency.
  if (uncropped !== width * height || channels === 4) {
    const decode: Tile['decode'] = (error, image) =>
      heif._heif_decode_image(error, handle, image, ...format);
    return [{ left: 0, top: 0, decode }];
  }

  const [, columns = 0, rows = 0, tileWidth = 0, tileHeight = 0, , , topOffset, leftOffset] = call(
    (error, tiling) => heif._heif_image_handle_get_image_tiling(error, handle, 1, tiling),
  );
  // A turn can bring the grid's padding to the top or left. libheif names the side, but not its size.
  const left = leftOffset ? width - columns * tileWidth : 0;
  const top = topOffset ? height - rows * tileHeight : 0;
  return Array.from({ length: columns * rows }, (_, index) => {
    const [x, y] = [index % columns, Math.floor(index / columns)];
    return {
      left: left + x * tileWidth,
      top: top + y * tileHeight,
      decode: (error, image) =>
        heif._heif_image_handle_decode_image_tile(error, handle, image, ...format, x, y),
    };
  });
}

function draw({ left, top, decode }: Tile, { pixels, width, height, channels }: HeicTask): void {
  const [image = 0] = call(decode);
  const plane = heif._heif_image_get_plane_readonly(image, CHANNEL_INTERLEAVED, resultPointer);
  const stride: number = heif.HEAP32[resultPointer / 4];
  const right = Math.min(width, left + heif._heif_image_get_width(image, CHANNEL_INTERLEAVED));
  const bottom = Math.min(height, top + heif._heif_image_get_height(image, CHANNEL_INTERLEAVED));
  const x = Math.max(0, left);
  for (let y = Math.max(0, top); y < bottom; y += 1) {
    const start = plane + (y - top) * stride + (x - left) * channels;
    const row = heif.HEAPU8.subarray(start, start + (right - x) * channels);
    pixels.set(row, (y * width + x) * channels);
  }
  heif._heif_image_release(image);
}

export async function decodeTiles(task: HeicTask): Promise<void> {
  const file = await readFile(task.path);
  const bytes = heif._malloc(file.length);
  const context = heif._heif_context_alloc();
  let handle = 0;
  try {
    heif.HEAPU8.set(file, bytes);
    call((error) => heif._heif_context_read_from_memory(error, context, bytes, file.length, 0));
    [handle = 0] = call((error, result) =>
      heif._heif_context_get_primary_image_handle(error, context, result),
    );
    const tiles = tilesOf(handle, task);
    for (let tile; (tile = tiles[Atomics.add(task.nextTile, 0, 1)]);) draw(tile, task);
  } finally {
    heif._heif_image_handle_release(handle);
    heif._heif_context_free(context);
    heif._free(bytes);
  }
}
