import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo } from 'node:net';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';

/** What the network does to one call. Each may wait for as long as it likes. */
export interface Fault {
  beforeRequest?(): Promise<unknown>;
  /** The server has answered. Returning 'drop' cuts the connection in place of the reply. */
  beforeReply?(): Promise<unknown>;
}

export interface Relay {
  url: string;
  /** The servers behind the address, which take calls and sockets in turn. */
  targets: string[];
  /** Each meets one of the next calls. */
  faults: Fault[];
}

const ignore = (): void => {};

/** One address in front of the test's own servers. */
export async function startRelay(...targets: string[]): Promise<Relay> {
  const relay: Relay = { url: '', targets, faults: [] };
  let turn = 0;
  const nextServer = (): { host: string; port: number } => ({
    host: '127.0.0.1',
    port: Number(new URL(relay.targets[turn++ % relay.targets.length]!).port),
  });

  async function pass(call: IncomingMessage, reply: ServerResponse): Promise<void> {
    const [server, fault] = [nextServer(), relay.faults.shift()];
    const body = await buffer(call);
    await fault?.beforeRequest?.();
    const { method, url: path, headers } = call;
    const passed = request({ ...server, method, path, headers, agent: false }).end(body);
    const [answer] = (await once(passed, 'response')) as [IncomingMessage];
    const content = await buffer(answer);
    if ((await fault?.beforeReply?.()) === 'drop') reply.destroy();
    else reply.writeHead(answer.statusCode!, answer.headers).end(content);
  }

  const listener = createServer(
    (call, reply) => void pass(call, reply).catch(() => reply.destroy()),
  );
  listener.on('upgrade', ({ url, headers }: IncomingMessage, device) => {
    const server = connect(nextServer());
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}\r\n`);
    server.write(`GET ${url} HTTP/1.1\r\n${lines.join('')}\r\n`);
    pipeline(device, server, ignore);
    pipeline(server, device, ignore);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => listener.close().closeAllConnections());
  relay.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return relay;
}
