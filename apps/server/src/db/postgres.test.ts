import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

import { expect, it, onTestFinished, vi } from 'vitest';

import { createTestDatabase } from '../testing/database';
import { isUnavailable, openDatabase } from './database';
import { execute, prepared, query, sql } from './sql';

/** A relay in front of PostgreSQL, which can go away and come back as a restarting server does. */
async function startRelay(target: URL) {
  const sockets = new Set<Socket>();
  const server = createServer((near) => {
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const socket of [near, far]) sockets.add(socket.on('error', () => {}));
    near.pipe(far).pipe(near);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const url = new URL(target);
  url.host = `127.0.0.1:${port}`;
  return {
    url: url.href,
    up: () => once(server.listen(port, '127.0.0.1'), 'listening'),
    down: () => {
      server.close();
      for (const socket of sockets) socket.destroy();
    },
  };
}

it.runIf(process.env.TEST_DATABASE_URL)('rides out an outage of PostgreSQL', async () => {
  const { settings, drop } = await createTestDatabase();
  onTestFinished(drop);
  const relay = await startRelay(new URL(settings.DATABASE_URL!));
  onTestFinished(relay.down);
  const errors: Error[] = [];
  const options = { url: relay.url, directory: '', onError: (error: Error) => errors.push(error) };
  const database = await openDatabase(options);
  onTestFinished(() => database.close());
  const { knex } = database;
  const [onPayload, onResume] = [vi.fn(), vi.fn()];
  await database.listen('news', onPayload, onResume);
  const one = prepared(sql`select 1 as one`);
  await query(knex, one);

  const failures = [
    await query(knex, sql`select pg_terminate_backend(pg_backend_pid())`).catch((error) => error),
  ];
  await vi.waitFor(() => query(knex, one), { timeout: 30_000 });
  failures.push(
    await knex
      .transaction(async (transaction) => {
        relay.down();
        await query(transaction, one);
      })
      .catch((error) => error),
    await query(knex, one).catch((error) => error),
    await openDatabase(options).catch((error) => error.cause),
  );
  expect(failures.map(isUnavailable)).toEqual([true, true, true, true]);

  // The listener's first attempt to reconnect fails too.
  await expect
    .poll(() => errors.some((error) => 'syscall' in error && error.syscall === 'connect'), {
      timeout: 30_000,
    })
    .toBe(true);
  await relay.up();
  await expect.poll(() => onResume, { timeout: 30_000 }).toHaveBeenCalledOnce();
  expect(await query(knex, one)).toEqual([{ one: 1 }]);
  await execute(knex, sql`select pg_notify('news', 'back')`);
  await expect.poll(() => onPayload.mock.calls, { timeout: 30_000 }).toEqual([['back']]);
});
