import { DEFAULT_STEP, stepReps, stepWeightKg } from '../weight/step';
import type { SetKind } from '../workout/schema';
import { isWorkingSet, type Lift } from '../workout/sets';
import { heaviestSets, withMostReps, type Gauge } from './gauge';

export interface TargetSet extends Lift {
  kind: SetKind;
}

export interface Target {
  /** The one set that names the target, as in "Target 82.5 × 5". */
  headline: Lift;
  /** One for each of last time's sets. Warm-ups and lighter sets stay as they were. */
  sets: TargetSet[];
}

export interface TargetOptions extends Gauge {
  /** In the unit; by default 2.5 kg or 5 lb. */
  step?: number;
  /** The template's reps, if the workout follows one. */
  repGoal?: number | null;
}

/** What to lift to beat last time's done sets; null if none of them was a working set. */
export function targetFor(lastSets: readonly TargetSet[], options: TargetOptions): Target | null {
  const top = heaviestSets(lastSets.filter(isWorkingSet), options);
  const best = withMostReps(top);
  if (!best) return null;

  const { unit, equipment, step = DEFAULT_STEP[unit] } = options;
  const goal = options.repGoal ?? best.reps;
  const harderKg = stepWeightKg(best.weightKg, equipment === 'assisted' ? -step : step, unit);
  const reachedGoal = top.every((set) => set.reps >= goal);
  const onlyRepsCanGrow = best.weightKg === 0 || (reachedGoal && harderKg === best.weightKg);

  function advance({ weightKg, reps }: Lift): Lift {
    if (onlyRepsCanGrow || reps < goal) return { weightKg, reps: stepReps(reps, 1) };
    return reachedGoal ? { weightKg: harderKg, reps: goal } : { weightKg, reps };
  }

  return {
    headline: advance(best),
    sets: lastSets.map((set) => {
      const { weightKg, reps } = top.includes(set) ? advance(set) : set;
      return { weightKg, reps, kind: set.kind };
    }),
  };
}
