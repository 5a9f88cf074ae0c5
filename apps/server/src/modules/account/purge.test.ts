import { accountApi, authApi } from '@social-gym/domain/account';
import { exerciseApi } from '@social-gym/domain/history';
import { mediaApi } from '@social-gym/domain/media';
import { messageApi } from '@social-gym/domain/message';
import { reportApi } from '@social-gym/domain/moderation';
import { cheerApi, commentApi } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { templateApi } from '@social-gym/domain/template';
import { exportApi, importApi } from '@social-gym/domain/transfer';
import { nanoid } from 'nanoid';
import { expect, test } from 'vitest';

import { query, raw, sql } from '../../db/sql';
import { addTestPasskey } from '../../testing/authenticator';
import { TEST_PASSWORD, type TestLifter } from '../../testing/lifters';
import { postMedia, upload } from '../../testing/posts';
import { useTestServer } from '../../testing/use-test-server';
import { logWorkout } from '../../testing/workouts';
import { createResetLink } from '../auth/reset.service';

const server = useTestServer();

/** In all that the leaving lifter types, and in the id of all that they make. */
const MARK = 'leaver';
const markedId = () => MARK + nanoid();

/** Every row of every table, as text. */
async function allRows() {
  const { db } = server.context;
  const tables = await query<{ name: string }>(
    db,
    sql`select format('%I.%I', schemaname, tablename) as name from pg_tables
        where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const rows: string[] = [];
  for (const { name } of tables) {
    const found = await query<{ text: string }>(
      db,
      sql`select t::text as text from ${raw(name)} t`,
    );
    rows.push(...found.map(({ text }) => `${name} ${text}`));
  }
  return rows;
}

async function allFiles() {
  const keys: string[] = [];
  for await (const key of server.context.files.list('')) keys.push(key);
  return keys.sort();
}

async function train(lifter: TestLifter) {
  const exerciseId = markedId();
  await lifter.call(exerciseApi.put, {
    params: { id: exerciseId },
    body: { name: MARK, muscleGroup: 'chest', equipment: 'barbell' },
  });
  const form = new FormData();
  const log = `Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps
2024-03-04 18:00:00,${MARK},1h,${MARK} curl,1,20,10`;
  form.append('file', new Blob([log]), `${MARK}.csv`);
  await lifter.call(importApi.post, { query: { unit: 'kg' }, form });
  // The bench press is heavy enough to be held for a moderator.
  const lifts = { squat: '100x5', 'bench-press': '433x1', [exerciseId]: '40x8' };
  return logWorkout(lifter, lifts, { id: markedId(), name: MARK, note: MARK, shared: true });
}

async function mingle(lifter: TestLifter, friend: TestLifter, friendsWorkoutId: string) {
  const comment = (author: TestLifter, targetType, targetId, id) =>
    author.call(commentApi.put, { params: { id }, body: { targetType, targetId, text: 'Nice' } });
  const report = (reporter: TestLifter, targetType, targetId) =>
    reporter.call(reportApi.post, { body: { targetType, targetId, reason: 'Spam' } });

  const post = await postMedia(lifter, { id: markedId(), caption: MARK });
  await lifter.call(mediaApi.setAvatar, { body: { mediaId: (await upload(lifter)).id } });
  await comment(lifter, 'workout', friendsWorkoutId, markedId());
  const friendsComment = await comment(friend, 'post', post.id, nanoid());
  await report(lifter, 'comment', friendsComment.id);
  await report(friend, 'post', post.id);

  const template = await lifter.call(templateApi.put, {
    params: { id: markedId() },
    body: {
      name: MARK,
      public: true,
      items: [{ exerciseId: 'squat', sets: 3, reps: 5, restSec: 90 }],
    },
  });
  const body = { recipientId: friend.id, text: MARK, templateId: template.id };
  await lifter.call(messageApi.send, { params: { id: markedId() }, body });
  await friend.call(messageApi.send, {
    params: { id: nanoid() },
    body: { recipientId: lifter.id, text: 'Thanks' },
  });
}

test('after the purge, no table and no stored file holds anything of the lifter', async () => {
  const [friend, rival] = [await server.signUp(), await server.signUp()];
  const friendsWorkout = await logWorkout(friend, { squat: '120x5' }, { shared: true });
  const [rowsBefore, filesBefore] = [await allRows(), await allFiles()];

  const lifter = await server.signUp({ handle: MARK, displayName: MARK, subscription: 'trial' });
  await lifter.call(authApi.login, { body: { email: lifter.email, password: TEST_PASSWORD } });
  await addTestPasskey(lifter);
  await createResetLink(server.context, lifter.id);
  const workout = await train(lifter);

  await lifter.call(socialApi.follow, { params: { userId: friend.id } });
  await friend.call(socialApi.follow, { params: { userId: lifter.id } });
  await lifter.call(cheerApi.put, {
    params: { targetType: 'workout', targetId: friendsWorkout.id },
  });
  await friend.call(cheerApi.put, { params: { targetType: 'workout', targetId: workout.id } });
  await lifter.call(socialApi.block, { params: { userId: rival.id } });
  await mingle(lifter, friend, friendsWorkout.id);

  // The lifter has used every feature, so this is also the fullest test of the export.
  const exported = await (await lifter.fetch(exportApi.get)).json();
  expect(Object.keys(exported).filter((name) => exported[name].length === 0)).toEqual([]);
  expect((await allFiles()).length).toBeGreaterThan(filesBefore.length);

  const traces = async () =>
    (await allRows()).filter((row) => row.includes(lifter.id) || row.includes(MARK));
  expect((await traces()).length).toBeGreaterThan(20);

  await lifter.call(accountApi.delete, { body: { password: TEST_PASSWORD } });
  await server.runJob('purge-accounts');
  // Others' reactions to what has gone are swept apart, well within the day.
  await server.runJob('clear-reactions');

  expect(await traces()).toEqual([]);
  expect(await allFiles()).toEqual(filesBefore);
  expect(await allRows()).toEqual(expect.arrayContaining(rowsBefore));
});
