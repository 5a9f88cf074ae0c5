import { EventEmitter, once } from 'node:events';

import { authApi } from '@social-gym/domain/account';
import { workoutApi } from '@social-gym/domain/history';
import { mediaApi } from '@social-gym/domain/media';
import { messageApi } from '@social-gym/domain/message';
import { cheerApi, commentApi } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { wallApi } from '@social-gym/domain/wall';
import { describe, expect, test } from 'vitest';

import { befriend } from '../apps/server/src/testing/belongings';
import { samplePhoto } from '../apps/server/src/testing/media-samples';
import { formOf } from '../apps/server/src/testing/posts';
import { at, register } from '../apps/server/src/testing/server-process';
import { workoutOf } from '../apps/server/src/testing/workouts';
import { DATABASES, newInstance, serve } from './support/instance';
import { startRelay, type Relay } from './support/relay';

/** Holds the next call at one point of its way. Gives a function that lets it go on. */
async function hold(relay: Relay, point: 'beforeRequest' | 'beforeReply', send) {
  const gate = new EventEmitter();
  relay.faults.push({ [point]: () => (gate.emit('held'), once(gate, 'open')) });
  const answer = send();
  await once(gate, 'held');
  return () => (gate.emit('open'), answer);
}

/** Ways for a call to be made twice. Each gives the answer that the device ends up using. */
const repeats = {
  async 'a dropped reply'(relay, send) {
    relay.faults.push({ beforeReply: async () => 'drop' });
    await expect(send()).rejects.toThrow('fetch failed');
    return send();
  },
  async 'a reply that comes after the retry'(relay, send) {
    const release = await hold(relay, 'beforeReply', send);
    return send().finally(release);
  },
  async 'a request that arrives together with its retry'(relay, send) {
    const release = await hold(relay, 'beforeRequest', send);
    return (await Promise.all([send(), release()]))[0];
  },
};

describe.each(DATABASES)('%s', (kind) => {
  async function start() {
    const server = await serve(await newInstance(kind));
    const [relay, lifter] = [await startRelay(server.url), await register(server.url)];
    return { server, relay, lifter, device: at(relay.url, lifter) };
  }

  test.each(Object.entries(repeats))('after %s, every write counts once', async (_name, repeat) => {
    const { server, relay, lifter, device } = await start();
    const friend = await register(server.url);
    await befriend(lifter, friend);
    const twice = (endpoint, request) => repeat(relay, () => device.call(endpoint, request));
    const target = { targetType: 'workout', targetId: 'the-workout' };

    await twice(workoutApi.put, {
      params: { id: target.targetId },
      body: workoutOf({ squat: '100x5' }, { revision: 0, shared: true }),
    });
    await twice(cheerApi.put, { params: target });
    await twice(commentApi.put, { params: { id: 'the-comment' }, body: { ...target, text: 'Go' } });
    const form = formOf({ file: await samplePhoto() });
    await twice(mediaApi.upload, { query: { id: 'the-upload' }, form });
    await twice(wallApi.put, { params: { id: 'the-post' }, body: { mediaId: 'the-upload' } });
    await twice(messageApi.send, {
      params: { id: 'the-message' },
      body: { recipientId: friend.id, text: 'Hello' },
    });
    const tokens = await twice(authApi.refresh, { body: lifter.tokens });

    expect((await friend.call(socialApi.feed, { query: {} })).items).toMatchObject([
      { id: target.targetId, cheerCount: 1, commentCount: 1 },
    ]);
    expect((await lifter.call(workoutApi.list, { query: {} })).items).toMatchObject([
      { revision: 1 },
    ]);
    expect((await friend.call(wallApi.list, { query: {} })).items).toMatchObject([
      { id: 'the-post' },
    ]);
    expect(await friend.call(messageApi.unread)).toEqual({ count: 1 });
    await lifter.call(authApi.refresh, { body: tokens });
  });

  test('a save that arrives after a later edit or a delete undoes neither', async () => {
    const { relay, lifter, device } = await start();
    for (const id of ['edited-later', 'deleted-later']) {
      const body = workoutOf({ squat: '100x5' }, { revision: 0, name: 'First' });
      const send = () => device.fetch(workoutApi.put, { params: { id }, body });
      const release = await hold(relay, 'beforeRequest', send);
      await send();
      const edit = { ...body, revision: 1, name: 'Edited' };
      if (id === 'edited-later') await device.call(workoutApi.put, { params: { id }, body: edit });
      else await device.call(workoutApi.delete, { params: { id }, query: { revision: 1 } });
      await release();
    }
    expect((await lifter.call(workoutApi.list, { query: {} })).items).toMatchObject([
      { id: 'edited-later', name: 'Edited', revision: 2 },
    ]);
  });
});
