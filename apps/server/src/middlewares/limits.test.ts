import { once } from 'node:events';
import { request } from 'node:http';

import { aboutApi, authApi, meApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { DAY_MS } from '@social-gym/domain/time';
import { nanoid } from 'nanoid';
import { expect, test } from 'vitest';

import { TestSocket } from '../testing/socket';
import { useTestServer } from '../testing/use-test-server';
import { logWorkout, workoutOf } from '../testing/workouts';

const server = useTestServer({ env: { RATE_LIMITS: 'on' } });

const times = (count, work) => Promise.all(Array.from({ length: count }, (_, n) => work(n)));
const nested = (depth) => JSON.parse('['.repeat(depth) + ']'.repeat(depth));
const params = { id: 'some-workout' };

test.each([
  ['PUT', '/workouts/some-workout', 'application/json', 1024 * 1024 + 1],
  ['POST', '/media', 'multipart/form-data; boundary=x', 120 * 1024 * 1024],
  ['POST', '/imports', 'multipart/form-data; boundary=x', 31 * 1024 * 1024],
])(
  '%s %s refuses an oversize body before any of it is sent',
  async (method, path, type, length) => {
    const authorization = `Bearer ${(await server.signUp()).accessToken()}`;
    const headers = { authorization, 'content-type': type, 'content-length': length };
    const call = request(`${server.url}/api${path}`, { method, headers }).on('error', () => {});
    call.flushHeaders();
    const [response] = await once(call, 'response');
    call.destroy();
    expect(response.statusCode).toBe(413);
  },
);

test('JSON may be 16 deep and list 20,000 items, and the largest workout fits', async () => {
  const lifter = await server.signUp();
  const sending = (extra) => ({ params, body: { ...workoutOf({ squat: '100x5' }), extra } });
  await lifter.call(workoutApi.put, sending(nested(15)));
  expect(await lifter.refusal(workoutApi.put, sending(nested(16)))).toMatchObject({
    status: 400,
    code: 'too_deep',
  });
  expect(
    await lifter.refusal(workoutApi.put, { params, body: { exercises: Array(20_001).fill({}) } }),
  ).toMatchObject({ status: 413, message: 'A JSON request can list at most 20,000 items.' });

  const [entry] = workoutOf({ squat: '100x5' }).exercises;
  const exercises = Array.from({ length: 50 }, () => ({
    ...entry,
    id: nanoid(40),
    note: '🏋'.repeat(1000),
    sets: Array.from({ length: 50 }, () => ({ ...entry.sets[0], id: nanoid(40), rpe: 9.5 })),
  }));
  expect(await logWorkout(lifter, {}, { exercises })).toMatchObject({ volumeKg: 1_250_000 });
});

test('a month of queued work goes through at once, and a flood stops only its sender', async () => {
  const [lifter, neighbour] = [await server.signUp(), await server.signUp()];
  for (let n = 60; n > 0; n -= 1) {
    const finishedAt = new Date(Date.now() - (n * DAY_MS) / 2).toISOString();
    await logWorkout(lifter, { squat: '100x5' }, { finishedAt });
  }

  const flooder = await server.signUp();
  const statuses = [];
  // More than two windows' worth, in case a slow machine starts the second.
  await times(8, async () => {
    while (statuses.length < 2500 && !statuses.includes(429)) {
      const response = await flooder.fetch(meApi.get);
      await response.arrayBuffer();
      statuses.push(response.status);
    }
  });
  expect(statuses.filter((status) => status === 200).length).toBeGreaterThanOrEqual(1190);
  expect(statuses).toContain(429);
  await neighbour.call(meApi.get);
});

test('a gym behind one address is not held to the limit of one lifter', async () => {
  await times(8, async () => {
    for (let n = 0; n < 200; n += 1) await server.anonymous.call(aboutApi.get);
  });
  const response = await server.anonymous.fetch(aboutApi.get);
  expect(response.headers.get('x-ratelimit-limit')).toBe('30000');
});

test('a socket is closed by an oversize frame, and told to slow down by a flood', async () => {
  const lifter = await server.signUp();
  const [flooding, oversize] = [await TestSocket.open(lifter), await TestSocket.open(lifter)];
  const answers = await times(301, () => flooding.ask('watch', { topics: [] }));
  expect(answers.slice(299)).toMatchObject([{ type: 'ack' }, { data: { code: 'rate_limited' } }]);
  oversize.socket.send('x'.repeat(64 * 1024 + 1));
  expect([1006, 1009]).toContain(await oversize.closed);
});

test.each([undefined, null, [], 'text'])('the body %j is told what is missing', async (body) => {
  expect(await server.anonymous.refusal(authApi.login, { body })).toMatchObject({
    status: 400,
    message: 'The request needs a JSON object as its body.',
  });
});
