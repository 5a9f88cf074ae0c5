import pg from 'pg';

import type { ErrorHandler } from './connection';

interface Subscription {
  channel: string;
  onPayload: (payload: string) => void;
  onResume?: () => void;
}

export function listenStatement(channel: string): string {
  return `listen ${pg.escapeIdentifier(channel)}`;
}

/** Who listens on which channel. It outlives the connections that carry the notifications. */
export class Subscriptions {
  private readonly all: Subscription[] = [];

  constructor(private readonly onError: ErrorHandler) {}

  add(subscription: Subscription): void {
    this.all.push(subscription);
  }

  /** Makes a new connection the carrier, and tells earlier subscribers that it is back. */
  async attach(client: pg.Client): Promise<void> {
    client.on('notification', ({ channel, payload = '' }) => {
      for (const subscription of this.all) {
        if (subscription.channel === channel) this.guard(() => subscription.onPayload(payload));
      }
    });
    const interrupted = [...this.all];
    for (const { channel } of interrupted) await client.query(listenStatement(channel));
    for (const { onResume } of interrupted) this.guard(() => onResume?.());
  }

  // A subscriber that threw inside pg's parser would take the connection down with it.
  private guard(callback: () => void): void {
    try {
      callback();
    } catch (error) {
      this.onError(error as Error);
    }
  }
}
