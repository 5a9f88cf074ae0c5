import { randomBytes } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';

import { changesApi, workoutApi } from '@social-gym/domain/history';
import { templateApi } from '@social-gym/domain/template';
import { list } from 'tar';
import { beforeAll, expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../../config/settings';
import { openStores, type Stores } from '../../context';
import { appliedNames, migrate } from '../../db/migrate';
import { migrations } from '../../db/migrations';
import { execute, query, raw, sql } from '../../db/sql';
import { addBelongings } from '../../testing/belongings';
import { TestClient } from '../../testing/client';
import { createEmptyDatabase, createTestDatabase } from '../../testing/database';
import { s3Settings } from '../../testing/s3';
import { scratchDirectory, scratchFile } from '../../testing/scratch';
import { putTemplate } from '../../testing/templates';
import { startTestServer } from '../../testing/test-server';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout, workoutOf } from '../../testing/workouts';
import { findTables } from './backup.queries';
import { backUp } from './backup.service';
import { restore } from './restore.service';

const server = useTestServer();
const postgresUrl = process.env.TEST_DATABASE_URL;
let file: string;

beforeAll(async () => {
  await addBelongings(server);
  await execute(
    server.context.db,
    sql`insert into throttles select n, n, 'infinity' from generate_series(1, 1234) n`,
  );
  file = join(server.context.settings.DATA_DIR, 'backup.tar');
  await backUp(server.context, file);
});

async function open(creating = createEmptyDatabase(), env = {}) {
  const { settings, drop } = await creating;
  const stores = await openStores(readSettings({ ...settings, ...env }));
  onTestFinished(() => stores.database.close().then(drop));
  return stores;
}

async function everythingIn({ database, files }: Stores) {
  const found = {};
  for (const { name } of await findTables(database.knex)) {
    // A restore moves these two on.
    const line = `(to_jsonb(t) - 'history_version' - 'restored_version')::text`;
    const rows = await query<{ line }>(database.knex, raw(`select ${line} as line from ${name} t`));
    found[name] = rows.map(({ line }) => line).sort();
  }
  for await (const key of files.list()) {
    found[key] = (await buffer(await files.read(key))).toString('base64');
  }
  return found;
}

const constraintsOf = ({ database }: Stores) =>
  query(
    database.knex,
    sql`select conname from pg_constraint where contype = 'f' and convalidated order by 1`,
  );

test('a backup is a plain tar that only its owner can read', () => {
  const paths: string[] = [];
  list({ file, sync: true, strict: true, onReadEntry: ({ path }) => void paths.push(path) });
  expect(paths).toEqual(expect.arrayContaining(['manifest.json', 'tables/throttles/3.json.gz']));
  expect(statSync(file).mode & 0o777).toBe(0o600);
  expect(readdirSync(dirname(file)).filter((name) => name.includes('partial'))).toEqual([]);
});

test('every row, file and foreign key comes back, and nothing is overwritten afterwards', async () => {
  const target = await open();
  expect(await restore(target, file)).toMatchObject({ files: 4 });
  const restored = await everythingIn(target);
  expect(restored).toEqual(await everythingIn(server.context));
  expect(await constraintsOf(target)).toEqual(await constraintsOf(server.context));

  await expect(restore(target, file)).rejects.toThrow('This instance has accounts');
  expect(await everythingIn(target)).toEqual(restored);
});

test.runIf(postgresUrl)('an instance moves to the embedded database and back', async () => {
  const [embedded, postgres] = [await open(createTestDatabase('')), await open()];
  const second = join(scratchDirectory(), 'second.tar');
  await restore(embedded, file);
  await backUp(embedded, second);
  await restore(postgres, second);
  expect(await everythingIn(postgres)).toEqual(await everythingIn(server.context));
});

test.runIf(s3Settings.S3_URL)('media moves to S3 and back to a disk', async () => {
  const [inBucket, onDisk] = [await open(createTestDatabase(), s3Settings), await open()];
  const second = join(scratchDirectory(), 'second.tar');
  await restore(inBucket, file);
  await backUp(inBucket, second);
  await restore(onDisk, second);
  expect(await everythingIn(onDisk)).toMatchObject(await everythingIn(server.context));
});

test('an older backup is loaded in its own schema and then migrated; a newer one is refused', async () => {
  const next = {
    name: '999-next',
    sql: `alter table users rename column email to address;
          create table notes (id integer generated always as identity, twice integer generated always as (id * 2) stored, body jsonb not null);
          insert into notes (body) select 'null' from users`,
  };
  const later = [...migrations, next];
  const upgraded = await open(createTestDatabase());
  await restore(upgraded, file, later);
  expect(await query(upgraded.database.knex, sql`select address from users order by 1`)).toEqual([
    { address: 'the_friend@example.com' },
    { address: 'the_owner@example.com' },
  ]);

  const newer = join(scratchDirectory(), 'newer.tar');
  await backUp(upgraded, newer);
  const target = await open(createTestDatabase());
  await expect(restore(target, newer)).rejects.toThrow('made by a newer Social Gym');

  await migrate(target.database.knex, later);
  await expect(restore(target, file, later)).rejects.toThrow('set up for a later release');
  await restore(target, newer, later);
  expect(
    await query(target.database.knex, sql`insert into notes (body) values ('1') returning twice`),
  ).toEqual([{ twice: 6 }]);
});

test('a file that is cut short, changed or no backup leaves nothing behind', async () => {
  const target = await open();
  const whole = readFileSync(file);
  const firstFile = whole.indexOf('files/uploads');
  const changedAt = (index: number) =>
    Buffer.from(whole).fill(~whole[index]! & 255, index, index + 1);
  const faulty = [
    ...[0, 300, 700, firstFile, firstFile + 600, whole.indexOf('checksum.sha256')].map((length) =>
      whole.subarray(0, length),
    ),
    changedAt(firstFile + 600),
    changedAt(firstFile + 20),
    changedAt(whole.indexOf('tables/users/') + 560),
    Buffer.from('Date,Exercise\n'.repeat(200)),
  ];
  for (const bytes of faulty) {
    await expect(restore(target, await scratchFile(bytes))).rejects.toThrow('damaged or cut short');
    expect([await everythingIn(target), await appliedNames(target.database.knex)]).toEqual([
      {},
      [],
    ]);
  }
});

test('a file far larger than a stream’s buffer comes back whole', async () => {
  const [source, target] = [await open(createTestDatabase()), await open(createTestDatabase())];
  const video = randomBytes(20 * 1024 * 1024 + 1);
  await source.files.putFile('uploads/large', await scratchFile(video));
  const large = join(scratchDirectory(), 'large.tar');
  await backUp(source, large);
  await restore(target, large);
  expect(video.equals(await buffer(await target.files.read('uploads/large')))).toBe(true);
});

test('a backup made during writes holds each of them whole or not at all', async () => {
  const lifter = await server.signUp();
  const during = join(scratchDirectory(), 'during.tar');
  let isDone = false;
  const writers = Array.from({ length: 3 }, async () => {
    while (!isDone) await logWorkout(lifter, { squat: '100x5' });
  });
  await logWorkout(lifter, { squat: '100x5' });
  await backUp(server.context, during).finally(() => (isDone = true));
  await Promise.all(writers);

  const target = await open(createTestDatabase());
  await restore(target, during);
  const [counts] = await query<{ workouts; bests }>(
    target.database.knex,
    sql`select count(*) as workouts,
          (select count(*) from workout_bests where user_id = ${lifter.id}) as bests
        from workouts where user_id = ${lifter.id}`,
  );
  expect(counts.workouts).toBeGreaterThan(0);
  expect(counts.bests).toBe(counts.workouts);
});

test('a device learns of a restore, misses nothing after it, and can put back what was lost', async () => {
  const lifter = await server.signUp();
  const template = await putTemplate(lifter);
  const earlier = join(scratchDirectory(), 'earlier.tar');
  await backUp(server.context, earlier);
  const lost = await logWorkout(lifter, { squat: '100x5' });
  const { version: since, wasRestored } = await lifter.call(changesApi.get, { query: {} });
  expect(wasRestored).toBe(false);

  const database = await createTestDatabase();
  const stores = await openStores(readSettings(database.settings));
  await restore(stores, earlier).finally(stores.database.close);
  const restored = await startTestServer({ database });
  onTestFinished(restored.stop);
  const device = new TestClient(restored.url, lifter.accessToken);
  // More writes than were lost, which a plain count of versions would not notice.
  const later = [
    await logWorkout(device, { squat: '60x5' }),
    await logWorkout(device, { squat: '70x5' }),
  ];

  const changes = await device.call(changesApi.get, { query: { since } });
  expect(changes).toMatchObject({ wasRestored: true, bodyweights: [] });
  expect(changes.workouts.map(({ id }) => id)).toEqual(later.map(({ id }) => id));
  expect(await device.call(changesApi.get, { query: { since: changes.version } })).toMatchObject({
    wasRestored: false,
    workouts: [],
  });

  const putBack = [
    await device.call(workoutApi.put, {
      params: lost,
      body: { ...workoutOf({ squat: '100x5' }), revision: 2 },
    }),
    await device.call(templateApi.put, { params: template, body: { ...template, revision: 2 } }),
    await putTemplate(device, { id: template.id }),
  ];
  expect(putBack.map(({ revision }) => revision)).toEqual([3, 3, 4]);
});
