import type { z } from 'zod';

import type { Access } from '../access';

/** One call of the API. The server's route, the app's client and the OpenAPI page all read it. */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Under `/api`, with `:name` for each of `params`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Only what this schema names leaves the server. Without it the answer is 204, or a file. */
  response?: z.ZodType;
  /** The names of the file parts, for a call that takes multipart in place of JSON. */
  upload?: readonly string[];
  /** The media type, for a call that answers with a file in place of JSON. */
  download?: string;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends. */
export type RequestOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.input<E[P]>;
};

/** What a route receives, validated and with its defaults filled in. */
export type ParsedRequestOf<E extends Endpoint> = {
  [P in Part as E[P] extends z.ZodType ? P : never]: z.output<E[P]>;
};

export type ResponseOf<E extends Endpoint> = E['response'] extends z.ZodType
  ? z.output<E['response']>
  : E['download'] extends string
    ? string
    : void;

export function endpoint<const E extends Endpoint>(definition: E): E {
  return definition;
}

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(String(params[name])),
  );
}
