import type { ZodType } from 'zod';

import { HOUR_MS } from '../time';
import { noteSchema, workoutNameSchema, type LoggedWorkout, type WorkoutSet } from '../workout';
import { newDraft, selectFirstUnticked, setsOf, type Draft, type DraftEntry } from './draft';
import { liftOf, setError } from './fields';
import { newSet } from './plan';
import { readSchedule, scheduleOf, type Span } from './schedule';

type RevisedWorkout = LoggedWorkout & { revision: number };

const FORGOTTEN_AFTER_MS = 3 * HOUR_MS;

const errorOf = (schema: ZodType, text: string): string | undefined =>
  text === '' ? undefined : schema.safeParse(text).error?.issues[0]?.message;

export const nameError = (name: string): string | undefined => errorOf(workoutNameSchema, name);
export const noteError = (note: string): string | undefined => errorOf(noteSchema, note);

export type Obstacle =
  | { cause: 'set' | 'exercise-note'; exerciseId: string }
  | { cause: 'details' | 'schedule' | 'nothing-done' };

/** Why the workout cannot be saved yet, or null if it can. */
export function obstacleOf(draft: Draft, now: number): Obstacle | null {
  for (const { exerciseId, sets, note } of draft.entries) {
    if (sets.some(setError)) return { cause: 'set', exerciseId };
    if (noteError(note)) return { cause: 'exercise-note', exerciseId };
  }
  if (nameError(draft.name) || noteError(draft.note)) return { cause: 'details' };
  if (draft.past && !readSchedule(draft, draft.past, now).ok) return { cause: 'schedule' };
  return setsOf(draft.entries).some(({ done }) => done) ? null : { cause: 'nothing-done' };
}

/** The last tick, if it is so long ago that Finish was probably forgotten. */
export function forgottenEndOf({ lastTickAt }: Draft, now: number): number | null {
  return lastTickAt !== null && now - lastTickAt > FORGOTTEN_AFTER_MS ? lastTickAt : null;
}

/** The ticked sets whose fields are valid. */
export function loggedSetsOf({ sets }: DraftEntry): WorkoutSet[] {
  return sets.flatMap((set) => {
    const { id, done, kind, rpe, restSec } = set;
    const lift = done ? liftOf(set) : null;
    return lift ? [{ id, ...lift, done, kind, rpe, restSec }] : [];
  });
}

function spanOf(draft: Draft, end: number): Span {
  const { startedAt, localDate, past } = draft;
  const reading = past && readSchedule(draft, past, end);
  if (reading?.ok === false) throw new Error(reading.message);
  // A clock that was put back must not end the workout before it began.
  const finishedAt = new Date(Math.max(end, Date.parse(startedAt))).toISOString();
  return reading?.span ?? { startedAt, finishedAt, localDate };
}

/** For a draft with no obstacle. Unticked sets are dropped, and exercises that have no other. */
export function workoutFromDraft(draft: Draft, end: number): RevisedWorkout {
  const { id, revision, shared, templateId } = draft;
  const entries = draft.entries.filter(({ sets }) => sets.some(({ done }) => done));
  const isPaired = ({ superset }: DraftEntry): boolean =>
    entries.filter((entry) => entry.superset === superset).length > 1;
  return {
    id,
    revision,
    shared,
    templateId,
    name: draft.name.trim() || null,
    note: draft.note.trim() || null,
    ...spanOf(draft, end),
    exercises: entries.map((entry) => ({
      id: entry.id,
      exerciseId: entry.exerciseId,
      note: entry.note.trim() || null,
      superset: isPaired(entry) ? entry.superset : null,
      sets: loggedSetsOf(entry),
    })),
  };
}

export function newPastDraft(id: string, span: Span): Draft {
  const { startedAt, finishedAt, localDate } = span;
  const past = { finishedAt, schedule: scheduleOf(span) };
  return { ...newDraft(id, Date.parse(startedAt)), localDate, past };
}

export function draftFromWorkout(workout: RevisedWorkout): Draft {
  const { revision, shared, templateId } = workout;
  return selectFirstUnticked({
    ...newPastDraft(workout.id, workout),
    revision,
    shared,
    templateId,
    name: workout.name ?? '',
    note: workout.note ?? '',
    entries: workout.exercises.map(({ id, exerciseId, note, superset, sets }) => ({
      id,
      exerciseId,
      superset,
      note: note ?? '',
      restSec: null,
      repGoal: null,
      vouched: sets.map(({ weightKg, reps }) => ({ weightKg, reps })),
      sets: sets.map((set) => ({ ...newSet(set.id, set), ...set, isWeightTouched: true })),
    })),
  });
}
