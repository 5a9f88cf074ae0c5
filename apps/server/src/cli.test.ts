import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { request } from 'node:http';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';

import { authApi, meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { wallApi } from '@social-gym/domain/wall';
import { expect, onTestFinished, test } from 'vitest';

import { openDatabase } from './db/database';
import { serverRoot } from './paths';
import { TestClient } from './testing/client';
import { createEmptyDatabase, createTestDatabase } from './testing/database';
import { TEST_PASSWORD } from './testing/lifters';
import { postMedia, statusOf } from './testing/posts';
import { scratchDirectory } from './testing/scratch';
import { at, register, runCli, startServerProcess } from './testing/server-process';
import { TestSocket } from './testing/socket';
import { logWorkout, workoutOf } from './testing/workouts';

async function instance(creating = createTestDatabase()) {
  const { settings, drop } = await creating;
  onTestFinished(drop);
  return settings;
}

async function serve(env) {
  const server = await startServerProcess(env);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}

test('the commands change an account, back it up and restore it elsewhere', async () => {
  const first = await instance(createTestDatabase(''));
  const second = await instance(createEmptyDatabase());
  const file = join(scratchDirectory(), 'gym.tar');
  const server = await serve(first);
  const lifter = await register(server.url);
  const workout = await logWorkout(lifter, { squat: '100x5' });
  await postMedia(lifter);

  expect(await runCli(['backup', file], first)).toEqual({
    code: 1,
    output: expect.stringMatching(/^The database in .* is held by a running Social Gym server/),
  });
  await server.stop();
  for (const [args, code, output] of [
    [['moderator', lifter.email], 0, /moderator/],
    [['subscription', lifter.email, 'active'], 0, /active/],
    [['reset-link', lifter.email], 0, /^http:\/\/localhost\S+$/],
    [['moderator', 'nobody@example.com'], 1, /^[^\n]*nobody@example.com[^\n]*$/],
    [['backup', file], 0, /^Wrote \d+ rows and 2 files/],
    [['backup', file], 1, /exists already/],
    [['restore', file], 1, /^This instance has accounts/],
  ] as const) {
    expect(await runCli([...args], first)).toEqual({ code, output: expect.stringMatching(output) });
  }

  expect(await runCli(['restore', file], second)).toMatchObject({ code: 0 });
  const moved = at((await serve(second)).url, lifter);
  expect(await moved.call(meApi.get)).toMatchObject({
    role: 'moderator',
    subscription: { status: 'active' },
  });
  expect((await moved.call(workoutApi.list, { query: {} })).items).toEqual([workout]);
  const { items } = await moved.call(wallApi.list, { query: {} });
  expect(await statusOf(items[0].thumbUrl)).toBe(200);
}, 300_000);

test.runIf(process.env.TEST_DATABASE_URL)(
  'on PostgreSQL a backup runs beside the server, and a restore waits for it to stop',
  async () => {
    const settings = await instance();
    const file = join(scratchDirectory(), 'gym.tar');
    await serve(settings);
    expect(await runCli(['backup', file], settings)).toMatchObject({ code: 0 });
    expect(await runCli(['restore', file], settings)).toEqual({
      code: 1,
      output: 'A server is running on this database. Stop it first.',
    });
  },
);

test.runIf(process.env.TEST_DATABASE_URL)(
  'several processes share the port, and end together when one dies',
  async () => {
    const server = await serve({ ...(await instance()), PROCESSES: '3', LOG_LEVEL: 'info' });
    // Each new connection goes to the next process, which logs its id.
    for (let n = 0; n < 6; n += 1) {
      const asking = request(`${server.url}/api/health`, { agent: false }).end();
      expect((await once(asking, 'response'))[0].resume().statusCode).toBe(204);
    }
    const pidsOf = () => new Set(server.output.match(/(?<="pid":)\d+(?=.*"reqId")/g));
    await expect.poll(() => pidsOf().size).toBe(3);

    process.kill(Number([...pidsOf()][0]), 'SIGKILL');
    expect(await server.exited).toBe(1);
    await expect(fetch(`${server.url}/api/health`)).rejects.toThrow();
  },
);

test.each(['SIGINT', 'SIGTERM'] as const)('%s lets a save finish, then exits', async (signal) => {
  const server = await serve(await instance());
  const lifter = await register(server.url);
  const socket = await TestSocket.open(lifter);
  const saving = request(`${server.url}/api/workouts/under-way`, {
    method: 'PUT',
    headers: {
      authorization: `Bearer ${lifter.accessToken()}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(saving, 'continue');

  const exited = server.stop(signal);
  await socket.closed;
  // Under npm, Ctrl-C arrives twice.
  server.child.kill(signal);
  const [response] = await once(saving.end(JSON.stringify(workoutOf({ dip: '0x8' }))), 'response');
  expect(response.resume().statusCode).toBe(200);
  expect(await exited).toBe(0);
  expect(server.output).toBe(`Social Gym is running at ${server.url}\n`);
});

test('a server that npm started stops with the shell that npm ran it in', async () => {
  const shell = spawn(`"${process.execPath}" dist/cli.mjs serve && echo`, {
    shell: true,
    cwd: serverRoot,
    env: { ...(await instance()), PORT: '0', npm_lifecycle_event: 'start' },
  });
  const [url] = String(await once(shell.stdout, 'data')).match(/http\S+/);
  expect(await statusOf(`${url}/api/health`)).toBe(204);
  shell.kill();
  // The server holds the shell's output open for as long as it lives.
  await once(shell, 'close');
  await expect(fetch(`${url}/api/health`)).rejects.toThrow();
});

test('what stops a start is said plainly, and never with a setting’s value', async () => {
  const settings = await instance();
  const occupant = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => void occupant.close());
  await once(occupant, 'listening');
  const port = String((occupant.address() as AddressInfo).port);
  const failureOf = async (args, env) => {
    const { code, output } = await runCli(args, { ...settings, ...env });
    expect(code).toBe(1);
    return output;
  };

  expect(await failureOf(['serve'], { PORT: port })).toBe(
    `Port ${port} is in use. Stop what is using it, or set PORT to another.`,
  );
  expect(await failureOf(['serve'], { PORT: 'http', SMTP_URL: 'me:hunter2@mail' })).toBe(
    'These settings are wrong:\n  PORT: must be a whole number, 0–65535\n' +
      '  SMTP_URL: must be an address that starts with smtp:// or smtps://',
  );
  expect(
    await failureOf(['serve'], { DATABASE_URL: `postgres://me:hunter2@127.0.0.1:${port}/gym` }),
  ).toMatch(/^Could not open the database at DATABASE_URL: (?!.*hunter2).+$/);
  const elsewhere = { DATA_DIR: scratchDirectory(), DATABASE_URL: '' };
  for (const args of [
    ['backup', join(elsewhere.DATA_DIR, 'gym.tar')],
    ['moderator', 'me@example.com'],
  ]) {
    expect(await failureOf(args, elsewhere)).toMatch(/^There is no database in/);
  }
});

test('the fullest log holds no password, token, e-mail, signature or text', async () => {
  const settings = await instance();
  // The database's own error quotes the row that it refused.
  const directory = join(settings.DATA_DIR, 'database');
  const database = await openDatabase({ url: settings.DATABASE_URL, directory });
  await database.knex.raw(`alter table workouts add check (note is null)`).finally(database.close);

  const server = await serve({ ...settings, LOG_LEVEL: 'debug' });
  const anonymous = new TestClient(server.url);
  const lifter = await register(server.url);
  await TestSocket.open(lifter);
  await anonymous.refusal(authApi.login, {
    body: { email: lifter.email, password: 'a-wrong-one' },
  });
  await anonymous.call(authApi.refresh, { body: lifter.tokens });
  await fetch(`${server.url}/api/auth/login`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: `{"password": ${TEST_PASSWORD}}`,
  });
  const { thumbUrl } = await postMedia(lifter, { caption: 'Private words' });
  await statusOf(thumbUrl);
  await statusOf(thumbUrl.replace('/media/', '/no-such-route/'));
  const body = workoutOf({ squat: '100x5' }, { note: 'Private words' });
  const failure = await lifter.refusal(workoutApi.put, { params: { id: 'refused-one' }, body });
  await server.stop();

  expect(failure).toMatchObject({ status: 500, code: 'internal' });
  expect(server.output).toMatch(/\/api\/auth\/login[^]*violates check constraint/);
  const { accessToken, refreshToken } = lifter.tokens;
  const signature = new URL(thumbUrl).searchParams.get('signature');
  const secrets = [TEST_PASSWORD, 'a-wrong-one', lifter.email, 'Private words'];
  for (const secret of [...secrets, accessToken, refreshToken, signature]) {
    expect(server.output.split('\n').filter((line) => line.includes(secret))).toEqual([]);
  }
});
