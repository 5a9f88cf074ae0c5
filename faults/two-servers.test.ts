import { accountApi, authApi, meApi } from '@social-gym/domain/account';
import { messageApi, newMessageEvent, sendMessageEvent } from '@social-gym/domain/message';
import { cheerApi, cheerEvent } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { wallApi } from '@social-gym/domain/wall';
import pg from 'pg';
import PgBoss from 'pg-boss';
import { expect, onTestFinished, test } from 'vitest';

import { LIMITS } from '../apps/server/src/modules/auth/throttle';
import { befriend } from '../apps/server/src/testing/belongings';
import { TestClient } from '../apps/server/src/testing/client';
import { TEST_PASSWORD } from '../apps/server/src/testing/lifters';
import { sampleVideo } from '../apps/server/src/testing/media-samples';
import { postMedia, statusOf } from '../apps/server/src/testing/posts';
import { s3Settings } from '../apps/server/src/testing/s3';
import { scratchDirectory } from '../apps/server/src/testing/scratch';
import { at, register } from '../apps/server/src/testing/server-process';
import { TestSocket } from '../apps/server/src/testing/socket';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { newInstance, serve } from './support/instance';
import { startRelay } from './support/relay';

/** Two servers that start at the same moment, and share nothing but PostgreSQL and a bucket. */
async function startPair() {
  const { DATABASE_URL } = await newInstance('PostgreSQL');
  const env = { DATABASE_URL, ...s3Settings, RATE_LIMITS: 'on' };
  const servers = await Promise.all(
    [1, 2].map(() => serve({ ...env, DATA_DIR: scratchDirectory() })),
  );
  const relay = await startRelay(...servers.map(({ url }) => url));
  const [ann, ben] = [await register(relay.url), await register(relay.url)];
  await befriend(ann, ben);
  return { DATABASE_URL, servers, relay, ann, ben };
}

/** Calls go to the servers in turn, so two in a row reach one each. */
const onBoth = async (call) => [await call(), await call()];

test('messages cross between the servers once each and in order', async () => {
  const { ann, ben } = await startPair();
  const [senders, receivers] = [
    await onBoth(() => TestSocket.open(ann)),
    await onBoth(() => TestSocket.open(ben)),
  ];
  const texts = Array.from({ length: 20 }, (_, n) => `Message ${n}`);
  for (const [n, text] of texts.entries()) {
    const message = { id: `message-${n}`, recipientId: ben.id, text };
    // Again on the other server, as after a lost acknowledgement.
    for (const sender of [senders[n % 2], senders[(n + 1) % 2]]) {
      expect(await sender.ask(sendMessageEvent.type, message)).toMatchObject({ type: 'ack' });
    }
  }

  for (const socket of receivers) {
    await expect
      .poll(() => socket.events(newMessageEvent.type).map(({ text }) => text))
      .toEqual(texts);
  }
  expect(await onBoth(() => ben.call(messageApi.unread))).toEqual([{ count: 20 }, { count: 20 }]);
  await receivers[0].ask('message:read', { userId: ann.id, position: 20 });
  for (const socket of senders) await socket.waitFor(({ type }) => type === 'message:read');
});

test('cheers through both servers add up, and watchers on both hear the total', async () => {
  const { relay, ann, ben } = await startPair();
  const { id } = await logWorkout(ann, { squat: '100x5' }, { shared: true });
  const watchers = await onBoth(() => TestSocket.open(ann));
  for (const watcher of watchers) await watcher.watch(`workout/${id}`);
  const fans = [ben, ...(await Promise.all([1, 2, 3, 4].map(() => register(relay.url))))];

  const params = { targetType: 'workout', targetId: id } as const;
  await Promise.all([...fans, ...fans].map((fan) => fan.call(cheerApi.put, { params })));
  for (const watcher of watchers) {
    await expect.poll(() => watcher.events(cheerEvent.type).at(-1)).toMatchObject({ count: 5 });
  }

  await ann.call(authApi.logout);
  expect(await Promise.all(watchers.map(({ closed }) => closed))).toEqual([1008, 1008]);
});

test.runIf(s3Settings.S3_URL)(
  'media uploaded to one is served by both, until a block',
  async () => {
    const { ann, ben } = await startPair();
    await postMedia(ann);
    await postMedia(ann, { file: await sampleVideo() });
    const { items } = await ben.call(wallApi.list, { query: {} });
    const links = items.flatMap(({ mediaUrl, thumbUrl }) => [mediaUrl, thumbUrl]);
    expect(links).toHaveLength(4);

    for (const link of links) {
      const [whole] = await onBoth(async () =>
        Buffer.from(await (await fetch(link)).arrayBuffer()),
      );
      for (const part of await onBoth(() => fetch(link, { headers: { range: 'bytes=10-49' } }))) {
        expect([part.status, Buffer.from(await part.arrayBuffer())]).toEqual([
          206,
          whole.subarray(10, 50),
        ]);
      }
    }
    await ann.call(socialApi.block, { params: { userId: ben.id } });
    for (const link of links) expect(await onBoth(() => statusOf(link))).toEqual([404, 404]);
  },
);

test('wrong passwords count against one throttle, whichever server hears them', async () => {
  const { relay, ann } = await startPair();
  const { attempts } = LIMITS.guessesAtAccountFromAddress;
  const body = { email: ann.email, password: 'not-the-password' };
  const statuses = [];
  for (let n = 0; n < attempts + 2; n += 1) {
    statuses.push((await new TestClient(relay.url).refusal(authApi.login, { body })).status);
  }
  expect(statuses).toEqual([...Array(attempts).fill(401), 429, 429]);
});

test('when one server dies, the other serves its lifters and finishes its job', async () => {
  const { DATABASE_URL, servers, relay, ann, ben } = await startPair();
  const database = new pg.Client(DATABASE_URL);
  await database.connect();
  onTestFinished(() => database.end());
  const accounts = async () => (await database.query('select from users')).rowCount;

  // Holding the job's lock keeps the purge waiting on the server that is about to die.
  await database.query(`select pg_advisory_lock(hashtext('jobs'), hashtext('purge-accounts'))`);
  await at(servers[0].url, ann).call(accountApi.delete, { body: { password: TEST_PASSWORD } });
  await servers[0].stop('SIGKILL');
  relay.targets.shift();
  expect(await accounts()).toBe(2);
  await database.query('select pg_advisory_unlock_all()');

  // The next tick of the schedule, an hour early.
  const db = { executeSql: (text, values) => database.query(text, values) };
  await new PgBoss({ db }).send('purge-accounts', {});
  await expect.poll(accounts).toBe(1);
  expect(await ben.call(meApi.get)).toMatchObject({ id: ben.id });
});
