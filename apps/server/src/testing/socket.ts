import { once } from 'node:events';

import { SOCKET_PATH, SOCKET_PROTOCOL, watchEvent, type Frame } from '@social-gym/domain/realtime';
import { WebSocket } from 'ws';

import type { TestClient } from './client';

export class TestSocket {
  /** Every event and answer received so far. */
  readonly frames: Frame[] = [];
  readonly closed: Promise<number>;
  private lastRef = 0;

  private constructor(readonly socket: WebSocket) {
    socket.setMaxListeners(0);
    socket.on('message', (data) => this.frames.push(JSON.parse(data.toString()) as Frame));
    this.closed = new Promise((resolve) => socket.on('close', resolve));
  }

  static async open(client: TestClient): Promise<TestSocket> {
    const url = `${client.url.replace('http', 'ws')}/api${SOCKET_PATH}`;
    const opened = new TestSocket(
      new WebSocket(url, [SOCKET_PROTOCOL, client.accessToken() ?? '-']),
    );
    await once(opened.socket, 'open');
    return opened;
  }

  /** The data of every event of one type received so far. */
  events(type: string): unknown[] {
    return this.frames.filter((frame) => frame.type === type).map(({ data }) => data);
  }

  async waitFor(isWanted: (frame: Frame) => boolean): Promise<Frame> {
    for (;;) {
      const found = this.frames.find(isWanted);
      if (found) return found;
      await once(this.socket, 'message', { signal: AbortSignal.timeout(30_000) });
    }
  }

  /** Resolves with the `ack` or `error` frame. */
  ask(type: string, data: unknown): Promise<Frame> {
    const ref = (this.lastRef += 1);
    this.socket.send(JSON.stringify({ type, data, ref }));
    return this.waitFor((frame) => frame.ref === ref);
  }

  async watch(...topics: string[]): Promise<void> {
    await this.ask(watchEvent.type, { topics });
  }
}
