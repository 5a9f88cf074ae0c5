import type { ErrorBody } from '@social-gym/domain/api';

/** A call that did not succeed. `status` is 0 when our server gave no answer. */
export class ApiFailure extends Error {
  readonly code: string;
  readonly field?: string;

  constructor(
    readonly status: number,
    { code, message, field }: ErrorBody,
  ) {
    super(message);
    this.code = code;
    this.field = field;
  }
}

export function unanswered(): ApiFailure {
  const message = 'The server cannot be reached. Check your connection and try again.';
  return new ApiFailure(0, { code: 'offline', message });
}

/** Whether the server understood and said no, so that asking again would not help. */
export function isRefusal(error: unknown): error is ApiFailure {
  if (!(error instanceof ApiFailure)) return false;
  return error.status >= 400 && error.status < 500 && ![408, 429].includes(error.status);
}

/** For a deletion, which has its way if the server does not know the thing. */
export function unlessNotFound(error: unknown): undefined {
  if (!isRefusal(error) || error.code !== 'not_found') throw error;
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : 'Something went wrong. Try again.';
}
