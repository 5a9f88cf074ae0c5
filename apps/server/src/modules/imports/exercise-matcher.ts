import { catalogueExercise, matchExerciseName } from '@social-gym/domain/catalogue';
import { EQUIPMENT, type Equipment, type Exercise } from '@social-gym/domain/exercise';
import type { ImportResult, Matches } from '@social-gym/domain/transfer';
import { nanoid } from 'nanoid';

import { invalid } from '../../http/errors';
import type { CustomExercise } from '../exercises/exercises.service';
import type { FileExercise } from './reading';

const folded = (name: string): string => name.normalize('NFC').toLowerCase();

/** "Bench Press (Smith Machine)" names its equipment. The list ends with the most telling kinds. */
function equipmentNamedIn(name: string): Equipment {
  return (
    EQUIPMENT.findLast(
      (kind) => kind !== 'other' && folded(name).includes(kind.replace('-', ' ')),
    ) ?? 'other'
  );
}

/** Decides once, for each exercise of a file, which exercise of the log it is. */
export class ExerciseMatcher {
  private readonly decided = new Map<
    string,
    { nameInFile: string; exercise: CustomExercise; sets: number }
  >();
  private readonly chosen: Map<string, string | null>;
  private readonly ownByName = new Map<string, Exercise[]>();
  private readonly newIds = new Set<string>();

  constructor(
    private readonly own: Exercise[],
    matches: Matches,
  ) {
    this.chosen = new Map(matches.map(([name, id]) => [folded(name), id]));
    for (const exercise of own) {
      this.ownByName.set(folded(exercise.name), [
        ...(this.ownByName.get(folded(exercise.name)) ?? []),
        exercise,
      ]);
    }
  }

  /** `addedSets` counts towards what the import brings in. */
  idOf(inFile: FileExercise, addedSets = 0): string {
    const key = [inFile.catalogueId, inFile.equipment, folded(inFile.name)].join('\n');
    const decision = this.decided.get(key) ?? {
      nameInFile: inFile.name,
      exercise: this.match(inFile),
      sets: 0,
    };
    decision.sets += addedSets;
    this.decided.set(key, decision);
    return decision.exercise.id;
  }

  /** The custom exercises that the added sets need: new ones, and archived ones to bring back. */
  toWrite(): CustomExercise[] {
    const needed = [...this.decided.values()]
      .filter(
        ({ exercise, sets }) => sets > 0 && (this.newIds.has(exercise.id) || exercise.archived),
      )
      .map(({ exercise }) => [exercise.id, { ...exercise, archived: false }] as const);
    return [...new Map(needed).values()];
  }

  report(): ImportResult['exercises'] {
    return [...this.decided.values()]
      .filter(({ sets }) => sets > 0)
      .map(({ nameInFile, exercise: { id, name }, sets }) => ({
        nameInFile,
        exerciseId: this.newIds.has(id) ? null : id,
        name,
        sets,
      }))
      .sort((a, b) => b.sets - a.sets);
  }

  private match({
    name,
    catalogueId,
    isCustom,
    muscleGroup,
    equipment,
  }: FileExercise): CustomExercise {
    const choice = this.chosen.get(folded(name));
    if (choice) {
      const exercise = catalogueExercise(choice) ?? this.own.find(({ id }) => id === choice);
      if (exercise) return exercise;
      throw invalid('matches', `“${name}” is matched to an exercise that is not in your log.`);
    }
    const listed = catalogueId
      ? catalogueExercise(catalogueId)
      : isCustom
        ? null
        : matchExerciseName(name);
    if (listed && choice !== null) return listed;

    const existing = this.ownByName
      .get(folded(name))
      ?.find((each) => !equipment || each.equipment === equipment);
    if (existing) return existing;
    const id = nanoid();
    this.newIds.add(id);
    return {
      id,
      name,
      muscleGroup: muscleGroup ?? 'other',
      equipment: equipment ?? equipmentNamedIn(name),
      archived: false,
    };
  }
}
