import { errorSchema } from '@social-gym/domain/api';
import type { Endpoint, ParsedRequestOf, ResponseOf } from '@social-gym/domain/api';
import type { FastifyInstance, FastifyReply, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';

import type { Context } from '../context';
import { authenticate, type Viewer } from '../middlewares/authenticate';

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer | null;
  }
  interface FastifySchema {
    'x-access'?: Endpoint['access'];
  }
}

export type Call<E extends Endpoint> = ParsedRequestOf<E> & {
  viewer: E['access'] extends 'public' ? null : Viewer;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** A download's handler sends the file itself and returns the reply. */
type Answer<E extends Endpoint> = E['download'] extends string ? unknown : ResponseOf<E>;

export interface RouteOptions {
  /** A tighter limit than the general one, counted for this route alone. */
  perMinute?: number;
}

export interface Router {
  /** For the few things that are not calls of the API, such as `onClose` hooks. */
  app: FastifyInstance;
  on<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<Answer<E>>,
    options?: RouteOptions,
  ): void;
}

function schemaOf(endpoint: Endpoint): FastifySchema {
  const { params, query, body, response, upload, download, access } = endpoint;
  const success = response ? { 200: response } : download ? {} : { 204: z.undefined() };
  return {
    summary: endpoint.summary,
    tags: [endpoint.path.split('/')[1] ?? ''],
    'x-access': access,
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(upload && {
      description: `Takes multipart/form-data with the parts: ${upload.join(', ')}.`,
    }),
    ...(download && { description: `Answers with a file: ${download}.` }),
    response: { ...success, '4xx': errorSchema },
  };
}

/** The only way to add a call, so none can lack an access rule or a schema. */
export function createRouter(app: FastifyInstance, context: Context): Router {
  app.decorateRequest('viewer', null);
  return {
    app,
    on(endpoint, handler, { perMinute } = {}) {
      app.route({
        method: endpoint.method,
        url: `/api${endpoint.path}`,
        schema: schemaOf(endpoint),
        config: perMinute ? { rateLimit: { max: perMinute } } : {},
        // Before the body is read, so that a stranger cannot make us receive an upload.
        onRequest: async (request) => {
          if (endpoint.access === 'public') return;
          request.viewer = await authenticate(context, request, endpoint.access);
        },
        handler: async (request, reply) => {
          const { params, query, body, viewer } = request;
          // What one lifter may see must not be kept for another; files set their own rule.
          reply.header('cache-control', 'no-store');
          const answer = await handler({ params, query, body, viewer, request, reply } as never);
          return endpoint.response || endpoint.download ? answer : reply.code(204).send();
        },
      });
    },
  };
}
