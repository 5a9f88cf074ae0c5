import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import type { ErrorBody } from '@social-gym/domain/api';
import type { FastifyReply, FastifyRequest } from 'fastify';

import { type ByteRange, type FileStore, MissingFileError } from './file-store';

export interface StoredFile {
  /** Clients cache by key and size, so changed content needs a new key. */
  key: string;
  contentType: string;
  cacheControl: string;
}

const NOT_FOUND: ErrorBody = { code: 'not_found', message: 'This file no longer exists.' };
const OUT_OF_RANGE: ErrorBody = {
  code: 'range_not_satisfiable',
  message: 'The requested range lies outside the file.',
};

/** Answers a GET or HEAD with a stored file, or with the part of it that the request names. */
export async function sendStoredFile(
  request: FastifyRequest,
  reply: FastifyReply,
  store: FileStore,
  { key, contentType, cacheControl }: StoredFile,
): Promise<FastifyReply> {
  const size = await store.size(key);
  if (size === null) return reply.code(404).send(NOT_FOUND);

  const etag = `"${createHash('sha256').update(`${key}:${size}`).digest('base64url').slice(0, 22)}"`;
  const cacheHeaders = { etag, 'cache-control': cacheControl };
  const { range: rangeHeader, 'if-range': ifRange, 'if-none-match': cached } = request.headers;
  if (cached === '*' || cached?.includes(etag)) return reply.code(304).headers(cacheHeaders).send();

  const range = (ifRange ?? etag) === etag ? parseRange(rangeHeader, size) : undefined;
  if (range && range.start > range.end) {
    return reply.code(416).header('content-range', `bytes */${size}`).send(OUT_OF_RANGE);
  }

  let body: Readable;
  try {
    // Given no stream, Fastify would answer a HEAD with a length of 0.
    body = request.method === 'HEAD' ? Readable.from([]) : await store.read(key, range);
  } catch (error) {
    if (error instanceof MissingFileError) return reply.code(404).send(NOT_FOUND);
    throw error;
  }

  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${size}`);
  return reply
    .headers({
      ...cacheHeaders,
      'accept-ranges': 'bytes',
      'content-type': contentType,
      'content-length': range ? range.end - range.start + 1 : size,
    })
    .send(body);
}

/**
 * One range, cut to the file; it starts after its end when nothing of it is in the file.
 * A malformed header and a list of ranges are ignored, as RFC 9110 allows.
 */
function parseRange(header: string | undefined, size: number): ByteRange | undefined {
  const [, first, last] = /^bytes=\s*(\d*)-(\d*)$/i.exec(header ?? '') ?? [];
  if (first) return { start: Number(first), end: Math.min(Number(last || size), size - 1) };
  if (last) return { start: Math.max(size - Number(last), 0), end: size - 1 };
  return undefined;
}
