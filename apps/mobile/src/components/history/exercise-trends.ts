import type { Equipment } from '@social-gym/domain/exercise';
import type { Gauge } from '@social-gym/domain/progression';
import {
  bestSetPerRepCount,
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

/** The best set at each rep count, with the day on which it was first done. */
export function repBestsOf(
  sessions: ExerciseSession[],
  equipment: Equipment,
): (WorkoutSet & { date: string })[] {
  return bestSetPerRepCount(
    sessions.flatMap(({ sets }) => sets),
    equipment,
  ).map((best) => ({
    ...best,
    date: sessions.find(({ sets }) => sets.includes(best))!.date,
  }));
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

function pointsOf(
  sessions: ExerciseSession[],
  { of, record }: Measure,
  gauge: Gauge,
): TrendPoint[] {
  return sessions.flatMap(({ date, sets, records }) => {
    const value = of(sets);
    const isRecord = record !== undefined && records.includes(record);
    return value === null ? [] : { date, value, isRecord, detail: () => setsLine(sets, gauge) };
  });
}

/** The three most telling charts that have anything to show, from sessions given oldest first. */
export function trendsOf(sessions: ExerciseSession[], gauge: Gauge): Trend[] {
  return measuresFor(gauge)
    .filter(({ of }) => sessions.some(({ sets }) => of(sets) !== null))
    .slice(0, 3)
    .map((measure) => ({
      name: measure.name,
      unit: measure.isReps ? 'reps' : gauge.unit,
      better: measure.better ?? 'higher',
      points: pointsOf(sessions, measure, gauge),
    }));
}
