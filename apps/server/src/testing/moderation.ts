import {
  moderationApi,
  reportApi,
  type Case,
  type Decision,
  type ReportTarget,
} from '@social-gym/domain/moderation';
import {
  cheerApi,
  commentApi,
  paramsOfTarget,
  type Comment,
  type ReactionTarget,
} from '@social-gym/domain/reactions';
import { nanoid } from 'nanoid';

import type { TestClient } from './client';
import { logWorkout } from './workouts';

export async function shareWorkout(lifter: TestClient): Promise<ReactionTarget> {
  const { id } = await logWorkout(lifter, { dip: '0x8' }, { shared: true });
  return { type: 'workout', id };
}

/** Gives the total afterwards. */
export async function cheer(
  lifter: TestClient,
  target: ReactionTarget,
  on = true,
): Promise<number> {
  const params = paramsOfTarget(target);
  return (await lifter.call(on ? cheerApi.put : cheerApi.delete, { params })).count;
}

export function comment(
  lifter: TestClient,
  target: ReactionTarget,
  text = 'Strong',
  id = nanoid(),
): Promise<Comment> {
  return lifter.call(commentApi.put, { params: { id }, body: { ...paramsOfTarget(target), text } });
}

export async function commentsOn(viewer: TestClient, target: ReactionTarget): Promise<Comment[]> {
  const request = { params: paramsOfTarget(target), query: { limit: 100 } };
  return (await viewer.call(commentApi.list, request)).items;
}

export function report(lifter: TestClient, target: ReportTarget, reason = 'Spam'): Promise<void> {
  const body = { targetType: target.type, targetId: target.id, reason };
  return lifter.call(reportApi.post, { body });
}

export async function openCases(moderator: TestClient): Promise<Case[]> {
  return (await moderator.call(moderationApi.queue, { query: { limit: 100 } })).items;
}

/** Gives the id that undoes it. */
export async function decide(
  moderator: TestClient,
  target: ReportTarget,
  decision: Decision,
  id = nanoid(),
): Promise<string> {
  const body = { targetType: target.type, targetId: target.id, decision };
  await moderator.call(moderationApi.decide, { params: { id }, body });
  return id;
}

export function undo(moderator: TestClient, id: string): Promise<void> {
  return moderator.call(moderationApi.undo, { params: { id } });
}
