import { accountApi, meApi } from '@social-gym/domain/account';
import { mediaApi } from '@social-gym/domain/media';
import { moderationApi, reportApi, type Decision } from '@social-gym/domain/moderation';
import { cheerApi, commentApi, topicOf } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { DAY_MS } from '@social-gym/domain/time';
import { wallApi, type Post } from '@social-gym/domain/wall';
import { nanoid } from 'nanoid';
import { expect, onTestFinished, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import { TEST_PASSWORD, type TestLifter } from '../../testing/lifters';
import { sampleVideo } from '../../testing/media-samples';
import { mediaOnDisk, postMedia, statusOf, upload } from '../../testing/posts';
import { TestSocket } from '../../testing/socket';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';
import { PURGE_JOB } from '../account/account.service';

const server = useTestServer();

interface Scene {
  author: TestLifter;
  viewer: TestLifter;
  post: Post;
}

const targetOf = ({ id }: Post) => ({ targetType: 'post', targetId: id }) as const;

async function newScene(): Promise<Scene> {
  const [author, viewer] = [await server.signUp(), await server.signUp()];
  await author.call(mediaApi.setAvatar, { body: { mediaId: (await upload(author)).id } });
  const workout = await logWorkout(author, { squat: '100x5' });
  const tag = { workoutId: workout.id, setId: workout.exercises[0]!.sets[0]!.id };
  const { id } = await postMedia(author, { file: await sampleVideo(), tag });
  return { author, viewer, post: await viewer.call(wallApi.get, { params: { id } }) };
}

function report(reporter: TestLifter, post: Post) {
  return reporter.call(reportApi.post, { body: { ...targetOf(post), reason: 'Spam' } });
}

async function moderate(post: Post, decision: Decision) {
  const moderator = await server.signUp({ role: 'moderator' });
  await report(await server.signUp(), post);
  const params = { id: nanoid() };
  await moderator.call(moderationApi.decide, { params, body: { ...targetOf(post), decision } });
  return () => moderator.call(moderationApi.undo, { params });
}

function block(blocker: TestLifter, blocked: TestLifter) {
  return blocker.call(socialApi.block, { params: { userId: blocked.id } });
}

/** Which of the ways to a post are open to the viewer. */
async function reach({ author, viewer, post }: Scene) {
  const isListed = async (query: object) =>
    (await (await viewer.fetch(wallApi.list, { query })).text()).includes(post.id);
  const lists = [{ scope: 'everyone' }, { scope: 'lifts' }, { userId: author.id }];
  const files = [post.mediaUrl, post.thumbUrl, post.posterUrl!];
  return {
    lists: await Promise.all(lists.map(isListed)),
    link: (await viewer.fetch(wallApi.get, { params: { id: post.id } })).status,
    comments: (await viewer.fetch(commentApi.list, { params: targetOf(post) })).status,
    files: await Promise.all(files.map(statusOf)),
    avatar: await statusOf(post.author.avatarUrl!),
  };
}

const OPEN = {
  lists: [true, true, true],
  link: 200,
  comments: 200,
  files: [200, 200, 200],
  avatar: 200,
};
const SHUT = { lists: [false, false, false], link: 404, comments: 404, files: [404, 404, 404] };

const cuts: [name: string, avatar: number, cut: (scene: Scene) => Promise<unknown>][] = [
  ['hiding', 200, ({ post }) => moderate(post, 'hide')],
  ['reporting', 200, ({ viewer, post }) => report(viewer, post)],
  ['blocking', 404, ({ viewer, author }) => block(viewer, author)],
  ['being blocked', 404, ({ viewer, author }) => block(author, viewer)],
  [
    'going private',
    200,
    ({ author }) => author.call(meApi.patch, { body: { privacy: 'followers' } }),
  ],
  ['banning', 404, ({ post }) => moderate(post, 'ban')],
  ['deleting the post', 200, ({ author, post }) => author.call(wallApi.delete, { params: post })],
  [
    'deleting the account',
    404,
    ({ author }) => author.call(accountApi.delete, { body: { password: TEST_PASSWORD } }),
  ],
];

test.each(cuts)('%s cuts off lists, links, media files and events', async (_name, avatar, cut) => {
  const scene = await newScene();
  const { viewer, post } = scene;
  const fan = await server.signUp();
  const marker = await postMedia(fan);
  const socket = await TestSocket.open(viewer);
  onTestFinished(() => socket.socket.close());
  await socket.watch(...[post, marker].map(({ id }) => topicOf({ type: 'post', id })));
  const isAbout =
    ({ id }: Post) =>
    (frame: object) =>
      JSON.stringify(frame).includes(id);

  await fan.call(cheerApi.put, { params: targetOf(post) });
  await socket.waitFor(isAbout(post));
  expect(await reach(scene)).toEqual(OPEN);

  await cut(scene);
  socket.frames.length = 0;
  // Events keep their order, so by the marker's any news of the post would have come.
  await fan.fetch(cheerApi.delete, { params: targetOf(post) });
  await scene.author.fetch(cheerApi.put, { params: targetOf(post) });
  await fan.call(cheerApi.put, { params: targetOf(marker) });
  await socket.waitFor(isAbout(marker));

  expect(socket.frames.filter(isAbout(post))).toEqual([]);
  expect(await reach(scene)).toEqual({ ...SHUT, avatar });
});

test('a followers-only post is open to an accepted follower, until removed', async () => {
  const scene = await newScene();
  const { author, viewer } = scene;
  await author.call(meApi.patch, { body: { privacy: 'followers' } });
  await viewer.call(socialApi.follow, { params: { userId: author.id } });
  expect(await reach(scene)).toMatchObject(SHUT);
  await author.call(socialApi.acceptFollower, { params: { userId: viewer.id } });
  expect(await reach(scene)).toEqual(OPEN);
  await author.call(socialApi.removeFollower, { params: { userId: viewer.id } });
  expect(await reach(scene)).toMatchObject(SHUT);
});

test('the author sees that a post was removed, and an undo brings it back', async () => {
  const scene = await newScene();
  const { author, post } = scene;
  const undo = await moderate(post, 'hide');
  const edited = await postMedia(author, { id: post.id, mediaId: post.mediaId, caption: 'Again' });
  expect(edited.hidden).toBe(true);

  await undo();
  expect(await reach(scene)).toEqual(OPEN);
});

test('a moderator opens a private post’s files once it is reported, and while a moderator', async () => {
  const { author, viewer, post } = await newScene();
  const moderator = await server.signUp({ role: 'moderator' });
  const { mediaUrl } = await moderator.call(wallApi.get, { params: { id: post.id } });
  const setPrivacy = (privacy: 'public' | 'followers') =>
    author.call(meApi.patch, { body: { privacy } });
  await setPrivacy('followers');
  expect(await statusOf(mediaUrl)).toBe(404);

  await setPrivacy('public');
  await report(viewer, post);
  await setPrivacy('followers');
  const { items } = await moderator.call(moderationApi.queue, { query: { limit: 100 } });
  const { imageUrl, videoUrl } = items.find(({ targetId }) => targetId === post.id)!.preview!;
  expect([await statusOf(imageUrl!), await statusOf(videoUrl!)]).toEqual([200, 200]);

  await execute(
    server.context.db,
    sql`update users set role = 'lifter' where id = ${moderator.id}`,
  );
  expect(await statusOf(videoUrl!)).toBe(404);
});

test('purging an account removes all its files', async () => {
  const purge = () => {
    server.clock.advance(DAY_MS);
    return server.runJob(PURGE_JOB);
  };
  await purge();
  const before = await mediaOnDisk(server.context);
  const { author } = await newScene();
  await upload(author);
  await author.call(accountApi.delete, { body: { password: TEST_PASSWORD } });
  await purge();

  expect(await mediaOnDisk(server.context)).toEqual(before);
});
