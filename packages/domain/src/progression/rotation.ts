import { byFinish } from '../workout/order';
import { routinesOf, type PastSession } from './routines';

/** How many of the latest workouts the rotation is read from. */
export const ROTATION_WINDOW = 24;
const LONGEST_CYCLE = 7;
const LAPS_TO_ABANDON = 3;

const timesIn = (order: number[], routine: number): number =>
  order.filter((other) => other === routine).length;

/** A closing run of routines that are all new, once one of them repeats, is a new program. */
function currentProgram(order: number[]): number[] {
  for (let start = order.length - 2; start > 0; start--) {
    const run = order.slice(start);
    const isAllNew = run.every((routine) => order.indexOf(routine) >= start);
    if (isAllNew && new Set(run).size < run.length) return run;
  }
  return order;
}

/** Leaves out a routine that others keep lapping, or that once interrupted a settled habit. */
function isInRotation(order: number[], routine: number): boolean {
  const lastDone = order.lastIndexOf(routine);
  const before = order.slice(0, lastDone);
  const since = order.slice(lastDone + 1);
  if (since.some((other) => timesIn(since, other) >= LAPS_TO_ABANDON)) return false;
  return before.includes(routine) || !since.some((other) => timesIn(before, other) >= 2);
}

/** What followed the last two routines before, if it has done so more often than not. */
function usualSuccessor(order: number[]): number | undefined {
  const [previous, last] = order.slice(-2);
  const successors = order.filter(
    (_routine, index) => index >= 2 && order[index - 2] === previous && order[index - 1] === last,
  );
  return successors.find((routine) => 2 * timesIn(successors, routine) > successors.length);
}

function longestWaiting(order: number[]): number | undefined {
  const cycle = order.slice(-LONGEST_CYCLE);
  return cycle.find((routine, index) => cycle.lastIndexOf(routine) === index);
}

/** The latest session of the routine that is due next, from workouts in any order. */
export function nextSession<S extends PastSession>(recent: readonly S[]): S | null {
  const sessions = [...recent].sort(byFinish).slice(-ROTATION_WINDOW);
  const routines = routinesOf(sessions);
  const program = currentProgram(routines);
  const rotation = program.filter((routine) => isInRotation(program, routine));
  const due = usualSuccessor(rotation) ?? longestWaiting(rotation);
  return due === undefined ? null : (sessions[routines.lastIndexOf(due)] ?? null);
}
