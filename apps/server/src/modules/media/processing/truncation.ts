import { type FileHandle, open } from 'node:fs/promises';

const ESSENTIAL_BOXES = ['moov', 'moof', 'mdat', 'meta'];
const EBML_ID_BYTES = 4;

/**
 * Whether a container declares more bytes than the file holds. The demuxer stops quietly at the end
 * of such a file, which would post half a lift.
 */
export async function isCutShort(path: string, format: 'mp4' | 'heic' | 'webm'): Promise<boolean> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    return await (format === 'webm' ? segmentOverruns : boxOverruns)(file, size);
  } finally {
    await file.close();
  }
}

async function boxOverruns(file: FileHandle, size: number): Promise<boolean> {
  for (let position = 0; position < size;) {
    const header = await readHeader(file, position);
    const shortLength = header.readUInt32BE(0);
    const length = shortLength === 1 ? Number(header.readBigUInt64BE(8)) : shortLength;
    // A length of 0 means "to the end of the file".
    if (length < 8) return false;
    position += length;
    // Cameras append trailers of their own, which need not be boxes.
    if (position > size) return ESSENTIAL_BOXES.includes(header.toString('latin1', 4, 8));
  }
  return false;
}

/** A WebM file is a header and then a segment. A live recording leaves the segment's length open. */
async function segmentOverruns(file: FileHandle, size: number): Promise<boolean> {
  const headerEnd = await elementEnd(file, 0);
  const segmentEnd = headerEnd && (await elementEnd(file, headerEnd));
  return segmentEnd !== null && segmentEnd > size;
}

async function elementEnd(file: FileHandle, position: number): Promise<number | null> {
  const bits = (await readHeader(file, position)).readBigUInt64BE(EBML_ID_BYTES);
  // The leading zeros give the width of the length, and all ones mean that it is unknown.
  const width = 65 - bits.toString(2).length;
  if (width > 8) return null;
  const allOnes = (1n << BigInt(7 * width)) - 1n;
  const length = (bits >> BigInt(64 - 8 * width)) & allOnes;
  return length === allOnes ? null : position + EBML_ID_BYTES + width + Number(length);
}

async function readHeader(file: FileHandle, position: number): Promise<Buffer> {
  return (await file.read({ buffer: Buffer.alloc(16), position })).buffer;
}
