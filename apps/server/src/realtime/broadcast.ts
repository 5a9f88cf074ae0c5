import type { Context } from '../context';
import { execute, sql, type Db } from '../db/sql';

const CHANNEL = 'social_gym';

/**
 * News for every server that shares the database. The payload holds ids only (PostgreSQL carries
 * 8,000 bytes); each server loads the rest and tells its own sockets.
 */
export interface Broadcast<Payload> {
  name: string;
  deliver(context: Context, payload: Payload): void | Promise<void>;
}

/** Inside a transaction, the news goes out on commit. */
export async function announce<Payload>(
  db: Db,
  broadcast: Broadcast<Payload>,
  payload: Payload,
): Promise<void> {
  await execute(
    db,
    sql`select pg_notify(${CHANNEL}, ${JSON.stringify([broadcast.name, payload])})`,
  );
}

/** Closes a lifter's sockets, or those of one session, after a sign-out, a ban or a deletion. */
export const disconnect: Broadcast<{ userId: string; sessionId?: string }> = {
  name: 'disconnect',
  deliver({ sockets }, { userId, sessionId }) {
    for (const connection of sockets.of(userId)) {
      if (!sessionId || connection.sessionId === sessionId) connection.socket.close(1008);
    }
  },
};

/** Returns a function that stops the deliveries and waits for the one under way. */
export async function deliverBroadcasts(
  context: Context,
  onMissed: () => void,
): Promise<() => Promise<void>> {
  const broadcasts = [
    disconnect,
    ...context.features.flatMap((feature) => feature.broadcasts ?? []),
  ];
  const byName = new Map(broadcasts.map((broadcast) => [broadcast.name, broadcast]));
  let stopped = false;
  // One at a time, so that devices hear of things in the order in which they were committed.
  let deliveries = Promise.resolve();

  const deliver = async (text: string): Promise<void> => {
    const [name, payload] = JSON.parse(text) as [string, never];
    if (!stopped) await byName.get(name)?.deliver(context, payload);
  };
  await context.database.listen(
    CHANNEL,
    (text) => {
      deliveries = deliveries
        .then(() => deliver(text))
        .catch((err: unknown) => context.log.error({ err }, 'Broadcast failed'));
    },
    onMissed,
  );
  return () => {
    stopped = true;
    return deliveries;
  };
}
