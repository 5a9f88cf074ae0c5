import { createWriteStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';

import { MAX_MEDIA_BYTES, OVERSIZE_UPLOAD } from '@social-gym/domain/media';
import type { FastifyRequest } from 'fastify';

import { ApiError, invalid } from '../../http/errors';

export interface ReceivedFiles {
  filePath: string;
  posterPath?: string;
}

const PARTS_RULE = 'Send multipart/form-data with one part called file, and at most one poster.';
/** Room for the headers of the parts. */
const ENVELOPE_BYTES = 64 * 1024;

const oversize = (): ApiError => new ApiError(413, OVERSIZE_UPLOAD.code, OVERSIZE_UPLOAD.message);

async function writeParts(
  request: FastifyRequest,
  folder: string,
  maxBytes: number,
): Promise<ReceivedFiles> {
  const paths: Record<string, string> = {};
  const limits = { fileSize: maxBytes, fieldSize: 1024, parts: 10 };
  for await (const { fieldname, file } of request.files({ limits, throwFileSizeLimit: false })) {
    if (!['file', 'poster'].includes(fieldname) || paths[fieldname]) {
      throw invalid('file', PARTS_RULE);
    }
    const path = join(folder, fieldname);
    file.once('limit', () => file.destroy(oversize()));
    await pipeline(file, createWriteStream(path));
    if (file.truncated) throw oversize();
    paths[fieldname] = path;
    if (fieldname === 'poster' && file.bytesRead > MAX_MEDIA_BYTES.photo) throw oversize();
  }
  if (!paths.file) throw invalid('file', PARTS_RULE);
  return { filePath: paths.file, posterPath: paths.poster };
}

/** Streams an upload's parts into a folder. A file over `maxBytes` is refused as soon as known. */
export async function receiveFiles(
  request: FastifyRequest,
  folder: string,
  maxBytes: number,
): Promise<ReceivedFiles> {
  if (!request.isMultipart()) throw invalid('file', PARTS_RULE);
  const announcedBytes = Number(request.headers['content-length']);
  if (announcedBytes > maxBytes + MAX_MEDIA_BYTES.photo + ENVELOPE_BYTES) throw oversize();
  try {
    // The parser would wait for ever on a request whose client left before it was attached.
    if (request.raw.destroyed) throw new Error('The client has gone.');
    return await writeParts(request, folder, maxBytes);
  } catch (error) {
    // A client reads the answer only once it has sent the rest, so the rest is let run out.
    request.raw.unpipe().resume();
    const isDiskFailure = (error as NodeJS.ErrnoException).syscall !== undefined;
    if (error instanceof ApiError || isDiskFailure) throw error;
    throw invalid('file', `The upload is cut short or malformed. ${PARTS_RULE}`);
  }
}
