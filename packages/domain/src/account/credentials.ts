import { z } from 'zod';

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

const base64Url = z.base64url().max(20_000);
export const passkeyIdSchema = z.base64url().min(1).max(1400);

/** What a device answers when it has made a passkey. */
export const attestationSchema = z.object({
  id: passkeyIdSchema,
  response: z.object({ clientDataJSON: base64Url, attestationObject: base64Url }),
});
export type Attestation = z.output<typeof attestationSchema>;

/** What a device answers when it has used a passkey. */
export const assertionSchema = z.object({
  id: passkeyIdSchema,
  response: z.object({
    clientDataJSON: base64Url,
    authenticatorData: base64Url,
    signature: base64Url,
  }),
});
export type Assertion = z.output<typeof assertionSchema>;

/** Asked for again before a change that someone who picks up an unlocked phone must not make. */
export const proofSchema = z.object(
  { password: passwordSchema.optional(), passkey: assertionSchema.optional() },
  'Send your password or a passkey.',
);
export type Proof = z.output<typeof proofSchema>;
