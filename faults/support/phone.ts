import { everyItem, type Endpoint } from '@social-gym/domain/api';
import { workoutApi } from '@social-gym/domain/history';
import { commentApi } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { nanoid } from 'nanoid';
import { expect } from 'vitest';

import { TestClient } from '../../apps/server/src/testing/client';
import { workoutOf } from '../../apps/server/src/testing/workouts';

interface Write {
  endpoint: Endpoint;
  params: { id: string };
  body: object;
}

/** Writes as the app's outbox does: in order, and each again until it is acknowledged. */
export class Phone {
  /** Every write that the server acknowledged. None of them is ever sent again. */
  readonly acknowledged: Write[] = [];
  private unsent: Write[] = [];

  constructor(private readonly lifter: TestClient) {}

  /** Sends one write. Gives the status and code of a refusal, or null for success. */
  async write(url: string): Promise<string | null> {
    if (this.unsent.length === 0) this.queueWorkout();
    const [next] = this.unsent as [Write];
    try {
      const response = await this.at(url).fetch(next.endpoint, next);
      const { code } = (await response.json()) as { code?: string };
      if (!response.ok) return `${response.status} ${code}`;
    } catch {
      return 'no answer';
    }
    this.acknowledged.push(next);
    this.unsent.shift();
    return null;
  }

  async writeUntilFailure(url: string): Promise<string> {
    for (;;) {
      const failure = await this.write(url);
      if (failure) return failure;
    }
  }

  /** Sends what is still queued, then compares the server's rows and totals with what was sent. */
  async expectAllKeptOnce(url: string): Promise<void> {
    while (this.unsent.length > 0) expect(await this.write(url)).toBeNull();
    const lifter = this.at(url);
    const ids = this.acknowledged
      .filter(({ endpoint }) => endpoint === workoutApi.put)
      .map(({ params }) => params.id);

    const kept = [];
    for await (const each of everyItem((query) => lifter.call(workoutApi.list, { query }))) {
      kept.push(`${each.id}, revision ${each.revision}`);
    }
    expect(kept.sort()).toEqual(ids.map((id) => `${id}, revision 1`).sort());

    for (const id of ids) {
      const { commentCount } = await lifter.call(socialApi.sharedWorkout, { params: { id } });
      const params = { targetType: 'workout', targetId: id } as const;
      const { items } = await lifter.call(commentApi.list, { params, query: {} });
      expect([commentCount, items.length]).toEqual([1, 1]);
    }
  }

  private at(url: string): TestClient {
    return new TestClient(url, this.lifter.accessToken);
  }

  /** Each is heavier than the last, so that it moves records and ranks too. */
  private queueWorkout(): void {
    const id = nanoid();
    const lifts = { squat: `${60 + this.acknowledged.length / 10}x5`, dip: '0x8 0x8' };
    this.unsent = [
      {
        endpoint: workoutApi.put,
        params: { id },
        body: workoutOf(lifts, { revision: 0, shared: true }),
      },
      {
        endpoint: commentApi.put,
        params: { id: nanoid() },
        body: { targetType: 'workout', targetId: id, text: 'Felt light' },
      },
    ];
  }
}
