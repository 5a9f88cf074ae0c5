import { exerciseApi } from '@social-gym/domain/history';
import { mediaApi } from '@social-gym/domain/media';
import { messageApi } from '@social-gym/domain/message';
import { reportApi } from '@social-gym/domain/moderation';
import { cheerApi, commentApi } from '@social-gym/domain/reactions';
import { socialApi } from '@social-gym/domain/social';
import { templateApi } from '@social-gym/domain/template';
import { importApi } from '@social-gym/domain/transfer';
import { wrapApi } from '@social-gym/domain/wrap';

import type { TestLifter } from './lifters';
import { postMedia, upload } from './posts';
import type { TestServer } from './test-server';
import { logWorkout } from './workouts';

/** What only the owner, or a friend who was sent it, may ever read. */
export const PRIVATE_TEXTS = {
  email: 'the_owner@example.com',
  birthDate: '1991-07-23',
  bodyweight: '83.37',
  note: 'A note with "quotes", a \\ and\na second line 🏋️',
  unsharedWorkout: 'Unshared session',
  importedFile: 'old-log.csv',
  importedWorkout: 'Imported session',
  template: 'Private program',
  message: 'Words for a friend',
};

/** What the owner shows to those who may see the account. */
export const SHARED_TEXTS = {
  workout: 'Shared session',
  exercise: 'Stone to shoulder',
  caption: 'Caption of the owner',
  comment: 'Comment of a friend',
  publicTemplate: 'Public program',
};

export const OWNED_IDS = {
  workout: 'shared-workout',
  unsharedWorkout: 'unshared-workout',
  exercise: 'custom-exercise',
  media: 'posted-photo',
  avatar: 'avatar-photo',
  post: 'first-post',
  comment: 'first-comment',
  template: 'private-template',
  publicTemplate: 'public-template',
  message: 'first-message',
};

export function sampleCsv(workoutName: string): string {
  return `Date,Workout Name,Exercise Name,Weight (kg),Reps\n2024-03-04 18:00:00,${workoutName},Deadlift,140,3\n`;
}

export interface Belongings {
  owner: TestLifter;
  friend: TestLifter;
  /** The ids of both, and of all that the owner has. */
  ids: string[];
}

export async function befriend(one: TestLifter, other: TestLifter): Promise<void> {
  await one.call(socialApi.follow, { params: { userId: other.id } });
  await other.call(socialApi.follow, { params: { userId: one.id } });
}

async function addTraining(owner: TestLifter): Promise<string> {
  await owner.call(exerciseApi.put, {
    params: { id: OWNED_IDS.exercise },
    body: { name: SHARED_TEXTS.exercise, muscleGroup: 'shoulders', equipment: 'other' },
  });
  await logWorkout(
    owner,
    { 'bench-press': '80x5 82.5x5', [OWNED_IDS.exercise]: '60x3' },
    { id: OWNED_IDS.workout, name: SHARED_TEXTS.workout, note: PRIVATE_TEXTS.note, shared: true },
  );
  await logWorkout(
    owner,
    { squat: '102.058283x5' },
    { id: OWNED_IDS.unsharedWorkout, name: PRIVATE_TEXTS.unsharedWorkout },
  );
  const form = new FormData();
  form.append(
    'file',
    new Blob([sampleCsv(PRIVATE_TEXTS.importedWorkout)]),
    PRIVATE_TEXTS.importedFile,
  );
  await owner.call(importApi.post, { query: { unit: 'kg' }, form });
  return (await owner.call(importApi.list, { query: {} })).items[0]!.id;
}

async function addPost(owner: TestLifter, friend: TestLifter): Promise<void> {
  const avatar = await upload(owner, undefined, OWNED_IDS.avatar);
  await owner.call(mediaApi.setAvatar, { body: { mediaId: avatar.id } });
  const { id: mediaId } = await upload(owner, undefined, OWNED_IDS.media);
  await postMedia(owner, { id: OWNED_IDS.post, mediaId, caption: SHARED_TEXTS.caption });

  const target = { targetType: 'post', targetId: OWNED_IDS.post } as const;
  await friend.call(cheerApi.put, { params: target });
  await friend.call(commentApi.put, {
    params: { id: OWNED_IDS.comment },
    body: { ...target, text: SHARED_TEXTS.comment },
  });
  await friend.call(reportApi.post, { body: { ...target, reason: 'Off topic' } });
}

async function addTemplates(owner: TestLifter, friend: TestLifter): Promise<void> {
  const items = [{ exerciseId: 'squat', sets: 3, reps: 5, restSec: 180 }];
  await owner.call(templateApi.put, {
    params: { id: OWNED_IDS.template },
    body: { name: PRIVATE_TEXTS.template, items },
  });
  await owner.call(templateApi.put, {
    params: { id: OWNED_IDS.publicTemplate },
    body: { name: SHARED_TEXTS.publicTemplate, items, public: true },
  });
  await owner.call(messageApi.send, {
    params: { id: OWNED_IDS.message },
    body: { recipientId: friend.id, text: PRIVATE_TEXTS.message, templateId: OWNED_IDS.template },
  });
}

/** A public lifter who has one of everything, and a mutual follower. */
export async function addBelongings(server: TestServer): Promise<Belongings> {
  const owner = await server.signUp({
    handle: 'the_owner',
    birthDate: PRIVATE_TEXTS.birthDate,
    bodyweightKg: Number(PRIVATE_TEXTS.bodyweight),
  });
  const friend = await server.signUp({ handle: 'the_friend' });
  await befriend(owner, friend);
  const importId = await addTraining(owner);
  await addPost(owner, friend);
  await addTemplates(owner, friend);
  // The imported workout's week and month are long over, so they have their wraps.
  const wrapId = (await owner.call(wrapApi.list, { query: {} })).items[0]!.id;
  const ids = [owner.id, friend.id, importId, wrapId, ...Object.values(OWNED_IDS)];
  return { owner, friend, ids };
}
