import type { FastifyInstance } from 'fastify';

import { ApiError } from '../http/errors';

const MAX_DEPTH = 16;
/** Twice what a megabyte of real sets holds. Validation takes time for each faulty item. */
const MAX_LIST_ITEMS = 20_000;

function refusalOfShape(body: unknown): ApiError | null {
  let listItems = 0;
  let level = [body];
  for (let depth = 1; level.length > 0; depth += 1) {
    const containers = level.filter((value) => typeof value === 'object' && value !== null);
    if (containers.length > 0 && depth > MAX_DEPTH) {
      return new ApiError(400, 'too_deep', `JSON can be nested at most ${MAX_DEPTH} deep.`);
    }
    for (const each of containers) listItems += Array.isArray(each) ? each.length : 0;
    if (listItems > MAX_LIST_ITEMS) {
      const limit = MAX_LIST_ITEMS.toLocaleString('en');
      return new ApiError(413, 'too_large', `A JSON request can list at most ${limit} items.`);
    }
    level = containers.flatMap((each): unknown[] => Object.values(each));
  }
  return null;
}

export function readJsonBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      // Scripts often send the JSON content type on every call, with a body or without.
      if (text === '') return done(null, undefined);
      void parseJson(request, text, (error, body) => done(error ?? refusalOfShape(body), body));
    },
  );
}
