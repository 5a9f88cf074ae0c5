import type { Gauge } from '@social-gym/domain/progression';
import {
  e1rmTenths,
  setsVolumeKg,
  type RecordHistory,
  type RecordKind,
} from '@social-gym/domain/record';
import { formatSets, fromKg, toKg } from '@social-gym/domain/weight';
import { doneSetsOf, isWorkingSet, type WorkoutSet } from '@social-gym/domain/workout';

import type { TrendPoint } from '@/components/charts/trend';
import type { OwnWorkout } from '@/sync/history';

import { recordsBrokenIn } from './session-facts';

/** One workout's part in an exercise's history. */
export interface ExerciseSession {
  workoutId: string;
  date: string;
  /** The done sets, of which there is at least one. */
  sets: WorkoutSet[];
  records: RecordKind[];
}

export interface Trend {
  name: string;
  unit: string;
  better: 'higher' | 'lower';
  points: TrendPoint[];
}

/** Oldest first, from workouts given newest first. */
export function sessionsOf(
  exerciseId: string,
  workouts: OwnWorkout[],
  records: RecordHistory,
): ExerciseSession[] {
  return workouts
    .map(({ id, localDate, exercises }) => ({
      workoutId: id,
      date: localDate,
      sets: doneSetsOf(exercises, exerciseId),
      records: recordsBrokenIn(records, id).flatMap((record) =>
        record.exerciseId === exerciseId ? record.kind : [],
      ),
    }))
    .filter(({ sets }) => sets.length > 0)
    .reverse();
}

/** The working sets, or the warm-ups of a session that had nothing else. */
export function setsLine(sets: WorkoutSet[], { unit, equipment }: Gauge): string {
  return formatSets(sets.some(isWorkingSet) ? sets.filter(isWorkingSet) : sets, unit, equipment);
}

interface Measure {
  name: string;
  /** Null leaves the session out. */
  of: (sets: WorkoutSet[]) => number | null;
  isReps?: boolean;
  better?: 'lower';
  record?: RecordKind;
}

function measuresFor({ unit, equipment }: Gauge): Measure[] {
  const weights = (sets: WorkoutSet[]): number[] => sets.map((set) => fromKg(set.weightKg, unit));
  const e1rm: Measure = {
    name: 'Est. 1RM',
    record: 'e1rm',
    of: (sets) => {
      const tenths = Math.max(...sets.map(({ weightKg, reps }) => e1rmTenths(weightKg, reps)));
      return Math.round(tenths / toKg(1, unit)) / 10 || null;
    },
  };
  const topWeight: Measure = {
    name: equipment === 'bodyweight' ? 'Added weight' : 'Top weight',
    record: 'maxWeight',
    of: (sets) => Math.max(...weights(sets)) || null,
  };
  const volume: Measure = {
    name: 'Volume',
    of: (sets) => Math.round(setsVolumeKg(sets, equipment) / toKg(1, unit)) || null,
  };
  const assistance: Measure = {
    name: 'Assistance',
    better: 'lower',
    of: (sets) => Math.min(...weights(sets)),
  };
  const reps: Measure[] = [
    { name: 'Most reps', isReps: true, of: (sets) => Math.max(...sets.map((set) => set.reps)) },
    { name: 'Total reps', isReps: true, of: (sets) => sets.reduce((n, set) => n + set.reps, 0) },
  ];
  if (equipment === 'assisted') return [assistance, ...reps];
  if (equipment === 'bodyweight') return [...reps, topWeight];
  return [e1rm, topWeight, volume, ...reps];
}

/** The three most telling charts that have anything to show, from sessions given oldest first. */
export function trendsOf(sessions: ExerciseSession[], gauge: Gauge): Trend[] {
  const details = sessions.map(({ sets }) => setsLine(sets, gauge));
  const trends = measuresFor(gauge).map(({ name, of, isReps, better, record }): Trend => {
    const points = sessions.flatMap(({ date, sets, records }, index) => {
      const value = of(sets);
      const isRecord = records.some((kind) => kind === record);
      return value === null ? [] : { date, value, isRecord, detail: details[index] };
    });
    return { name, unit: isReps ? 'reps' : gauge.unit, better: better ?? 'higher', points };
  });
  return trends.filter(({ points }) => points.length > 0).slice(0, 3);
}
