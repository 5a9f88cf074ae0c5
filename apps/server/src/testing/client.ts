import { fillPath } from '@social-gym/domain/api';
import type { Endpoint, ErrorBody, RequestOf, ResponseOf } from '@social-gym/domain/api';

type Arguments<E extends Endpoint> =
  object extends RequestOf<E>
    ? [request?: RequestOf<E> & { form?: FormData }]
    : [request: RequestOf<E> & { form?: FormData }];

interface AnyRequest {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
  form?: FormData;
}

/** Calls a real server over HTTP, typed by the shared endpoints. */
export class TestClient {
  constructor(
    readonly url: string,
    readonly accessToken: () => string | undefined = () => undefined,
  ) {}

  /** The raw response. The request is untyped, so it can be wrong on purpose. */
  fetch(endpoint: Endpoint, { params, query, body, form }: AnyRequest = {}): Promise<Response> {
    const url = new URL(`/api${fillPath(endpoint.path, params)}`, this.url);
    for (const [name, value] of Object.entries(query ?? {})) {
      if (value !== undefined && value !== null) url.searchParams.set(name, String(value));
    }
    const token = this.accessToken();
    return fetch(url, {
      method: endpoint.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: form ?? JSON.stringify(body),
    });
  }

  /** The answer of a call that must succeed. */
  async call<E extends Endpoint>(endpoint: E, ...[request]: Arguments<E>): Promise<ResponseOf<E>> {
    const response = await this.fetch(endpoint, request as AnyRequest);
    const text = await response.text();
    if (!response.ok)
      throw new Error(`${endpoint.method} ${endpoint.path}: ${response.status} ${text}`);
    return (endpoint.response ? JSON.parse(text) : undefined) as ResponseOf<E>;
  }

  /** The error of a call that must be refused. */
  async refusal(endpoint: Endpoint, request?: AnyRequest): Promise<ErrorBody & { status: number }> {
    const response = await this.fetch(endpoint, request);
    if (response.ok) throw new Error(`${endpoint.method} ${endpoint.path} was not refused`);
    return { status: response.status, ...((await response.json()) as ErrorBody) };
  }
}
