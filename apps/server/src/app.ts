import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

import type { Context } from './context';
import { useCompiledSchemas } from './http/compiled-schemas';
import { createRouter } from './http/router';
import { serveWebApp } from './http/web-app';
import { explainError, MAX_JSON_BYTES } from './middlewares/explain-error';
import { readJsonBodies } from './middlewares/json-body';
import { protect } from './middlewares/protections';
import { serveSockets } from './realtime/socket-route';
import { version } from './version';

/** Enough for a 100 MB video on a slow line. */
const MAX_REQUEST_MS = 60 * 60 * 1000;

/** Builds the server without listening, so tests can call it directly. */
export async function buildApp(context: Context): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: context.log as FastifyBaseLogger,
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: MAX_REQUEST_MS,
    // A request that arrives during a shutdown is still answered.
    return503OnClosing: false,
    trustProxy: (_address, hop) => hop < context.settings.TRUSTED_PROXIES,
    frameworkErrors: (error, request, reply) => app.errorHandler(error, request, reply),
  }) as FastifyInstance;

  useCompiledSchemas(app);
  app.setErrorHandler((error, request, reply) => {
    const { status, body } = explainError(error, request.log);
    return reply.code(status).type('application/json').send(body);
  });
  readJsonBodies(app);

  await protect(app, context.settings);
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      info: { title: 'Social Gym', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  await serveSockets(app, context);

  const router = createRouter(app, context);
  for (const feature of context.features) await feature.routes?.(router, context);
  await serveWebApp(app);
  return app;
}
