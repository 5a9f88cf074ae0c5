import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import type { Settings } from '../config/settings';
import { ApiError } from '../http/errors';

/** A month of queued work fits many times into one minute. */
const PER_LIFTER_PER_MINUTE = 1200;
/** A whole gym can share one address, and its thumbnails and app files count here. */
const PER_ADDRESS_PER_MINUTE = 30_000;

export async function protect(app: FastifyInstance, settings: Settings): Promise<void> {
  await app.register(helmet, {
    contentSecurityPolicy: {
      directives: {
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        fontSrc: ["'self'", 'data:'],
        styleSrc: ["'self'", "'unsafe-inline'"],
        // A server on the home network has no certificate.
        upgradeInsecureRequests: null,
      },
    },
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    strictTransportSecurity: { includeSubDomains: false },
  });

  // Callers prove who they are with a token and never a cookie, so any page may call.
  await app.register(cors, { methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'] });

  if (settings.RATE_LIMITS === 'off') return;
  await app.register(rateLimit, {
    timeWindow: '1 minute',
    keyGenerator: (request) => request.viewer?.id ?? request.ip,
    max: (request) => (request.viewer ? PER_LIFTER_PER_MINUTE : PER_ADDRESS_PER_MINUTE),
    errorResponseBuilder: (_request, { after }) =>
      new ApiError(429, 'rate_limited', `Too many requests. Try again in ${after}.`),
  });
}
