import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { meApi } from '@social-gym/domain/account';
import { cheerApi, cheerEvent } from '@social-gym/domain/reactions';
import { expect, onTestFinished, test } from 'vitest';

import { register } from '../apps/server/src/testing/server-process';
import { TestSocket } from '../apps/server/src/testing/socket';
import { logWorkout } from '../apps/server/src/testing/workouts';
import { newInstance, serve } from './support/instance';
import { Phone } from './support/phone';

// Only the throwaway PostgreSQL of tools/with-postgres.sh has this control.
const control = process.env.TEST_PG_CTL;
const pgCtl = (...args) => promisify(execFile)(control, args);

test.runIf(control).each(['fast', 'immediate'])(
  'while PostgreSQL is stopped (%s), calls get 503 and then the server recovers by itself',
  async (mode) => {
    const server = await serve(await newInstance('PostgreSQL'));
    const lifter = await register(server.url);
    const { id } = await logWorkout(lifter, { squat: '100x5' }, { shared: true });
    const socket = await TestSocket.open(lifter);
    const phones = [new Phone(await register(server.url)), new Phone(await register(server.url))];
    const failures = phones.map((phone) => phone.writeUntilFailure(server.url));
    await expect.poll(() => phones[0].acknowledged.length).toBeGreaterThan(10);

    await pgCtl('stop', '-m', mode);
    onTestFinished(async () => void (await pgCtl('status').catch(() => pgCtl('start'))));
    expect(await Promise.all(failures)).toEqual(['503 unavailable', '503 unavailable']);
    expect(await lifter.refusal(meApi.get)).toEqual({
      status: 503,
      code: 'unavailable',
      message: 'The server cannot reach its database. Try again shortly.',
    });

    await pgCtl('start');
    // Events may have been missed, so each device is made to reconnect and catch up.
    expect(await socket.closed).toBe(1012);
    for (const phone of phones) await phone.expectAllKeptOnce(server.url);
    const again = await TestSocket.open(lifter);
    await again.watch(`workout/${id}`);
    await lifter.call(cheerApi.put, { params: { targetType: 'workout', targetId: id } });
    await again.waitFor(({ type }) => type === cheerEvent.type);
    expect(await server.stop()).toBe(0);
  },
);
