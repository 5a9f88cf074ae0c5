import { unescape } from 'node:querystring';

import {
  IMPORT_TOO_LARGE,
  matchesSchema,
  MAX_IMPORT_BYTES,
  type Matches,
} from '@social-gym/domain/transfer';
import type { FastifyRequest } from 'fastify';

import { ApiError, invalid } from '../../http/errors';

const MAX_MATCHES_BYTES = 512 * 1024;
const NO_FILE = 'Send the file as the multipart part “file”.';

export interface Upload {
  bytes: Buffer;
  fileName: string;
  matches: Matches;
}

function readMatches(value: unknown): Matches {
  try {
    return matchesSchema.parse(typeof value === 'string' ? JSON.parse(value) : value);
  } catch {
    throw invalid('matches', 'matches is a JSON list of [name in the file, exerciseId or null].');
  }
}

export async function receiveUpload(request: FastifyRequest): Promise<Upload> {
  const tooLarge = new ApiError(413, 'too_large', IMPORT_TOO_LARGE, 'file');
  if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES + MAX_MATCHES_BYTES)
    throw tooLarge;
  if (!request.isMultipart()) throw invalid('file', NO_FILE);

  let file: Omit<Upload, 'matches'> | undefined;
  let matches: Matches = [];
  const limits = { fileSize: MAX_IMPORT_BYTES, fieldSize: MAX_MATCHES_BYTES, files: 1, parts: 10 };
  try {
    for await (const part of request.parts({ limits })) {
      if (part.type === 'file')
        file = { bytes: await part.toBuffer(), fileName: part.filename ?? '' };
      else if (part.fieldname === 'matches') matches = readMatches(part.value);
    }
  } catch (error) {
    if (error instanceof ApiError) throw error;
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) throw tooLarge;
    throw invalid('file', `The upload is damaged or was cut short. ${NO_FILE}`);
  }
  if (!file) throw invalid('file', NO_FILE);
  // React Native percent-encodes the name.
  const fileName = unescape(file.fileName).slice(0, 120).replace(/\p{C}/gu, '');
  return { ...file, fileName, matches };
}
