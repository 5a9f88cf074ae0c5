import { afterAll, afterEach, beforeAll } from 'vitest';

import { startTestServer, type TestServer, type TestServerOptions } from './test-server';

/** One server for a test file. Its clock goes back to real time after each test. */
export function useTestServer(options?: TestServerOptions): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer(options)));
  afterEach(() => server.clock.set(new Date()));
  afterAll(() => server.stop());
  return server;
}
