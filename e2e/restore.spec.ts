import { join } from 'node:path';

import { bodyweightApi, changesApi, exerciseApi, workoutApi } from '@social-gym/domain/history';
import { templateApi } from '@social-gym/domain/template';

import { readSettings } from '../apps/server/src/config/settings';
import { openStores } from '../apps/server/src/context';
import { backUp } from '../apps/server/src/modules/backup/backup.service';
import { restore } from '../apps/server/src/modules/backup/restore.service';
import { createTestDatabase } from '../apps/server/src/testing/database';
import { BENCH_DAY, putTemplate } from '../apps/server/src/testing/templates';
import { startTestServer } from '../apps/server/src/testing/test-server';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { expect, test } from './support/fixtures';
import { signIn } from './support/session';

test('a device puts back what the server lost to a restored backup', async ({ openApp }) => {
  let server = await startTestServer({ jobs: true });
  try {
    const lifter = await server.signUp();
    const edited = await logWorkout(lifter, { squat: '100x5' });
    const deleted = await logWorkout(lifter, { squat: '500x5' });
    const dropped = await putTemplate(lifter, { name: 'Dropped' });
    const file = join(server.context.settings.DATA_DIR, 'backup.tar');
    await backUp(server.context, file);

    const page = await openApp(lifter, '/templates', { baseURL: server.url });
    await expect(page.getByText('Dropped')).toBeVisible();
    const params = { id: 'log-press' };
    const body = { name: 'Log press', muscleGroup: 'shoulders', equipment: 'other' } as const;
    await lifter.call(exerciseApi.put, { params, body });
    await logWorkout(lifter, { [params.id]: '60x5' }, { name: 'Later', shared: true });
    await logWorkout(lifter, { squat: '105x5' }, { id: edited.id, name: 'Edited' });
    await lifter.call(workoutApi.delete, { params: deleted, query: {} });
    await lifter.call(bodyweightApi.put, {
      params: { date: '2026-02-03' },
      body: { weightKg: 80 },
    });
    const items = [{ ...BENCH_DAY.items[0]!, exerciseId: params.id }];
    await putTemplate(lifter, { name: 'Strongman', items });
    await lifter.call(templateApi.delete, { params: dropped });
    await page.reload();
    await expect(page.getByText('Strongman')).toBeVisible();
    await expect(page.getByText('Dropped')).toBeHidden();
    await page.goto('/');
    await expect(page.getByText('Edited').first()).toBeVisible();

    async function training(): Promise<unknown> {
      const { workouts, exercises, bodyweights } = await lifter.call(changesApi.get, { query: {} });
      const templates = await lifter.call(templateApi.mine, { query: {} });
      return [new Set(workouts), exercises, bodyweights, templates.items];
    }
    const before = await training();

    const database = await createTestDatabase();
    const stores = await openStores(readSettings(database.settings));
    await restore(stores, file).finally(stores.database.close);
    await server.stop();
    server = await startTestServer({
      jobs: true,
      database,
      env: { PORT: new URL(server.url).port },
    });

    // Its session began after the backup, so it is gone too.
    await signIn(page, lifter);
    await expect.poll(training).toEqual(before);
  } finally {
    await server.stop();
  }
});
