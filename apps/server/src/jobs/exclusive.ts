import { setTimeout as sleep } from 'node:timers/promises';

import type { Knex } from 'knex';
import type pg from 'pg';

import type { Database } from '../db/database';

const RETRY_MS = 250;

/**
 * Runs `work` once no other server is running the job of that name, unless `signal` aborts first.
 * The lock belongs to a connection outside the pool, so it ends with the server that holds it.
 */
export async function runExclusively(
  database: Database,
  name: string,
  signal: AbortSignal,
  work: () => Promise<void>,
): Promise<void> {
  // No second server can open an embedded database.
  if (database.kind === 'embedded') return work();

  const client = (await (database.knex.client as Knex.Client).acquireRawConnection()) as pg.Client;
  try {
    // A machine that loses power closes no connection, so PostgreSQL has to ask.
    await client.query(
      'set tcp_keepalives_idle = 30; set tcp_keepalives_interval = 10; set tcp_keepalives_count = 3',
    );
    while (!signal.aborted) {
      const { rowCount } = await client.query(
        `select where pg_try_advisory_lock(hashtext('jobs'), hashtext($1))`,
        [name],
      );
      if (rowCount === 1) return await work();
      await sleep(RETRY_MS);
    }
  } finally {
    await client.end();
  }
}
