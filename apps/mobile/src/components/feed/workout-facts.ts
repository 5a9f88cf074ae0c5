import type { SharedWorkout } from '@social-gym/domain/social';
import { minutesOf } from '@social-gym/domain/time';
import { formatVolume, type Unit } from '@social-gym/domain/weight';

import { plural } from '@/components/common/plural';
import { sessionTitle } from '@/components/history/session-facts';
import { exerciseOf } from '@/sync/exercises';

const doneSets = ({ exercises }: SharedWorkout): SharedWorkout['exercises'][0]['sets'] =>
  exercises.flatMap(({ sets }) => sets.filter(({ done }) => done));

export function titleOf({ name, exercises }: SharedWorkout): string {
  return sessionTitle({ name, bests: exercises }, exerciseOf);
}

export function prCountOf(workout: SharedWorkout): number {
  return doneSets(workout).filter(({ isPR }) => isPR).length;
}

/** "52 min · 2,488 kg · 9 sets". */
export function factsOf(workout: SharedWorkout, unit: Unit): string {
  return [
    minutesOf(workout) > 0 && `${minutesOf(workout)} min`,
    workout.volumeKg > 0 && `${formatVolume(workout.volumeKg, unit)} ${unit}`,
    plural(doneSets(workout).length, 'set'),
  ]
    .filter(Boolean)
    .join(' · ');
}
