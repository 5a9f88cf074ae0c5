import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

export interface Releases {
  url: string;
  /** From now on every script has a new name and the old names are gone, as after an upgrade. */
  releaseNext(): void;
  stop(): void;
}

export const NEXT_SCRIPTS = '_expo/next/';
const FIRST_SCRIPTS = '_expo/static/';

/** An address in front of the test's server, at which one build of the app can stand in for two. */
export async function serveReleases(serverUrl: string): Promise<Releases> {
  let isNext = false;

  async function pass(call: IncomingMessage, reply: ServerResponse): Promise<unknown> {
    const { method, url = '' } = call;
    if (isNext && url.includes(FIRST_SCRIPTS)) return reply.writeHead(404).end();
    const passed = request(serverUrl + url.replace(NEXT_SCRIPTS, FIRST_SCRIPTS), {
      method,
      headers: { ...call.headers, 'accept-encoding': 'identity', 'if-none-match': '"none"' },
    });
    const [answer] = (await once(call.pipe(passed), 'response')) as [IncomingMessage];
    const { 'content-length': _length, ...headers } = answer.headers;
    reply.writeHead(answer.statusCode!, headers);
    const namesScripts = /html|javascript/.test(headers['content-type'] ?? '');
    if (!isNext || !namesScripts) return answer.pipe(reply);
    return reply.end(
      (await text(answer))
        .replaceAll(FIRST_SCRIPTS, NEXT_SCRIPTS)
        .replaceAll('revision:"', 'revision:"next-'),
    );
  }

  const listener = createServer(
    (call, reply) => void pass(call, reply).catch(() => reply.destroy()),
  );
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://localhost:${(listener.address() as AddressInfo).port}`,
    releaseNext: () => (isNext = true),
    stop: () => listener.close().closeAllConnections(),
  };
}
