import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';

import { openTestDatabase } from '../testing/database';
import { migrate } from './migrate';
import { execute, query, sql, type Db } from './sql';

const first = {
  name: '1',
  sql: `create table notes (text text); insert into notes values ('why?')`,
};
const second = { name: '2', sql: `insert into notes values ('second')` };
const notes = sql`select text from notes order by text`;

let knex: Db;
let dispose: () => Promise<void>;

beforeAll(async () => {
  ({
    database: { knex },
    dispose,
  } = await openTestDatabase(() => {}));
});
beforeEach(() =>
  execute(knex, sql`drop table if exists notes, knex_migrations, knex_migrations_lock`).then(
    () => {},
  ),
);
afterAll(() => dispose());

it('applies each migration once when several servers start together', async () => {
  await Promise.all([1, 2, 3].map(() => migrate(knex, [first])));
  await Promise.all([1, 2, 3].map(() => migrate(knex, [first, second])));
  expect(await query(knex, notes)).toEqual([{ text: 'second' }, { text: 'why?' }]);
});

it('leaves no changes and no lock when it is cut short', async () => {
  await migrate(knex, [first]);
  await expect(migrate(knex, [first, second, { name: '3', sql: 'select 1 / 0' }])).rejects.toThrow(
    'division by zero',
  );
  expect(await query(knex, notes)).toEqual([{ text: 'why?' }]);
  await migrate(knex, [first, second]);
  expect(await query(knex, notes)).toHaveLength(2);
});

it('refuses a database from a newer release', async () => {
  await migrate(knex, [first, second]);
  await expect(migrate(knex, [first])).rejects.toThrow('written by a newer release');
});
