import { randomBytes } from 'node:crypto';

import { verifyAuthenticationResponse, verifyRegistrationResponse } from '@simplewebauthn/server';
import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@social-gym/domain/account';
import { MINUTE_MS } from '@social-gym/domain/time';
import { z } from 'zod';

import type { Context } from '../../context';
import { ApiError } from '../../http/errors';
import { issueChallenge, redeemChallenge, type Purpose } from './challenges';
import { findPasskey, findPasskeysOf, recordPasskeyUse, type PasskeyKey } from './passkeys.queries';
import { relyingPartyAt, type RelyingParty } from './relying-party';

const PROMPT_MINUTES = 5;
/** COSE's numbers for ES256, Ed25519 and RS256. */
const ALGORITHMS = [-7, -8, -257];

/** One step of making or using a passkey, for a signed-in lifter if `userId` is set. */
interface Ceremony {
  purpose: Purpose;
  origin: string;
  userId?: string;
}

/** Not 401, which would read as a session that has ended. */
export function passkeyRefused(): ApiError {
  return new ApiError(
    403,
    'passkey_refused',
    'This passkey was not accepted. Try again, or use another way.',
  );
}

function partyOf({ settings }: Context, origin: string): RelyingParty {
  const party = relyingPartyAt(settings, origin);
  if (party) return party;
  throw new ApiError(400, 'passkeys_unavailable', 'Passkeys do not work at this address.');
}

async function listOwn(
  context: Context,
  userId?: string,
): Promise<RequestOptions['allowCredentials']> {
  const own = userId ? await findPasskeysOf(context.db, userId) : [];
  return own.map(({ id }) => ({ id, type: 'public-key' }));
}

export async function creationOptions(
  context: Context,
  { purpose, origin, userId }: Ceremony,
  email: string,
): Promise<CreationOptions> {
  return {
    rp: { id: partyOf(context, origin).id, name: 'Social Gym' },
    challenge: await issueChallenge(context, purpose, PROMPT_MINUTES, { userId, email }),
    timeout: PROMPT_MINUTES * MINUTE_MS,
    user: { id: randomBytes(32).toString('base64url'), name: email, displayName: email },
    pubKeyCredParams: ALGORITHMS.map((alg) => ({ alg, type: 'public-key' })),
    excludeCredentials: await listOwn(context, userId),
    authenticatorSelection: {
      residentKey: 'required',
      requireResidentKey: true,
      userVerification: 'required',
    },
  };
}

export async function requestOptions(
  context: Context,
  { purpose, origin, userId }: Ceremony,
): Promise<RequestOptions> {
  return {
    rpId: partyOf(context, origin).id,
    challenge: await issueChallenge(context, purpose, PROMPT_MINUTES, { userId }),
    timeout: PROMPT_MINUTES * MINUTE_MS,
    allowCredentials: await listOwn(context, userId),
    userVerification: 'required',
  };
}

const clientDataSchema = z.object({ challenge: z.string() });

function challengeIn({ response }: Attestation | Assertion): string {
  try {
    const text = Buffer.from(response.clientDataJSON, 'base64url').toString();
    return clientDataSchema.parse(JSON.parse(text)).challenge;
  } catch {
    throw passkeyRefused();
  }
}

interface Expectation {
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
}

/** Uses up the challenge that the device answered, whether or not the answer proves good. */
async function expectationFor(
  context: Context,
  { purpose, origin, userId }: Ceremony,
  answer: Attestation | Assertion,
): Promise<Expectation & { email: string | null }> {
  const { id: expectedRPID, origins: expectedOrigin } = partyOf(context, origin);
  const expectedChallenge = challengeIn(answer);
  const subject = await redeemChallenge(context, purpose, expectedChallenge);
  if (!subject || subject.userId !== (userId ?? null)) throw passkeyRefused();
  return { expectedChallenge, expectedOrigin, expectedRPID, email: subject.email };
}

const STANDARD_FIELDS = { type: 'public-key', clientExtensionResults: {} } as const;

/** The new passkey, and the e-mail for which it was asked. */
export async function verifyAttestation(
  context: Context,
  ceremony: Ceremony,
  answer: Attestation,
): Promise<{ key: PasskeyKey; email: string }> {
  const { email, ...expected } = await expectationFor(context, ceremony, answer);
  const result = await verifyRegistrationResponse({
    ...expected,
    response: { ...answer, ...STANDARD_FIELDS, rawId: answer.id },
    supportedAlgorithmIDs: ALGORITHMS,
  }).catch(() => null);
  const credential = result?.registrationInfo?.credential;
  if (credential?.id !== answer.id || !email) throw passkeyRefused();
  const publicKey = Buffer.from(credential.publicKey).toString('base64url');
  return { key: { id: credential.id, publicKey, counter: credential.counter }, email };
}

/** Returns the id of the passkey's owner. */
export async function verifyAssertion(
  context: Context,
  ceremony: Ceremony,
  answer: Assertion,
): Promise<string> {
  const { email: _email, ...expected } = await expectationFor(context, ceremony, answer);
  const passkey = await findPasskey(context.db, answer.id);
  if (!passkey || (ceremony.userId && ceremony.userId !== passkey.userId)) throw passkeyRefused();
  const result = await verifyAuthenticationResponse({
    ...expected,
    response: { ...answer, ...STANDARD_FIELDS, rawId: answer.id },
    credential: {
      ...passkey,
      publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
    },
  }).catch(() => null);
  if (!result?.verified) throw passkeyRefused();
  await recordPasskeyUse(
    context.db,
    passkey.id,
    result.authenticationInfo.newCounter,
    context.now(),
  );
  return passkey.userId;
}
