import { DEFAULT_RACK, DEFAULT_STEP, type Rack, type Unit } from '@social-gym/domain/weight';

import { createSavedStore } from '@/data/saved-store';
import { exerciseOf } from '@/sync/exercises';

import { useAccount, useUnit } from './me';

export interface ExerciseSettings {
  unit: Unit;
  /** In `unit`. */
  step: number;
  restSec: number;
}

/** What the lifter chose for one exercise. A step belongs to the unit that it was chosen in. */
interface Choices {
  unit?: Unit;
  steps?: Partial<Record<Unit, number>>;
  restSec?: number;
}

const useChoices = createSavedStore<Record<string, Choices>>('exercise-settings', {});

/** The lifter's bar and plates, for each unit. */
export const useRacks = createSavedStore<Record<Unit, Rack>>('racks', DEFAULT_RACK);

const accountUnit = (): Unit => useAccount.getState().me?.unit ?? 'kg';

function resolve(exerciseId: string, fallbackUnit: Unit, choices: Choices = {}): ExerciseSettings {
  const unit = choices.unit ?? fallbackUnit;
  return {
    unit,
    step: choices.steps?.[unit] ?? DEFAULT_STEP[unit],
    restSec: choices.restSec ?? exerciseOf(exerciseId).defaultRestSec,
  };
}

export function settingsOf(exerciseId: string): ExerciseSettings {
  return resolve(exerciseId, accountUnit(), useChoices.getState()[exerciseId]);
}

/** `settingsOf` for components, which then follow a change. */
export function useExerciseSettings(): (exerciseId: string) => ExerciseSettings {
  const unit = useUnit();
  const choices = useChoices();
  return (exerciseId) => resolve(exerciseId, unit, choices[exerciseId]);
}

function remember(exerciseId: string, change: Choices): void {
  useChoices.setState((all) => ({ [exerciseId]: { ...all[exerciseId], ...change } }));
}

/** An exercise that is set to the account's unit follows the account again. */
export function rememberUnit(exerciseId: string, unit: Unit): void {
  remember(exerciseId, { unit: unit === accountUnit() ? undefined : unit });
}

export function rememberStep(exerciseId: string, unit: Unit, step: number): void {
  remember(exerciseId, { steps: { ...useChoices.getState()[exerciseId]?.steps, [unit]: step } });
}

export function rememberRest(exerciseId: string, restSec: number): void {
  remember(exerciseId, { restSec });
}
