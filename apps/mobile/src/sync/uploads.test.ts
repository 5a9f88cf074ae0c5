import { workoutApi } from '@social-gym/domain/history';
import { mediaApi } from '@social-gym/domain/media';
import { wallApi, type Post, type SetTag } from '@social-gym/domain/wall';
import { waitFor } from '@testing-library/react-native';

import type { DraftFiles } from '@/services/draft-files';
import { signOut } from '@/store/session';
import { newDevice, restartDevice, workoutOf } from '@/testing/device';
import { FakeServer, refusal } from '@/testing/fake-server';

import { useDrafts } from './drafts';
import { saveWorkout } from './history';
import { syncNow } from './lifecycle';
import { cancelUpload, queuePost, retryDraft, useUpload } from './uploads';

const mockFiles = new Set<string>();
let mockIsDeviceFull = false;

jest.mock('@/services/draft-files', () => ({
  draftFilesOf: (): DraftFiles => ({
    async keep(name) {
      if (mockIsDeviceFull && name.endsWith('poster')) throw new Error('No space');
      mockFiles.add(name);
    },
    open: async (name) => (mockFiles.has(name) ? { uri: `file:///${name}`, close() {} } : null),
    remove: async (isUnwanted) =>
      mockFiles.forEach((name) => isUnwanted(name) && mockFiles.delete(name)),
  }),
}));

class WallServer extends FakeServer {
  readonly uploads = new Set<string>();
  readonly posts = new Map<string, { caption: string; tag?: SetTag | null }>();

  constructor() {
    super();
    const media = {
      mediaType: 'video',
      thumbUrl: '',
      width: 1,
      height: 1,
      durationSec: 1,
    } as const;
    this.on(mediaApi.upload, ({ query: { id = '' } }) => {
      this.uploads.add(id);
      return { ...media, id, url: '' };
    });
    this.on(wallApi.put, ({ params: { id }, body: { mediaId, caption, tag } }): Post => {
      if (!this.uploads.has(mediaId)) throw refusal(404, 'media_missing');
      if (tag && !this.workouts.has(tag.workoutId)) throw refusal(404, 'set_missing');
      this.posts.set(id, { caption, tag });
      const author = { id: this.me.id, handle: 'lifter', displayName: 'Lifter', avatarUrl: null };
      const links = { mediaUrl: '', posterUrl: null, thumbhash: '' };
      const state = { hidden: false, cheered: false, cheerCount: 0, commentCount: 0, lift: null };
      return {
        ...media,
        ...links,
        ...state,
        id,
        mediaId,
        caption,
        author,
        userId: author.id,
        createdAt: '',
      };
    });
  }

  get uploadCount() {
    return this.calls.filter((call) => call === 'POST /media').length;
  }
}

let server: WallServer;
beforeEach(async () => {
  mockIsDeviceFull = false;
  server = new WallServer();
  await newDevice(server);
});

const drafts = () => useDrafts.getState().drafts;
const settled = () => waitFor(() => expect(useUpload.getState().draftId).toBeNull());

async function post(tag: SetTag | null = null) {
  await queuePost({ mediaType: 'video', fileUri: 'a', posterUri: 'b', caption: 'Paused', tag });
  await settled();
}

async function reconnect() {
  server.fateOf = () => 'delivered';
  await syncNow();
  await settled();
}

test.each(['POST /media', 'PUT /posts'])('a lost reply to %s repeats nothing', async (lost) => {
  server.fateOf = (call) => (call.startsWith(lost) ? 'reply-lost' : 'delivered');
  await post();
  expect(drafts()).toHaveLength(1);
  await reconnect();

  expect([server.uploadCount, server.posts.size]).toEqual([1, 1]);
  expect([drafts(), [...mockFiles]]).toEqual([[], []]);
});

test('a draft survives a restart, and uploads again if its upload has gone', async () => {
  server.fateOf = (call) => (call.startsWith('PUT /posts') ? 'unreachable' : 'delivered');
  await post();
  server.uploads.clear();
  server.fateOf = () => 'delivered';
  await restartDevice();
  await settled();

  expect(server.uploadCount).toBe(2);
  expect([...server.posts.values()]).toEqual([{ caption: 'Paused', tag: null }]);
});

test.each([
  [422, 'media_too_long', 'another-file', 1],
  [507, 'storage_full', 'connection', 2],
])('after %i %s the draft and its caption stay', async (status, code, awaits, uploadCount) => {
  server.on(mediaApi.upload, () => {
    throw refusal(status, code, 'The cause');
  });
  await post();
  await restartDevice();
  await settled();

  expect(drafts()).toMatchObject([
    { caption: 'Paused', setback: { message: 'The cause', awaits } },
  ]);
  expect(server.uploadCount).toBe(uploadCount);
});

test('a cancelled upload waits for the lifter', async () => {
  await queuePost({ mediaType: 'photo', fileUri: 'a', posterUri: null, caption: '', tag: null });
  const { id } = drafts()[0]!;
  await cancelUpload(id);
  await restartDevice();
  await settled();
  expect(server.posts.size).toBe(0);

  await retryDraft(id);
  await settled();
  expect(server.posts.size).toBe(1);
});

test('a tag waits for its workout, and is dropped if the workout is no more', async () => {
  server.on(workoutApi.put, () => {
    throw refusal(503, 'unavailable');
  });
  const workout = workoutOf({ squat: '100x5' });
  const tag = { workoutId: workout.id, setId: workout.exercises[0]!.sets[0]!.id };
  await saveWorkout(workout);
  await post(tag);
  expect(server.posts.size).toBe(0);

  server.on(workoutApi.put, ({ params, body }) => server.putWorkout(params.id, body));
  await retryDraft(drafts()[0]!.id);
  await settled();
  await post({ ...tag, workoutId: 'deleted-workout' });
  expect([...server.posts.values()].map((each) => each.tag)).toEqual([tag, null]);
});

test('a full device refuses the post and keeps no part of it', async () => {
  mockIsDeviceFull = true;
  await expect(post()).rejects.toThrow('Free some space');
  expect([drafts(), [...mockFiles]]).toEqual([[], []]);
});

test('erasing the account removes its drafts’ files', async () => {
  server.fateOf = () => 'unreachable';
  await post();
  await restartDevice();
  expect(mockFiles.size).toBe(2);

  await signOut({ erase: true });
  expect(mockFiles.size).toBe(0);
});
