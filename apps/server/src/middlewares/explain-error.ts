import type { FastifyBaseLogger, FastifyError } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';
import { ZodError } from 'zod';

import { isUnavailable } from '../db/database';
import { ApiError, invalid } from '../http/errors';

export const MAX_JSON_BYTES = 1024 * 1024;

/** Our own messages name their field; zod's stock ones need it put in front. */
function invalidField(field: string, message = 'Invalid input'): ApiError {
  const isStock = /^(Invalid|Too (big|small)|Unrecognized)\b/.test(message);
  if (isStock && !field) return invalid('', 'The request needs a JSON object as its body.');
  return invalid(field, isStock ? `${field}: ${message}.` : message);
}

function knownError(error: unknown): ApiError | undefined {
  if (error instanceof ApiError) return error;
  if (error instanceof ZodError) {
    return invalidField(error.issues[0]?.path.join('.') ?? '', error.issues[0]?.message);
  }
  if (hasZodFastifySchemaValidationErrors(error)) {
    const [first] = error.validation;
    return invalidField(first?.instancePath.slice(1).replaceAll('/', '.') ?? '', first?.message);
  }
  const { code, statusCode = 500, message } = error as FastifyError;
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return new ApiError(413, 'too_large', 'A JSON request can be at most 1 MB.');
  }
  return statusCode < 500 ? new ApiError(statusCode, 'bad_request', message) : undefined;
}

/** Turns whatever was thrown into the one error shape, for calls and socket events alike. */
export function explainError(error: unknown, log: FastifyBaseLogger): ApiError {
  const known = knownError(error);
  if (known) return known;

  log.error({ err: error }, 'Request failed');
  if ((error as NodeJS.ErrnoException).code === 'ENOSPC') {
    return new ApiError(507, 'storage_full', 'The server has run out of space. Try again later.');
  }
  return isUnavailable(error)
    ? new ApiError(503, 'unavailable', 'The server cannot reach its database. Try again shortly.')
    : new ApiError(500, 'internal', 'Something went wrong on the server. Try again.');
}
