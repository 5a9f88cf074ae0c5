import { createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto';
import type { KeyObject } from 'node:crypto';

import { queryOne, sql, type Db } from '../db/sql';

export interface Signer {
  accessTokenKey: KeyObject;
  /** `purpose` keeps a signature made for one use from passing for another. */
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
}

/** The secret is made on first start and kept in the database, so all servers share it. */
export async function loadSigner(db: Db): Promise<Signer> {
  const stored = await queryOne<{ secret: string }>(
    db,
    sql`insert into instance (secret) values (${randomBytes(32).toString('hex')})
        on conflict (singleton) do update set secret = instance.secret
        returning secret`,
  );
  const secret = createSecretKey(stored!.secret, 'hex');
  const sign = (purpose: string, text: string): string =>
    createHmac('sha256', secret).update(`${purpose}\n${text}`).digest('base64url');

  return {
    accessTokenKey: createSecretKey(sign('key', 'access-token'), 'base64url'),
    sign,
    verify(purpose, text, signature) {
      const [given, expected] = [Buffer.from(signature), Buffer.from(sign(purpose, text))];
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}
