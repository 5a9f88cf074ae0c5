import type { Equipment } from '@social-gym/domain/exercise';
import { workoutBests, workoutVolumeKg, type ExerciseBests } from '@social-gym/domain/record';
import type { LoggedWorkout } from '@social-gym/domain/workout';

import { exerciseOf } from './exercises';

/** A finished workout on this device. `revision` is 0 until it has been saved. */
export interface OwnWorkout extends LoggedWorkout {
  revision: number;
}

/** All that lists, records and the choice of last time need, at a fraction of the size. */
export interface WorkoutSummary extends Omit<OwnWorkout, 'exercises' | 'note'> {
  volumeKg: number;
  /** One for each exercise with a done set, in the workout's order. */
  bests: ExerciseBests[];
}

const equipmentOf = (id: string): Equipment => exerciseOf(id).equipment;

export function summarise({ exercises, note: _note, ...workout }: OwnWorkout): WorkoutSummary {
  return {
    ...workout,
    volumeKg: workoutVolumeKg(exercises, equipmentOf),
    bests: workoutBests(exercises, equipmentOf),
  };
}
