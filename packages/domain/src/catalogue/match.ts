import type { Exercise } from '../exercise/schema';
import { aliasesOf, catalogueExercises } from './entries';
import { wordsOf } from './words';

const FILLERS = new Set(['with', 'the', 'mit', 'a', 'la', 'avec', 'de', 'con', 'com']);

function keyOf(name: string): string {
  const words = new Set(wordsOf(name).filter((word) => !FILLERS.has(word)));
  return [...words].sort().join(' ');
}

function withEquipment(label: string, { equipment }: Exercise): string[] {
  if (equipment === 'other') return [];
  const named = `${label} ${equipment}`;
  return equipment === 'bodyweight' ? [named, `${label} weighted`] : [named];
}

/** A spelling that two exercises claim on equal grounds maps to null. */
function claims(
  spellingsOf: (exercise: Exercise) => readonly string[],
): [string, Exercise | null][] {
  const claimed = new Map<string, Exercise | null>();
  for (const exercise of catalogueExercises()) {
    for (const key of new Set(spellingsOf(exercise).map(keyOf))) {
      claimed.set(key, claimed.has(key) ? null : exercise);
    }
  }
  return [...claimed];
}

let index: Map<string, Exercise | null> | undefined;

/**
 * The catalogue exercise that a name from another app stands for. Every word must be accounted
 * for, so a variant that the catalogue lacks gives null and never its parent lift.
 */
export function matchExerciseName(name: string): Exercise | null {
  // Later claims win: a name over an alias, and an alias over implied equipment.
  index ??= new Map([
    ...claims((exercise) =>
      [exercise.name, ...aliasesOf(exercise.id)].flatMap((label) => withEquipment(label, exercise)),
    ),
    ...claims((exercise) => aliasesOf(exercise.id)),
    ...claims((exercise) => [exercise.name]),
  ]);
  return index.get(keyOf(name)) ?? null;
}
