import type { ErrorBody } from '@social-gym/domain/api';

/** A refusal that the caller is meant to read. Anything else that is thrown answers 500. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly field?: string,
  ) {
    super(message);
  }

  get body(): ErrorBody {
    return { code: this.code, message: this.message, field: this.field };
  }
}

export function invalid(field: string, message: string): ApiError {
  return new ApiError(400, 'invalid_input', message, field || undefined);
}

/** Also the answer for what exists but may not be seen. */
export function notFound(thing: string): ApiError {
  return new ApiError(404, 'not_found', `This ${thing} is not available.`);
}
