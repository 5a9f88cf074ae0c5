import { createHash } from 'node:crypto';
import { Readable } from 'node:stream';

import type { ErrorBody } from '@social-gym/domain/api';
import type { FastifyReply, FastifyRequest } from 'fastify';
import parseRanges from 'range-parser';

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

  const range = (ifRange ?? etag) === etag ? rangeOf(size, rangeHeader) : undefined;
  if (range === 'unsatisfiable') {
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

/** A malformed header and a list of ranges are ignored, as RFC 9110 allows. */
function rangeOf(size: number, header = ''): ByteRange | 'unsatisfiable' | undefined {
  const ranges = parseRanges(size, header);
  // The parser refuses a suffix that is longer than the file, which asks for all of it.
  if (ranges === -1) return /^bytes=-[1-9]/.test(header) ? undefined : 'unsatisfiable';
  return ranges !== -2 && ranges.type === 'bytes' && ranges.length === 1 ? ranges[0] : undefined;
}
