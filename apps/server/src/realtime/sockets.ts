import type { ServerEvent } from '@social-gym/domain/realtime';
import type { WebSocket } from 'ws';
import type { z } from 'zod';

export interface Connection {
  userId: string;
  sessionId: string;
  origin: string;
  socket: WebSocket;
  topics: string[];
}

/** Sets of connections by key, with no empty set left behind. */
class Groups {
  private readonly groups = new Map<string, Set<Connection>>();

  get(key: string): Connection[] {
    return [...(this.groups.get(key) ?? [])];
  }

  add(key: string, connection: Connection): void {
    this.groups.set(key, (this.groups.get(key) ?? new Set()).add(connection));
  }

  remove(key: string, connection: Connection): void {
    const group = this.groups.get(key);
    if (group?.delete(connection) && group.size === 0) this.groups.delete(key);
  }
}

/** The sockets that are open on this server. Others are reached through a broadcast. */
export class Sockets {
  private readonly byLifter = new Groups();
  private readonly byTopic = new Groups();

  add(connection: Connection): void {
    this.byLifter.add(connection.userId, connection);
  }

  remove(connection: Connection): void {
    this.watch(connection, []);
    this.byLifter.remove(connection.userId, connection);
  }

  watch(connection: Connection, topics: string[]): void {
    for (const topic of connection.topics) this.byTopic.remove(topic, connection);
    connection.topics = topics;
    for (const topic of topics) this.byTopic.add(topic, connection);
  }

  of(userId: string): Connection[] {
    return this.byLifter.get(userId);
  }

  /** Anyone can name a topic, so check what each of them may see before sending. */
  watching(topic: string): Connection[] {
    return this.byTopic.get(topic);
  }

  send<Data extends z.ZodType>(
    connections: Connection[],
    event: ServerEvent<Data>,
    data: z.output<Data>,
  ): void {
    const frame = JSON.stringify({ type: event.type, data: event.data.parse(data) });
    for (const { socket } of connections) socket.send(frame);
  }
}
