import type { Endpoint, RequestOf, ResponseOf } from '@social-gym/domain/api';

import { ApiFailure } from './api-failure';
import type { Credentials } from './credentials';
import { send, type RawRequest, type Transfer } from './transport';

interface Caller {
  credentials: Credentials;
  /** Hears of a 401 that a refresh did not cure, and of every 403. */
  onDenied(failure: ApiFailure): void;
}

let caller: Caller | null = null;

export function callAs(next: Caller | null): void {
  caller = next;
}

function signedOut(): ApiFailure {
  return new ApiFailure(0, { code: 'signed_out', message: 'Sign in to continue.' });
}

/** Runs work that needs the access token itself, such as a socket or a native download. */
export async function withAccessToken<Result>(
  attempt: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const current = caller;
  if (!current) throw signedOut();
  try {
    const result = await current.credentials.authorize(attempt);
    // A late answer would be cached and stored for whoever has signed in since.
    if (current !== caller) throw signedOut();
    return result;
  } catch (error) {
    const isDenied =
      error instanceof ApiFailure && (error.code === 'unauthenticated' || error.status === 403);
    if (isDenied && current === caller) current.onDenied(error);
    throw error;
  }
}

/** The request may be left out when the call has no params, query or body. */
type Arguments<E extends Endpoint> =
  object extends RequestOf<E>
    ? [request?: RequestOf<E> & Transfer]
    : [request: RequestOf<E> & Transfer];

/** Calls the API as the signed-in lifter. Failures are thrown as `ApiFailure`. */
export function call<E extends Endpoint>(
  endpoint: E,
  ...[request]: Arguments<E>
): Promise<ResponseOf<E>> {
  const attempt = (token?: string): Promise<ResponseOf<E>> =>
    send(endpoint, (request ?? {}) as RawRequest, token) as Promise<ResponseOf<E>>;
  return endpoint.access === 'public' ? attempt() : withAccessToken(attempt);
}
