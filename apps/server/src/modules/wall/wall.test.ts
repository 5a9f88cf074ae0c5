import { exerciseApi, workoutApi, type Workout } from '@social-gym/domain/history';
import { wallApi, type Post, type WallScope } from '@social-gym/domain/wall';
import { nanoid } from 'nanoid';
import { describe, expect, test } from 'vitest';

import { execute, sql } from '../../db/sql';
import type { TestLifter } from '../../testing/lifters';
import { postMedia, upload } from '../../testing/posts';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';

const server = useTestServer();

const read = (lifter: TestLifter, { id }: Post) => lifter.call(wallApi.get, { params: { id } });

async function listed(viewer: TestLifter, query: { scope?: WallScope; userId?: string }) {
  const ids: string[] = [];
  let cursor: string | undefined;
  do {
    const page = await viewer.call(wallApi.list, { query: { ...query, cursor, limit: 2 } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor ?? undefined;
  } while (cursor);
  return ids;
}

function tagOf({ id, exercises }: Workout, index = 0) {
  return { workoutId: id, setId: exercises.at(-1)!.sets[index]!.id };
}

describe('a post', () => {
  test('is made once however often it is sent, and keeps its place when edited', async () => {
    const author = await server.signUp();
    const post = await postMedia(author, { caption: 'First' });
    const same = { id: post.id, mediaId: post.mediaId };
    expect(post).toMatchObject({ userId: author.id, mediaType: 'photo', hidden: false });

    expect(await postMedia(author, { ...same, caption: 'First' })).toEqual(post);
    expect(await postMedia(author, { ...same, caption: 'New' })).toEqual({
      ...post,
      caption: 'New',
    });
    expect(await listed(author, { userId: author.id })).toEqual([post.id]);
  });

  test('takes a caption of 300 emoji or with markup as typed, and refuses a longer one', async () => {
    const author = await server.signUp();
    for (const caption of ['🏋'.repeat(300), `<b>PR</b> & 'more'?`]) {
      expect((await read(author, await postMedia(author, { caption }))).caption).toBe(caption);
    }
    await expect(postMedia(author, { caption: '🏋'.repeat(301) })).rejects.toThrow('at most 300');
  });

  test('is its author’s alone to fill, change and delete', async () => {
    const [author, other] = [await server.signUp(), await server.signUp()];
    const post = await postMedia(author);
    const { id, mediaId } = post;

    await expect(postMedia(other, { mediaId })).rejects.toThrow('404');
    await expect(postMedia(other, { id, caption: 'Mine' })).rejects.toThrow('404');
    await expect(postMedia(author, { id })).rejects.toThrow('post_media_fixed');
    expect((await other.refusal(wallApi.delete, { params: { id } })).status).toBe(404);
    expect(await read(author, post)).toEqual(post);
  });

  test('stays deleted', async () => {
    const author = await server.signUp();
    const { id, mediaId } = await postMedia(author);
    await author.call(wallApi.delete, { params: { id } });
    await author.call(wallApi.delete, { params: { id } });
    await expect(postMedia(author, { id, mediaId })).rejects.toThrow('post_deleted');
  });
});

describe('a tag', () => {
  test('shows one set of an unshared workout, and follows edits, records and deletion', async () => {
    const [author, viewer] = [await server.signUp(), await server.signUp()];
    const first = await logWorkout(
      author,
      { squat: '100x5' },
      { finishedAt: '2026-01-01T10:00:00Z' },
    );
    const workout = await logWorkout(
      author,
      { dip: '0x8', squat: '60x5 110x5' },
      { note: 'Secret' },
    );
    const post = await postMedia(author, { tag: tagOf(workout, 1) });
    const liftNow = async () => (await read(viewer, post)).lift;
    const lift = {
      exerciseName: 'Squat',
      equipment: 'barbell',
      weightKg: 110,
      reps: 5,
      isPR: true,
    };

    expect(await liftNow()).toEqual(lift);
    expect(JSON.stringify(await read(viewer, post))).not.toMatch(
      new RegExp(`${workout.id}|Secret`),
    );

    await postMedia(author, { id: post.id, mediaId: post.mediaId, caption: 'The tag stays' });
    workout.exercises[1]!.sets[1]!.weightKg = 105;
    await author.call(workoutApi.put, { params: { id: workout.id }, body: workout });
    expect(await liftNow()).toEqual({ ...lift, weightKg: 105 });

    await logWorkout(author, { squat: '120x5' }, { id: first.id, finishedAt: first.finishedAt });
    expect(await liftNow()).toEqual({ ...lift, weightKg: 105, isPR: false });
    expect(await listed(viewer, { scope: 'lifts' })).toContain(post.id);

    await author.call(workoutApi.delete, { params: { id: workout.id }, query: {} });
    expect(await liftNow()).toBeNull();
    expect(await listed(viewer, { scope: 'lifts' })).not.toContain(post.id);
  });

  test('names a custom exercise, and goes when its set is unticked', async () => {
    const author = await server.signUp();
    const id = nanoid();
    const body = { name: 'Log Press', muscleGroup: 'shoulders', equipment: 'other' } as const;
    await author.call(exerciseApi.put, { params: { id }, body });
    const workout = await logWorkout(author, { [id]: '70x3 60x3' });
    const post = await postMedia(author, { tag: tagOf(workout) });
    expect(post.lift).toMatchObject({ exerciseName: 'Log Press', weightKg: 70, isPR: false });

    workout.exercises[0]!.sets[0]!.done = false;
    await author.call(workoutApi.put, { params: { id: workout.id }, body: workout });
    expect(await listed(author, { scope: 'lifts', userId: author.id })).toEqual([]);
  });

  test('cannot name another lifter’s set', async () => {
    const tag = tagOf(
      await logWorkout(await server.signUp(), { squat: '200x1' }, { shared: true }),
    );
    await expect(postMedia(await server.signUp(), { tag })).rejects.toThrow('set_missing');
  });
});

test('lists page newest first through ties, in at most 3 statements a page', async () => {
  const viewer = await server.signUp();
  const authors = [await server.signUp(), await server.signUp(), await server.signUp()];
  const posts: Post[] = [];
  for (const [index, author] of authors.entries()) {
    const { id: mediaId } = await upload(author);
    for (let count = 0; count < 3; count += 1) posts.push(await postMedia(author, { mediaId }));
    await execute(
      server.context.db,
      sql`insert into follows (follower_id, followee_id, accepted, created_at)
          values (${viewer.id}, ${author.id}, ${index < 2}, now())`,
    );
  }
  const ids = posts.map(({ id }) => id);
  await execute(
    server.context.db,
    sql`update posts set created_at = '2040-01-01' where id = any(${ids})`,
  );

  expect((await listed(viewer, {})).slice(0, 9)).toEqual([...ids].sort().reverse());
  expect(await listed(viewer, { scope: 'following' })).toEqual(ids.slice(0, 6).sort().reverse());
  for (const query of [{}, { scope: 'following' as const }, { userId: authors[0]!.id }]) {
    const statements = await server.statementsOf(() => viewer.call(wallApi.list, { query }));
    expect(statements.length).toBeLessThanOrEqual(3);
  }
});
