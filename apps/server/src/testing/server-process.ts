import { spawn, type ChildProcess } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';

import { authApi, meApi } from '@social-gym/domain/account';
import { subscriptionApi } from '@social-gym/domain/subscription';

import { serverRoot } from '../paths';
import { TestClient } from './client';
import { TEST_PASSWORD, TEST_PROFILE, type TestLifter } from './lifters';

type Env = Record<string, string | undefined>;

/** The built command line in a process of its own. It sees no settings but those it is given. */
export class CliProcess {
  readonly child: ChildProcess;
  /** Its exit code, or null if a signal ended it. */
  readonly exited: Promise<number | null>;
  /** All that it has printed, on either stream. */
  output = '';

  constructor(args: string[], env: Env, cli = join(serverRoot, 'dist/cli.mjs')) {
    this.child = spawn(process.execPath, [cli, ...args], {
      env: { PATH: process.env.PATH, PORT: '0', ...env },
    });
    for (const stream of [this.child.stdout, this.child.stderr]) {
      stream?.on('data', (chunk: Buffer) => (this.output += String(chunk)));
    }
    this.exited = once(this.child, 'close').then(([code]) => code as number | null);
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
    this.child.kill(signal);
    return this.exited;
  }
}

export type ServerProcess = CliProcess & { url: string };

export async function runCli(
  args: string[],
  env: Env,
): Promise<{ code: number | null; output: string }> {
  const command = new CliProcess(args, env);
  return { code: await command.exited, output: command.output.trim() };
}

export function startServerProcess(env: Env, cli?: string): Promise<ServerProcess> {
  const server = new CliProcess(['serve'], env, cli);
  return new Promise((resolve, reject) => {
    server.child.stdout?.on('data', function awaitAddress() {
      const url = server.output.match(/is running at (\S+)\n/)?.[1];
      if (!url) return;
      server.child.stdout?.off('data', awaitAddress);
      resolve(Object.assign(server, { url }));
    });
    void server.exited.then(() => reject(new Error(`The server did not start: ${server.output}`)));
  });
}

/** A lifter on a trial, made through the API alone. The token lasts 15 minutes. */
export async function register(url: string): Promise<TestLifter> {
  const handle = `lifter_${randomBytes(4).toString('hex')}`;
  const email = `${handle}@example.com`;
  const tokens = await new TestClient(url).call(authApi.register, {
    body: { email, password: TEST_PASSWORD },
  });
  const client = new TestClient(url, () => tokens.accessToken);
  const { id } = await client.call(meApi.putProfile, { body: { ...TEST_PROFILE, handle } });
  await client.call(subscriptionApi.startTrial, { body: { plan: 'monthly' } });
  return Object.assign(client, { id, handle, email, tokens });
}

/** The same lifter, calling another address. */
export function at(url: string, lifter: TestClient): TestClient {
  return new TestClient(url, lifter.accessToken);
}
