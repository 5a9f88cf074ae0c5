import { z } from 'zod';

import { endpoint, textSchema } from '../api';
import { meSchema, privacySchema, profileInputSchema } from '../lifter';
import {
  emailSchema,
  newPasswordSchema,
  passwordSchema,
  proofSchema,
  tokensSchema,
} from './credentials';

export const RESET_LINK_MINUTES = 60;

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
  forgotPassword: endpoint({
    method: 'POST',
    path: '/auth/forgot-password',
    summary: 'Mail a reset link, if the address has an account',
    access: 'public',
    body: z.object({ email: emailSchema }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset-password',
    summary: 'Set a password with a reset link, and sign out all other devices',
    access: 'public',
    body: z.object({ token: textSchema('token', 500), password: newPasswordSchema }),
    response: tokensSchema,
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

export const accountApi = {
  signInMethods: endpoint({
    method: 'GET',
    path: '/account/sign-in-methods',
    summary: 'Whether the account has a password, and its passkeys',
    access: 'account',
    response: z.object({
      hasPassword: z.boolean(),
      passkeys: z.array(
        z.object({ id: z.string(), createdAt: z.string(), usedAt: z.string().nullable() }),
      ),
    }),
  }),
  changePassword: endpoint({
    method: 'PUT',
    path: '/account/password',
    summary: 'Set a new password, and sign out all other devices',
    access: 'account',
    body: proofSchema.extend({ newPassword: newPasswordSchema }),
  }),
  delete: endpoint({
    method: 'DELETE',
    path: '/account',
    summary: 'Delete the account and all its data',
    access: 'account',
    body: proofSchema,
  }),
};

const aboutSchema = z.object({
  version: z.string(),
  /** How to reach the operator. */
  contact: z.string().nullable(),
  sendsMail: z.boolean(),
  /** The one address at which passkeys work, and the platforms that are set up for them. */
  passkeys: z
    .object({ origin: z.string(), platforms: z.array(z.enum(['web', 'ios', 'android'])) })
    .nullable(),
});
export type About = z.output<typeof aboutSchema>;

export const aboutApi = {
  get: endpoint({
    method: 'GET',
    path: '/about',
    summary: 'Who runs this server, and what it is set up for',
    access: 'public',
    response: aboutSchema,
  }),
};
