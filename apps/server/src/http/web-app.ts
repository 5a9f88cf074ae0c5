import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import fastifyStatic, { type SetHeadersResponse } from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { serverRoot } from '../paths';
import { ApiError } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const SCREEN_PATH = /^\/(?!api(\/|\?|$))[^.?]*(\?|$)/;

function setHeaders(response: SetHeadersResponse, path: string): void {
  const forever = HASHED_NAME.test(basename(path));
  response.setHeader('cache-control', forever ? 'max-age=31536000, immutable' : 'no-cache');
}

/** Serves the browser build. Any path that could be a screen gets the app's one page. */
export async function serveWebApp(app: FastifyInstance): Promise<void> {
  const root = join(serverRoot, '../mobile/dist');
  // `npm run phone` and the tests serve the API alone.
  const isBuilt = existsSync(root);
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root,
      preCompressed: true,
      cacheControl: false,
      setHeaders,
    });
  }

  app.setNotFoundHandler((request, reply) => {
    if (request.method === 'GET' && SCREEN_PATH.test(request.url)) {
      return isBuilt
        ? reply.sendFile('index.html')
        : reply.code(404).send('The browser app is not built. Start the server with npm start.');
    }
    const missing = new ApiError(404, 'not_found', 'There is nothing at this address.');
    return reply.code(missing.status).send(missing.body);
  });
}
