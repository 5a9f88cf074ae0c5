import { callbackify } from 'node:util';

import createKnex, { type Knex } from 'knex';
import type pg from 'pg';

import { columnTypes } from './column-types';

export type ErrorHandler = (error: Error) => void;

export interface Database {
  knex: Knex;
  kind: 'embedded' | 'postgres';
  /** Hears `pg_notify` on commit. `onResume` follows an outage, in which payloads were missed. */
  listen(
    channel: string,
    onPayload: (payload: string) => void,
    onResume?: () => void,
  ): Promise<void>;
  /** Reclaims space and refreshes the planner's statistics, where nothing else does. */
  maintain(): Promise<void>;
  close(): Promise<void>;
}

interface PoolOptions {
  /** Gives the settings for the first connection, and again whenever they have expired. */
  connection: () => Promise<pg.ClientConfig>;
  hasExpired?: () => boolean;
  size: number;
  /** Runs on each new connection before its first statement. */
  prepare?: (client: pg.Client) => Promise<void>;
  onError: ErrorHandler;
}

/** A pool whose sessions read and write values alike, whichever database is behind it. */
export function createPool({ connection, hasExpired, size, prepare, onError }: PoolOptions): Knex {
  function report(message: unknown): void {
    onError(new Error(String(message)));
  }

  return createKnex({
    client: 'pg',
    connection: async () => ({
      ...(await connection()),
      types: columnTypes,
      expirationChecker: hasExpired,
    }),
    pool: {
      min: 1,
      max: size,
      afterCreate: callbackify(async (client: pg.Client) => {
        await client.query(`set time zone 'UTC'; set datestyle = 'ISO'; set jit = off`);
        await prepare?.(client);
      }),
    },
    acquireConnectionTimeout: 30_000,
    // Otherwise knex writes the parameters, secrets among them, into error messages.
    compileSqlOnError: false,
    log: { warn: report, error: report },
  } as Knex.Config);
}
