import { errorSchema, fillPath, type Endpoint } from '@social-gym/domain/api';
import { create, isCancel, type AxiosResponse } from 'axios';

import { serverUrl } from '@/services/server-url';

import { ApiFailure, unanswered } from './api-failure';
import { flagIfSlow, useConnection } from './connection';

const TIMEOUT_MS = 20_000;

export const http = create({ baseURL: `${serverUrl}/api`, validateStatus: () => true });

export interface Transfer {
  /** The parts of an upload. */
  form?: FormData;
  onProgress?: (fraction: number) => void;
  signal?: AbortSignal;
}

export interface RawRequest extends Transfer {
  params?: Record<string, unknown>;
  query?: unknown;
  body?: unknown;
}

/** A captive portal or a proxy answers too, often with 200. Only our own shapes count. */
function isOurs(endpoint: Endpoint, { status, data, headers }: AxiosResponse): boolean {
  if (status >= 300) return errorSchema.safeParse(data).success;
  if (endpoint.download) return 'content-disposition' in headers;
  return endpoint.response ? typeof data === 'object' && data !== null : status === 204;
}

function parseOrNull(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/** One round trip. It knows nothing of sessions. */
export async function send(
  endpoint: Endpoint,
  { params, query, body, form, onProgress, signal }: RawRequest,
  accessToken?: string,
): Promise<unknown> {
  const movesFile = Boolean(endpoint.upload ?? endpoint.download);
  const request = http.request({
    method: endpoint.method,
    url: fillPath(endpoint.path, params),
    params: query,
    data: form ?? body,
    headers: {
      Authorization: accessToken && `Bearer ${accessToken}`,
      // Left unset, axios labels a phone's form as URL-encoded, which Android refuses to send.
      'Content-Type': form ? 'multipart/form-data' : 'application/json',
    },
    timeout: movesFile ? 0 : TIMEOUT_MS,
    responseType: endpoint.download ? 'text' : undefined,
    signal,
    onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
  });
  const response = await (movesFile ? request : flagIfSlow(request)).catch((error: unknown) => {
    if (isCancel(error)) throw error;
  });

  // A download is read as text, but its refusal is JSON like any other.
  if (endpoint.download && response && response.status >= 300)
    response.data = parseOrNull(response.data);

  const isAnswered = response !== undefined && isOurs(endpoint, response);
  useConnection.setState({ isUnanswered: !isAnswered });
  if (!isAnswered) throw unanswered();
  if (response.status >= 300) throw new ApiFailure(response.status, response.data);
  return response.status === 204 ? undefined : response.data;
}
