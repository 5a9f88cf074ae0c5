import { isWorkingSet, WORKOUT_LIMITS } from '../workout';
import {
  changeEntry,
  changeSet,
  placeOf,
  setsOf,
  type Draft,
  type DraftEntry,
  type DraftSet,
  type Place,
} from './draft';
import { supersetOf } from './entries';
import { liftOf } from './fields';

const isUnticked = ({ done }: DraftSet): boolean => !done;

const roundsDone = ({ sets }: DraftEntry): number =>
  sets.filter((set) => set.done && isWorkingSet(set)).length;

/** The set that follows a ticked one, and whether it belongs to the same round of a superset. */
function successorOf(draft: Draft, { entry, set }: Place): { next?: DraftSet; inRound: boolean } {
  const members = isWorkingSet(set) ? supersetOf(draft, entry) : [];
  const behind = members.filter((member) => roundsDone(member) < roundsDone(entry));
  const partner = setsOf(behind).find(isUnticked);
  if (partner) return { next: partner, inRound: true };

  const all = setsOf(draft.entries);
  const candidates = [...setsOf(members), ...all.slice(all.indexOf(set)), ...all];
  return { next: candidates.find(isUnticked), inRound: false };
}

/**
 * Ticks a set, moves on to the next and starts the rest. `settingRestSec` is the lifter's setting
 * for the exercise. A set with a blank or invalid field stays unticked.
 */
export function tickSet(draft: Draft, setId: string, now: number, settingRestSec: number): Draft {
  const before = placeOf(draft, setId);
  if (!before || before.set.done || !liftOf(before.set)) return draft;

  const { reps } = before.set;
  const isBlankBelow = (set: DraftSet, index: number): boolean =>
    index > before.index && set.reps === null && !set.done && set.kind === before.set.kind;
  const ticked = changeEntry(draft, before.entry.id, ({ sets }) => ({
    sets: sets.map((set, index) => {
      if (set === before.set) return { ...set, done: true, typedWeight: null, typedReps: null };
      return isBlankBelow(set, index) ? { ...set, reps, typedReps: null } : set;
    }),
  }));

  const { next, inRound } = successorOf(ticked, placeOf(ticked, setId)!);
  const advanced = { ...ticked, currentSetId: next?.id ?? null };
  if (draft.past) return advanced;

  const restSec = inRound ? 0 : (before.entry.restSec ?? settingRestSec);
  const rest = restSec > 0 ? { setId, endsAt: now + restSec * 1000, totalSec: restSec } : null;
  return { ...changeSet(advanced, setId, { restSec }), lastTickAt: now, rest };
}

export function untickSet(draft: Draft, setId: string): Draft {
  return { ...changeSet(draft, setId, { done: false }), currentSetId: setId, rest: null };
}

export function skipRest(draft: Draft): Draft {
  return { ...draft, rest: null };
}

/** Moves the deadline, and the rest that its set stores. It takes no step past the limit. */
export function adjustRest(draft: Draft, changeSec: number, now: number): Draft {
  const { rest } = draft;
  if (!rest || rest.totalSec + changeSec > WORKOUT_LIMITS.restSec) return draft;
  const endsAt = rest.endsAt + changeSec * 1000;
  if (endsAt <= now) return skipRest(draft);
  const totalSec = rest.totalSec + changeSec;
  return {
    ...changeSet(draft, rest.setId, { restSec: totalSec }),
    rest: { ...rest, endsAt, totalSec },
  };
}
