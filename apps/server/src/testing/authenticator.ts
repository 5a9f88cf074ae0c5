import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';
import {
  passkeyApi,
  type Assertion,
  type Attestation,
  type CreationOptions,
  type RequestOptions,
} from '@social-gym/domain/account';

import type { TestClient } from './client';
import { TEST_PASSWORD } from './lifters';

type Cbor = Parameters<typeof isoCBOR.encode>[0];

const PRESENT_AND_VERIFIED = 0x05;
const HAS_CREDENTIAL = 0x40;

const sha256 = (data: string | Buffer): Buffer => createHash('sha256').update(data).digest();
const cbor = (...entries: [string | number, Cbor][]): Buffer =>
  Buffer.from(isoCBOR.encode(new Map(entries)));

/** One passkey, held in software by a device that is at `origin`. */
export class TestPasskey {
  readonly id = randomBytes(16).toString('base64url');
  private readonly keys = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin: string) {}

  create({ rp, challenge }: CreationOptions): Attestation {
    const { x = '', y = '' } = this.keys.publicKey.export({ format: 'jwk' });
    const id = Buffer.from(this.id, 'base64url');
    const authData = Buffer.concat([
      this.header(rp.id, PRESENT_AND_VERIFIED | HAS_CREDENTIAL),
      Buffer.alloc(16),
      Buffer.from([0, id.length]),
      id,
      cbor(
        [1, 2],
        [3, -7],
        [-1, 1],
        [-2, Buffer.from(x, 'base64url')],
        [-3, Buffer.from(y, 'base64url')],
      ),
    ]);
    const attestation = cbor(['fmt', 'none'], ['attStmt', new Map()], ['authData', authData]);
    return {
      id: this.id,
      response: {
        clientDataJSON: this.clientData('webauthn.create', challenge).toString('base64url'),
        attestationObject: attestation.toString('base64url'),
      },
    };
  }

  get({ rpId, challenge }: RequestOptions): Assertion {
    const authData = this.header(rpId, PRESENT_AND_VERIFIED);
    const clientData = this.clientData('webauthn.get', challenge);
    const signed = Buffer.concat([authData, sha256(clientData)]);
    return {
      id: this.id,
      response: {
        clientDataJSON: clientData.toString('base64url'),
        authenticatorData: authData.toString('base64url'),
        signature: sign('sha256', signed, this.keys.privateKey).toString('base64url'),
      },
    };
  }

  private header(rpId: string, flags: number): Buffer {
    return Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, 0])]);
  }

  private clientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }
}

export async function addTestPasskey(
  lifter: TestClient,
  origin = lifter.url,
): Promise<TestPasskey> {
  const passkey = new TestPasskey(origin);
  const options = await lifter.call(passkeyApi.beginAdd, { body: { password: TEST_PASSWORD } });
  await lifter.call(passkeyApi.add, { body: passkey.create(options) });
  return passkey;
}
