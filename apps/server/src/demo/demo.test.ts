import { join, resolve } from 'node:path';

import { authApi, meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { leaderboardApi } from '@social-gym/domain/leaderboard';
import { expect, test } from 'vitest';

import { TestClient } from '../testing/client';
import { heldLifts } from '../testing/leaderboard';
import { useTestServer } from '../testing/use-test-server';
import { demoSettings } from './demo.command';
import { openSignIns, seedDemo } from './seed';
import { demoSteps } from './steps';

const server = useTestServer();
const real = useTestServer();

test('the demo keeps away from the real database, bucket and mail server', () => {
  const settings = demoSettings({
    DATA_DIR: 'gym',
    DATABASE_URL: 'postgres://db.example.com/gym',
    S3_URL: 'https://s3.example.com/gym',
    SMTP_URL: 'smtp://mail.example.com',
  });
  expect(settings.DATA_DIR).toBe(join(resolve('gym'), 'demo'));
  expect([settings.DATABASE_URL, settings.S3_URL, settings.SMTP_URL].filter(Boolean)).toEqual([]);
});

test('a database with real accounts is refused', async () => {
  await real.signUp();
  await expect(seedDemo(real.context, demoSteps, () => {})).rejects.toThrow('real accounts');
});

test(
  'the printed sign-ins open a full demo, which is built only once',
  { timeout: 300_000 },
  async () => {
    const ran: string[] = [];
    await seedDemo(server.context, demoSteps.slice(0, 2), (name) => ran.push(name));
    await seedDemo(server.context, demoSteps, (name) => ran.push(name));
    await seedDemo(server.context, demoSteps, (name) => ran.push(name));
    expect(ran).toEqual(demoSteps.map(({ name }) => name));

    const [lifter, moderator] = await Promise.all(
      (await openSignIns(server.context)).map(async ({ email, password }) => {
        const tokens = await server.anonymous.call(authApi.login, { body: { email, password } });
        return new TestClient(server.url, () => tokens.accessToken);
      }),
    );
    const board = await lifter!.call(leaderboardApi.board, { query: { lift: 'bench-press' } });
    expect(board.total).toBe(2001);
    expect(board.me).toMatchObject({ e1rm: 122.5 });
    expect(board.items.filter(({ handle }) => !/^demo_\d+$/.test(handle))).toEqual([]);
    const { items } = await lifter!.call(workoutApi.list, { query: { limit: 3 } });
    expect(items.map(({ name }) => name)).toEqual(['Legs', 'Pull day', 'Push day']);
    expect(await moderator!.call(meApi.get)).toMatchObject({ role: 'moderator' });
    expect(await heldLifts(server.context.db)).toMatchObject([{ ownerId: 'demo_013' }]);
  },
);
