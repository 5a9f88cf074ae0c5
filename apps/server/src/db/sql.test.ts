import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';

import { openTestDatabase } from '../testing/database';
import { isUnavailable, type Database } from './database';
import { execute, isUniqueViolation, json, prepared, query, queryOne, sql } from './sql';

let database: Database;
let dispose: () => Promise<void>;

beforeAll(async () => {
  ({ database, dispose } = await openTestDatabase());
  await execute(database.knex, sql`create table plates (kg int primary key, details jsonb)`);
});
afterAll(() => dispose());

describe('values', () => {
  it('returns API types under camelCase names', async () => {
    const row = await queryOne(
      database.knex,
      sql`select '2027-01-06 09:04:40.5+02'::timestamptz as finished_at, '2000-02-29'::date as birth_date,
        9007199254740991::int8 as big, 102.5::numeric as best_e1rm, 0.1::float8 as ratio, true as done,
        null::int as nothing, ${json([{ rest_sec: 90 }])} as sets, ${['a"b', 'c,d']}::text[] as names,
        array[1, null]::int8[] as counts, array[2.5] as steps, array['2000-02-29'::date] as days,
        array['2027-01-06Z'::timestamptz] as times, 'infinity'::timestamptz as never,
        current_setting('TimeZone') as zone, current_setting('jit') as jit`,
    );
    expect(row).toEqual({
      finishedAt: '2027-01-06T07:04:40.500Z',
      birthDate: '2000-02-29',
      big: Number.MAX_SAFE_INTEGER,
      bestE1rm: 102.5,
      ratio: 0.1,
      done: true,
      nothing: null,
      sets: [{ rest_sec: 90 }],
      names: ['a"b', 'c,d'],
      counts: [1, null],
      steps: [2.5],
      days: ['2000-02-29'],
      times: ['2027-01-06T00:00:00.000Z'],
      never: 'infinity',
      zone: 'UTC',
      jit: 'off',
    });
  });

  it('writes any time as Date does', async () => {
    const time = fc.date({
      min: new Date('-001000-01-01'),
      max: new Date('+012000-01-01'),
      noInvalidDate: true,
    });
    await fc.assert(
      fc.asyncProperty(time, async (date) => {
        const row = await queryOne(database.knex, sql`select ${date}::timestamptz as at`);
        expect(row).toEqual({ at: date.toISOString() });
      }),
    );
  });

  it('leaves question marks alone', async () => {
    const row = await queryOne(
      database.knex,
      sql`select ${json({ a: 1 })} ? 'a' as has, 'why?? \\?' as text, ${'?'}::text as value`,
    );
    expect(row).toEqual({ has: true, text: 'why?? \\?', value: '?' });
  });

  it('carries 30 MB each way', async () => {
    const notes = Array.from({ length: 30_000 }, (_, index) => `${index}é`.padEnd(1000, 'x'));
    await execute(database.knex, sql`insert into plates values (50, ${json(notes)})`);
    const row = await queryOne<{ details: string[] }>(
      database.knex,
      sql`select details from plates where kg = 50`,
    );
    expect(row?.details.join() === notes.join()).toBe(true);
  });
});

describe('statements', () => {
  it('goes on after failures in parsing, binding and running', async () => {
    const { knex } = database;
    for (let round = 0; round < 200; round++) {
      const results = await Promise.allSettled([
        query(knex, sql`selec ${round}`),
        query(knex, sql`select ${'five'}::int`),
        query(knex, prepared(sql`select 1 / ${0}::int`)),
        query(knex, sql`select 1 / 0`),
        query(knex, prepared(sql`select ${round}::int as round`)),
      ]);
      expect(
        results.map((result) =>
          result.status === 'fulfilled' ? result.value : result.reason.code,
        ),
      ).toEqual(['42601', '22P02', '22012', '22012', [{ round }]]);
    }
  });

  it('rolls a failed transaction back, and keeps parameters out of the message', async () => {
    const error = await database.knex
      .transaction(async (transaction) => {
        expect(await execute(transaction, sql`insert into plates values (${20}), (${25})`)).toBe(2);
        await execute(transaction, sql`insert into plates values (20, ${json('secret')})`);
      })
      .catch((caught) => caught);
    expect(isUniqueViolation(error, 'plates_pkey')).toBe(true);
    expect(isUniqueViolation(error, 'another')).toBe(false);
    expect(isUnavailable(error)).toBe(false);
    expect(error.message).not.toContain('secret');
    expect(await query(database.knex, sql`select kg from plates where kg in (20, 25)`)).toEqual([]);
  });

  it('prepares a marked statement once, and raises an event for each run', async () => {
    const onQuery = vi.fn();
    await database.knex.transaction(async (transaction) => {
      database.knex.on('query', onQuery);
      for (const reps of [1, 2])
        await query(transaction, prepared(sql`select ${reps}::int as reps`));
      database.knex.off('query', onQuery);
      const kept = sql`select from pg_prepared_statements where statement like '% as reps'`;
      expect(await execute(transaction, kept)).toBe(1);
    });
    expect(onQuery).toHaveBeenCalledTimes(2);
  });
});

describe('listen', () => {
  it('hears what commits, and nothing that rolls back', async () => {
    const heard: string[] = [];
    await database.listen('Gym floor', (payload) => heard.push(payload));
    const undone = await database.knex.transaction();
    await execute(undone, sql`select pg_notify('Gym floor', ${'undone'})`);
    await undone.rollback();
    await database.knex.transaction(async (transaction) => {
      await execute(transaction, sql`select pg_notify('elsewhere', ${'other'})`);
      await execute(transaction, sql`select pg_notify('Gym floor', ${'done 💪'})`);
      expect(heard).toEqual([]);
    });
    await execute(database.knex, sql`select pg_notify('Gym floor', ${'alone'})`);
    await expect.poll(() => heard, { timeout: 30_000 }).toEqual(['done 💪', 'alone']);
  });
});
