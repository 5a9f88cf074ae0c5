import { meApi } from '@social-gym/domain/account';
import type { Endpoint, ErrorBody, ParsedRequestOf, ResponseOf } from '@social-gym/domain/api';
import { catalogueExercise } from '@social-gym/domain/catalogue';
import type { Exercise } from '@social-gym/domain/exercise';
import { bodyweightApi, changesApi, exerciseApi, workoutApi } from '@social-gym/domain/history';
import type { WeighIn, Workout } from '@social-gym/domain/history';
import type { Me } from '@social-gym/domain/lifter';
import type { AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import { http } from '@/data/transport';

export class Refusal {
  constructor(
    readonly status: number,
    readonly body: ErrorBody,
  ) {}
}

export const refusal = (status: number, code: string, message = code): Refusal =>
  new Refusal(status, { code, message });

/** What the network does to one call. A `portal` answers with its own sign-in page. */
export type Fate = 'delivered' | 'unreachable' | 'reply-lost' | 'portal';

type Handler<E extends Endpoint> = (
  request: ParsedRequestOf<E> & { token?: string },
) => ResponseOf<E>;

/** An in-memory stand-in for the API. Requests and answers must pass the shared schemas. */
export class FakeServer {
  me: Me = {
    id: 'lifter-00001',
    email: 'lifter@example.com',
    handle: 'lifter',
    displayName: 'Test lifter',
    avatarUrl: null,
    birthDate: '1998-06-15',
    gender: 'male',
    bodyweightKg: 82,
    unit: 'kg',
    timeZone: 'UTC',
    privacy: 'public',
    role: 'lifter',
    banned: false,
    createdAt: '2026-01-01T00:00:00.000Z',
    subscription: { status: 'active', plan: 'annual', expiresAt: '2100-01-01T00:00:00.000Z' },
  };
  readonly workouts = new Map<string, Workout & { version: number; writes: string[] }>();
  readonly exercises = new Map<string, Exercise & { version: number }>();
  readonly bodyweights = new Map<string, WeighIn & { version: number }>();
  /** Every call that arrived, as `PUT /workouts/abc`. */
  readonly calls: string[] = [];
  fateOf: (call: string) => Fate = () => 'delivered';

  private version = 0;
  private restoredVersion = 0;
  private readonly routes: { endpoint: Endpoint; pattern: RegExp; handle: Handler<never> }[] = [];

  constructor() {
    this.on(meApi.get, () => this.me);
    this.on(workoutApi.put, ({ params, body }) => this.putWorkout(params.id, body));
    this.on(workoutApi.delete, ({ params, query }) =>
      this.deleteWorkout(params.id, query.revision),
    );
    this.on(exerciseApi.put, ({ params, body }) => {
      const exercise = { ...params, ...body, ownerId: this.me.id, defaultRestSec: 90 };
      return this.exercises
        .set(params.id, { ...exercise, version: (this.version += 1) })
        .get(params.id)!;
    });
    this.on(bodyweightApi.put, ({ params, body }) => this.weighIn(params.date, body.weightKg));
    this.on(bodyweightApi.delete, ({ params }) => this.weighIn(params.date, null));
    this.on(changesApi.get, ({ query }) => {
      const newsIn = <Row extends { version: number }>(rows: Map<string, Row>): Row[] =>
        [...rows.values()].filter(({ version }) => version > query.since);
      const changed = newsIn(this.workouts);
      return {
        workouts: changed.filter(({ status }) => status === 'finished'),
        deletedWorkoutIds: changed.filter(({ status }) => status === 'deleted').map(({ id }) => id),
        exercises: newsIn(this.exercises),
        bodyweights: newsIn(this.bodyweights),
        version: this.version,
        hasMore: false,
        wasRestored: query.since < this.restoredVersion,
      };
    });
    http.defaults.adapter = (config) => this.answer(config);
  }

  /** Adds or replaces a call. Throw a `refusal` to refuse it. */
  on<E extends Endpoint>(endpoint: E, handle: Handler<E>): void {
    const pattern = new RegExp(
      `^${endpoint.method} ${endpoint.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`,
    );
    this.routes.unshift({ endpoint, pattern, handle: handle as Handler<never> });
  }

  /** Also what another device would do. */
  putWorkout(id: string, input: ParsedRequestOf<typeof workoutApi.put>['body']): Workout {
    const stored = this.workouts.get(id);
    const write = JSON.stringify(input);
    if (stored?.writes.includes(write)) return stored;
    if (stored?.status === 'deleted') throw refusal(409, 'workout_deleted');
    this.requireRevision(id, input.revision);
    this.workouts.set(id, {
      ...input,
      id,
      userId: this.me.id,
      status: 'finished',
      localDate: input.localDate ?? input.startedAt.slice(0, 10),
      revision: (input.revision ?? stored?.revision ?? 0) + 1,
      volumeKg: 0,
      exercises: input.exercises.map((entry) => {
        const exercise =
          catalogueExercise(entry.exerciseId) ?? this.exercises.get(entry.exerciseId);
        if (!exercise) throw refusal(400, 'invalid_input', 'There is no such exercise.');
        const sets = entry.sets.map((set) => ({ ...set, isPR: false }));
        return { ...entry, name: exercise.name, equipment: exercise.equipment, sets };
      }),
      version: (this.version += 1),
      writes: [...(stored?.writes ?? []), write],
    });
    return this.workouts.get(id)!;
  }

  deleteWorkout(id: string, revision?: number): void {
    const stored = this.workouts.get(id);
    if (!stored) throw refusal(404, 'not_found');
    if (stored.status === 'deleted') return;
    this.requireRevision(id, revision);
    this.workouts.set(id, {
      ...stored,
      status: 'deleted',
      exercises: [],
      version: (this.version += 1),
    });
  }

  weighIn(date: string, weightKg: number | null): void {
    this.bodyweights.set(date, { date, weightKg, version: (this.version += 1) });
  }

  /** Returns the function that restores this backup. */
  backUp(): () => void {
    const tables: Map<string, unknown>[] = [this.workouts, this.exercises, this.bodyweights];
    const copies = tables.map((table) => new Map(table));
    return () => {
      tables.forEach((table, index) => {
        table.clear();
        copies[index]!.forEach((row, key) => table.set(key, row));
      });
      this.restoredVersion = this.version += 1;
    };
  }

  private requireRevision(id: string, revision?: number): void {
    const current = this.workouts.get(id)?.revision ?? 0;
    if (revision !== undefined && revision < current) throw refusal(409, 'stale_revision');
  }

  private async answer(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    const call = `${config.method?.toUpperCase()} ${config.url}`;
    const respond = (status: number, data: unknown): AxiosResponse => ({
      status,
      data,
      statusText: '',
      headers: {},
      config,
    });
    const fate = this.fateOf(call);
    if (fate === 'unreachable') throw new Error('Network Error');
    if (fate === 'portal') return respond(200, '<html>Welcome to the gym’s Wi-Fi</html>');
    this.calls.push(call);
    const [status, data] = this.handle(call, config);
    if (fate === 'reply-lost') throw new Error('Network Error');
    return respond(status, data);
  }

  private handle(
    call: string,
    { params: query, data, headers }: InternalAxiosRequestConfig,
  ): [number, unknown] {
    const route = this.routes.find(({ pattern }) => pattern.test(call));
    if (!route) return [404, { code: 'not_found', message: `The fake has no ${call}.` }];
    const { endpoint, pattern, handle } = route;
    try {
      const answer = handle({
        params: endpoint.params?.parse({ ...pattern.exec(call)?.groups }),
        query: endpoint.query?.parse(query ?? {}),
        body: endpoint.body?.parse(JSON.parse(data)),
        token: headers.Authorization?.toString().replace('Bearer ', ''),
      } as never);
      return endpoint.response ? [200, endpoint.response.parse(answer)] : [204, ''];
    } catch (error) {
      if (error instanceof Refusal) return [error.status, error.body];
      return [400, { code: 'invalid_input', message: String(error) }];
    }
  }
}
