import { availableParallelism, totalmem } from 'node:os';
import { resolve } from 'node:path';

import { z } from 'zod';

function wholeNumber(min: number, max: number): z.ZodCoercedNumber {
  const rule = `must be a whole number, ${min}–${max}`;
  return z.coerce.number(rule).int(rule).min(min, rule).max(max, rule);
}

/** One for each core and each gigabyte, a container's limit included, and four at most. */
function processesThatFit(): number {
  const bytes = Math.min(totalmem(), process.constrainedMemory() || Infinity);
  return Math.max(1, Math.min(4, availableParallelism(), Math.floor(bytes / 2 ** 30)));
}

function address(...schemes: string[]): z.ZodURL {
  return z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    error: `must be an address that starts with ${schemes.join(':// or ')}://`,
  });
}

const settingsSchema = z
  .object({
    PORT: wholeNumber(0, 65_535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z
      .string()
      .default('./data')
      .transform((path) => resolve(path)),
    DATABASE_URL: address('postgres', 'postgresql').optional(),
    PROCESSES: wholeNumber(1, 16).optional(),
    PUBLIC_URL: address('http', 'https')
      .transform((url) => new URL(url).origin)
      .optional(),
    SMTP_URL: address('smtp', 'smtps').optional(),
    MAIL_FROM: z.string().optional(),
    CONTACT: z.string().optional(),
    RATE_LIMITS: z.enum(['on', 'off']).default('on'),
    TRUSTED_PROXIES: wholeNumber(0, 10).default(0),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('warn'),
    APPLE_APP_ID: z.string().optional(),
    ANDROID_PACKAGE: z.string().optional(),
    ANDROID_CERT_SHA256: z.string().optional(),
    S3_URL: address('http', 'https').optional(),
    S3_REGION: z.string().default('us-east-1'),
    S3_ACCESS_KEY_ID: z.string().optional(),
    S3_SECRET_ACCESS_KEY: z.string().optional(),
  })
  .refine((env) => !env.S3_URL || (env.S3_ACCESS_KEY_ID && env.S3_SECRET_ACCESS_KEY), {
    path: ['S3_URL'],
    error: 'needs S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY',
  })
  .transform((env) => ({
    ...env,
    // Only one process can open the embedded database.
    PROCESSES: env.DATABASE_URL ? (env.PROCESSES ?? processesThatFit()) : 1,
  }));

export type Settings = z.output<typeof settingsSchema>;

/** The message names each wrong setting but never its value, which may hold a password. */
export function readSettings(env: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
  const result = settingsSchema.safeParse(given);
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `  ${path.join('.')}: ${message}`);
  throw new Error(`These settings are wrong:\n${faults.join('\n')}`);
}
