import { z } from 'zod';

import { endpoint, textSchema } from '../api';
import { meSchema, privacySchema, profileInputSchema } from '../lifter';

export const emailSchema = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'An e-mail address has at most 254 characters.')
  .regex(z.regexes.html5Email, 'Enter an e-mail address such as name@example.com.');

// bcrypt ignores every byte past the 72nd.
const PASSWORD_MAX_BYTES = 72;

export const newPasswordSchema = z
  .string('Enter a password.')
  .refine((text) => Array.from(text).length >= 10, 'Password must be at least 10 characters.')
  .refine(
    (text) => new TextEncoder().encode(text).length <= PASSWORD_MAX_BYTES,
    `Password must be at most ${PASSWORD_MAX_BYTES} bytes, which is 72 plain letters.`,
  );

export const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(1000, 'That password is too long to be right.');

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.output<typeof tokensSchema>;

export const authApi = {
  register: endpoint({
    method: 'POST',
    path: '/auth/register',
    summary: 'Create an account',
    access: 'public',
    body: z.object({ email: emailSchema, password: newPasswordSchema }),
    response: tokensSchema,
  }),
  login: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in with e-mail and password',
    access: 'public',
    body: z.object({ email: emailSchema, password: passwordSchema }),
    response: tokensSchema,
  }),
  refresh: endpoint({
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: z.object({ refreshToken: textSchema('refreshToken', 500) }),
    response: tokensSchema,
  }),
  logout: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'Sign this device out',
    access: 'account',
  }),
};

export const meApi = {
  get: endpoint({
    method: 'GET',
    path: '/me',
    summary: 'The signed-in account',
    access: 'account',
    response: meSchema,
  }),
  putProfile: endpoint({
    method: 'PUT',
    path: '/me/profile',
    summary: 'Set the whole profile',
    access: 'account',
    body: profileInputSchema,
    response: meSchema,
  }),
  patch: endpoint({
    method: 'PATCH',
    path: '/me',
    summary: 'Change parts of the profile',
    access: 'member',
    body: profileInputSchema.extend({ privacy: privacySchema }).partial(),
    response: meSchema,
  }),
};
