import {
  DEFAULT_REST_SEC,
  type Equipment,
  type Exercise,
  type MuscleGroup,
} from '../exercise/schema';
import { ARMS } from './listing/arms';
import { LEGS } from './listing/legs';
import { TORSO } from './listing/torso';
import { WHOLE_BODY } from './listing/whole-body';

const exercises: Exercise[] = [];
const entries = new Map<string, { exercise: Exercise; aliases: string[] }>();

function add(line: string, muscleGroup: MuscleGroup, equipment: Equipment): void {
  const [name = '', ...aliases] = line.split('|');
  const exercise: Exercise = {
    id: name.toLowerCase().replace(/ /g, '-'),
    name,
    muscleGroup,
    equipment,
    ownerId: null,
    defaultRestSec: DEFAULT_REST_SEC,
    archived: false,
  };
  exercises.push(exercise);
  entries.set(exercise.id, { exercise, aliases });
}

for (const [group, kinds] of Object.entries({ ...TORSO, ...LEGS, ...ARMS, ...WHOLE_BODY })) {
  for (const [equipment, lines] of Object.entries(kinds)) {
    for (const line of lines.trim().split('\n')) {
      add(line, group as MuscleGroup, equipment as Equipment);
    }
  }
}

/** By muscle group, with the common exercises of each first. */
export function catalogueExercises(): readonly Exercise[] {
  return exercises;
}

export function catalogueExercise(id: string): Exercise | undefined {
  return entries.get(id)?.exercise;
}

export function aliasesOf(id: string): readonly string[] {
  return entries.get(id)?.aliases ?? [];
}
