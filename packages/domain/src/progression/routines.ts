import type { Finished } from '../workout/order';

export interface PastSession extends Finished {
  name: string | null;
  templateId: string | null;
  exerciseIds: readonly string[];
}

// Other apps name a workout after the time of day, and programs number their weeks.
const SAYS_NOTHING =
  /\b(?:early morning|morning|midday|afternoon|evening|late night|night|workout|week ?\d+)\b/g;

function routineName({ name }: PastSession): string {
  return (name ?? '').toLowerCase().replace(SAYS_NOTHING, '').replace(/\s+/g, ' ').trim();
}

/** The share of the two sessions' exercises that is in both. */
function overlap(a: PastSession, b: PastSession): number {
  const inA = new Set(a.exerciseIds);
  const inB = new Set(b.exerciseIds);
  const shared = [...inA].filter((id) => inB.has(id)).length;
  return shared && shared / (inA.size + inB.size - shared);
}

/** Above 0 for the same routine, and higher on better evidence. */
function likeness(a: PastSession, b: PastSession): number {
  if (a.templateId && b.templateId) return a.templateId === b.templateId ? 3 : 0;
  const nameA = routineName(a);
  const nameB = routineName(b);
  if (nameA && nameB) return nameA === nameB ? 2 : 0;
  // Half is not enough: A/B programs of three lifts swap just one.
  const share = overlap(a, b);
  return share > 0.5 ? share : 0;
}

/** For each session, oldest first, a number that it shares with the others of its routine. */
export function routinesOf(sessions: readonly PastSession[]): number[] {
  const seen: { session: PastSession; routine: number }[] = [];
  for (const session of sessions) {
    let routine = seen.length;
    let closest = 0;
    for (const earlier of seen) {
      const score = likeness(session, earlier.session);
      if (score === 0 || score < closest) continue;
      closest = score;
      routine = earlier.routine;
    }
    seen.push({ session, routine });
  }
  return seen.map(({ routine }) => routine);
}
