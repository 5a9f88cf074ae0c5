import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { authApi, meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { messageApi } from '@social-gym/domain/message';
import { templateApi } from '@social-gym/domain/template';
import { wallApi } from '@social-gym/domain/wall';
import { wrapApi } from '@social-gym/domain/wrap';
import { expect, onTestFinished, test } from 'vitest';

import { readSettings } from '../../config/settings';
import { openStores } from '../../context';
import { serverRoot } from '../../paths';
import { OWNED_IDS, PRIVATE_TEXTS, SHARED_TEXTS } from '../../testing/belongings';
import { TestClient } from '../../testing/client';
import { createEmptyDatabase } from '../../testing/database';
import { TEST_PASSWORD } from '../../testing/lifters';
import { statusOf } from '../../testing/posts';
import { startTestServer } from '../../testing/test-server';
import { logWorkout } from '../../testing/workouts';
import { restore } from './restore.service';

const releases = join(serverRoot, '../../fixtures/releases');

test.each(readdirSync(releases))('a backup made by release %s opens', async (release) => {
  const database = await createEmptyDatabase();
  const stores = await openStores(readSettings(database.settings));
  await restore(stores, join(releases, release, 'backup.tar')).finally(stores.database.close);
  const server = await startTestServer({ database });
  onTestFinished(server.stop);

  const { accessToken } = await server.anonymous.call(authApi.login, {
    body: { email: PRIVATE_TEXTS.email, password: TEST_PASSWORD },
  });
  const owner = new TestClient(server.url, () => accessToken);
  const itemsOf = async (endpoint) => (await owner.call(endpoint, { query: {} })).items;

  expect(await owner.call(meApi.get)).toMatchObject({ birthDate: PRIVATE_TEXTS.birthDate });
  expect(await itemsOf(workoutApi.list)).toHaveLength(3);
  expect(await owner.call(workoutApi.get, { params: { id: OWNED_IDS.workout } })).toMatchObject({
    note: PRIVATE_TEXTS.note,
    volumeKg: 992.5,
  });
  const [post] = await itemsOf(wallApi.list);
  expect(post).toMatchObject({ caption: SHARED_TEXTS.caption, cheerCount: 1, commentCount: 1 });
  expect(await statusOf(post.mediaUrl)).toBe(200);
  expect(await itemsOf(wrapApi.list)).toMatchObject([
    { totalVolumeKg: 420 },
    { totalVolumeKg: 420 },
  ]);
  expect(await itemsOf(templateApi.mine)).toHaveLength(2);
  expect(await itemsOf(messageApi.conversations)).toMatchObject([
    { lastMessage: { text: PRIVATE_TEXTS.message, template: { name: PRIVATE_TEXTS.template } } },
  ]);

  const next = await logWorkout(owner, { 'bench-press': '82.5x5 85x5' });
  expect(next.exercises[0].sets.map(({ isPR }) => isPR)).toEqual([false, true]);
});
