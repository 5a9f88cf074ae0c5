import { z } from 'zod';

import { endpoint } from '../api';
import {
  assertionSchema,
  attestationSchema,
  emailSchema,
  passkeyIdSchema,
  proofSchema,
  tokensSchema,
} from './credentials';

const credentialList = z.array(z.object({ id: z.string(), type: z.literal('public-key') }));

/** WebAuthn's options for making a passkey. */
const creationOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ alg: z.number(), type: z.literal('public-key') })),
  excludeCredentials: credentialList,
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.literal(true),
    userVerification: z.literal('required'),
  }),
});
export type CreationOptions = z.output<typeof creationOptionsSchema>;

/** WebAuthn's options for using a passkey. With none listed, the device offers all that it has. */
const requestOptionsSchema = z.object({
  challenge: z.string(),
  timeout: z.number(),
  rpId: z.string(),
  allowCredentials: credentialList,
  userVerification: z.literal('required'),
});
export type RequestOptions = z.output<typeof requestOptionsSchema>;

export const passkeyApi = {
  beginSignUp: endpoint({
    method: 'POST',
    path: '/auth/passkey/register/options',
    summary: 'Begin creating an account with a passkey',
    access: 'public',
    body: z.object({ email: emailSchema }),
    response: creationOptionsSchema,
  }),
  signUp: endpoint({
    method: 'POST',
    path: '/auth/passkey/register',
    summary: 'Create an account with a passkey',
    access: 'public',
    body: attestationSchema,
    response: tokensSchema,
  }),
  beginSignIn: endpoint({
    method: 'POST',
    path: '/auth/passkey/options',
    summary: 'Begin signing in with a passkey',
    access: 'public',
    response: requestOptionsSchema,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Sign in with a passkey',
    access: 'public',
    body: assertionSchema,
    response: tokensSchema,
  }),
  beginProof: endpoint({
    method: 'POST',
    path: '/account/proof/options',
    summary: 'Begin confirming a change with a passkey',
    access: 'account',
    response: requestOptionsSchema,
  }),
  beginAdd: endpoint({
    method: 'POST',
    path: '/account/passkeys/options',
    summary: 'Begin adding a passkey',
    access: 'account',
    body: proofSchema,
    response: creationOptionsSchema,
  }),
  add: endpoint({
    method: 'POST',
    path: '/account/passkeys',
    summary: 'Add a passkey',
    access: 'account',
    body: attestationSchema,
  }),
  // The id is in the body because a device may make it too long for a path.
  remove: endpoint({
    method: 'DELETE',
    path: '/account/passkeys',
    summary: 'Remove a passkey, unless it is the last way to sign in',
    access: 'account',
    body: z.object({ id: passkeyIdSchema }),
  }),
};
