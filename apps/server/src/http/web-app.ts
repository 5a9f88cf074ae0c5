import { basename, join } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { serverRoot } from '../paths';
import { ApiError } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const SCREEN_PATH = /^\/(?!api(\/|\?|$))[^.?]*(\?|$)/;

/** Serves the browser build. Any path that could be a screen gets the app's one page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  await app.register(fastifyStatic, {
    root: join(serverRoot, '../mobile/dist'),
    preCompressed: true,
    cacheControl: false,
    setHeaders(response, path) {
      const forever = HASHED_NAME.test(basename(path));
      response.setHeader('cache-control', forever ? 'max-age=31536000, immutable' : 'no-cache');
    },
  });

  app.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && SCREEN_PATH.test(request.url)) {
      return reply.sendFile('index.html');
    }
    const missing = new ApiError(404, 'not_found', 'There is nothing at this address.');
    return reply.code(missing.status).send(missing.body);
  });
}
