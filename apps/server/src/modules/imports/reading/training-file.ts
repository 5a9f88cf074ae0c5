import type { Equipment, MuscleGroup } from '@social-gym/domain/exercise';
import type { WeighIn } from '@social-gym/domain/history';
import type { DateOrder } from '@social-gym/domain/transfer';
import type { Unit } from '@social-gym/domain/weight';
import type { LoggedWorkout, WorkoutEntry, WorkoutSet } from '@social-gym/domain/workout';

import { ApiError } from '../../../http/errors';

/** An exercise as the file names it. Only our own exports say more than the name. */
export interface FileExercise {
  name: string;
  catalogueId?: string;
  /** True when the file says that it is the lifter's own, so the catalogue is not searched. */
  isCustom?: boolean;
  muscleGroup?: MuscleGroup;
  equipment?: Equipment;
}

export interface FileEntry extends Pick<WorkoutEntry, 'note' | 'superset'> {
  exercise: FileExercise;
  sets: Omit<WorkoutSet, 'id'>[];
}

export interface FileWorkout extends Pick<
  LoggedWorkout,
  'startedAt' | 'finishedAt' | 'localDate' | 'name' | 'note'
> {
  entries: FileEntry[];
}

/** What any of the layouts comes down to. */
export interface TrainingFile {
  workouts: FileWorkout[];
  weighIns: WeighIn[];
  skipped: { line: number; reason: string }[];
  notices: string[];
}

export interface ReadingOptions {
  timeZone: string;
  now: Date;
  unit?: Unit;
  dateOrder?: DateOrder;
}

export function unreadable(code: string, message: string): ApiError {
  return new ApiError(400, code, message, 'file');
}

/** Why one row is left out. It never fails the rest. */
export class SkippedRow {
  constructor(readonly reason: string) {}
}
