import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, test } from 'vitest';

import { openDatabase } from '../apps/server/src/db/database';
import { driftedCounts } from '../apps/server/src/testing/leaderboard';
import { register } from '../apps/server/src/testing/server-process';
import { DATABASES, newInstance, serve } from './support/instance';
import { Phone } from './support/phone';

const KILLS = 50;

test.each(DATABASES)(
  `${KILLS} kills during writes lose and double nothing that was acknowledged (%s)`,
  async (kind) => {
    const settings = await newInstance(kind);
    const directory = join(settings.DATA_DIR, 'database');
    let server = await serve(settings);
    const phones = [];
    for (let n = 0; n < 4; n += 1) phones.push(new Phone(await register(server.url)));

    for (let kill = 0; kill < KILLS; kill += 1) {
      const firstWrites = await Promise.all(phones.map((phone) => phone.write(server.url)));
      expect(firstWrites).toEqual(phones.map(() => null));
      const failures = phones.map((phone) => phone.writeUntilFailure(server.url));
      // Each kill falls at another point of the writes under way.
      await sleep(kill * 4);
      await server.stop('SIGKILL');
      expect(await Promise.all(failures)).toEqual(phones.map(() => 'no answer'));

      // The first restarts wait for the lock to go stale. The rest are spared those 3 seconds.
      if (kill >= 2) await rm(`${directory}.lock`, { recursive: true, force: true });
      server = await serve(settings);
    }

    for (const phone of phones) await phone.expectAllKeptOnce(server.url);
    expect(await server.stop()).toBe(0);
    const database = await openDatabase({ url: settings.DATABASE_URL, directory });
    expect(await driftedCounts(database.knex).finally(database.close)).toEqual([]);
    console.log(`${phones.flatMap((phone) => phone.acknowledged).length} writes acknowledged`);
  },
  840_000,
);
