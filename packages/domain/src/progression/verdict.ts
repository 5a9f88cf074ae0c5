import { e1rmTenths } from '../record/measure';
import { formatE1rm, formatNumber, formatReps, MINUS } from '../weight/format';
import type { Lift } from '../workout/sets';
import { loadOf, type Gauge } from './gauge';

export interface Verdict {
  outcome: 'beat' | 'matched' | 'missed' | 'none';
  /** By how much, unsigned, to go beside an arrow: "2.5 kg", "1 rep", "1.2 kg e1RM". */
  margin: string;
  /** "+2.5 kg", "−1 rep", "10 kg less help", "Matched"; empty with no verdict. */
  label: string;
}

const NO_VERDICT: Verdict = { outcome: 'none', margin: '', label: '' };
const MATCHED: Verdict = { outcome: 'matched', margin: '', label: 'Matched' };

function decided(gain: number, margin: string): Verdict {
  if (gain === 0) return MATCHED;
  return gain > 0
    ? { outcome: 'beat', margin, label: `+${margin}` }
    : { outcome: 'missed', margin, label: MINUS + margin };
}

function byWeight(gain: number, { equipment, unit }: Gauge): Verdict {
  const verdict = decided(gain, `${formatNumber(Math.abs(gain) / 100)} ${unit}`);
  if (equipment !== 'assisted') return verdict;
  return { ...verdict, label: `${verdict.margin} ${gain > 0 ? 'less' : 'more'} help` };
}

function byE1rm(set: Lift, last: Lift, { equipment, unit }: Gauge): Verdict {
  const now = e1rmTenths(set.weightKg, set.reps);
  const then = e1rmTenths(last.weightKg, last.reps);
  if (equipment === 'assisted' || now === 0 || then === 0) return NO_VERDICT;
  return decided(now - then, `${formatE1rm(Math.abs(now - then), unit)} ${unit} e1RM`);
}

/** How a set stands against its set from last time. */
export function verdictOf(
  set: Lift | null | undefined,
  last: Lift | null | undefined,
  gauge: Gauge,
): Verdict {
  if (!set || !last) return NO_VERDICT;
  const loadGain = loadOf(set, gauge) - loadOf(last, gauge);
  const repGain = set.reps - last.reps;
  if (loadGain === 0) return decided(repGain, formatReps(Math.abs(repGain)));
  return loadGain * repGain < 0 ? byE1rm(set, last, gauge) : byWeight(loadGain, gauge);
}
