import type { Exercise } from '../exercise/schema';
import { aliasesOf, catalogueExercises } from './entries';
import { startsWithinOneTypo, wordsOf } from './words';

export interface SearchScope {
  /** The lifter's own exercises. Archived ones are left out. */
  custom?: readonly Exercise[];
  /** Most recent first. */
  recentIds?: readonly string[];
}

interface Label {
  words: string[];
  /** Neighbouring words run together, as in "benchpress". */
  joined: string[];
}

interface Searchable {
  /** The name, then the aliases. */
  labels: Label[];
  traits: string[];
}

// Lower is better. Each step outweighs the few cheaper ones that a name can gather.
const COST = { alias: 1, unusedWord: 2, prefix: 10, trait: 30, typo: 1000 } as const;
const SHORTEST_WITH_TYPO = 4;

const searchables = new WeakMap<Exercise, Searchable>();

function labelOf(text: string): Label {
  const words = wordsOf(text);
  return { words, joined: words.slice(1).map((word, index) => `${words[index]}${word}`) };
}

function searchableOf(exercise: Exercise): Searchable {
  let searchable = searchables.get(exercise);
  if (!searchable) {
    searchable = {
      labels: [exercise.name, ...aliasesOf(exercise.id)].map(labelOf),
      traits: wordsOf(`${exercise.muscleGroup} ${exercise.equipment}`),
    };
    searchables.set(exercise, searchable);
  }
  return searchable;
}

function wordCost(typed: string, { words, joined }: Label, traits: string[]): number {
  if (words.includes(typed)) return 0;
  const starts = (word: string): boolean => word.startsWith(typed);
  if (words.some(starts) || joined.some(starts)) return COST.prefix;
  if (traits.some(starts)) return COST.trait;
  if (typed.length < SHORTEST_WITH_TYPO) return Infinity;
  const nearly = (word: string): boolean => startsWithinOneTypo(word, typed);
  return words.some(nearly) || traits.some(nearly) ? COST.typo : Infinity;
}

function costOf(exercise: Exercise, query: Label): number {
  const { labels, traits } = searchableOf(exercise);
  let lowest = Infinity;
  for (const label of labels) {
    const base = label === labels[0] ? 0 : COST.alias;
    // "dead lift" is "deadlift".
    if (label.words.join('') === query.words.join('')) return base;
    let cost = base + COST.unusedWord * Math.max(0, label.words.length - query.words.length);
    for (const typed of query.words) {
      if (cost < lowest) cost += wordCost(typed, label, traits);
    }
    lowest = Math.min(lowest, cost);
  }
  return lowest;
}

function byName(a: Exercise, b: Exercise): number {
  return a.name.toLowerCase() < b.name.toLowerCase() ? -1 : 1;
}

/**
 * Matches with the recent ones first, then the closest. A typo is forgiven only when nothing
 * matches as typed. An empty query lists everything: the recent, then the rest by name.
 */
export function searchExercises(text: string, scope: SearchScope = {}): Exercise[] {
  const { custom = [], recentIds = [] } = scope;
  const all = [...custom.filter((exercise) => !exercise.archived), ...catalogueExercises()];
  const recency = new Map([...new Set(recentIds)].map((id, place) => [id, place]));
  const byRecency = (a: Exercise, b: Exercise): number =>
    (recency.get(a.id) ?? recency.size) - (recency.get(b.id) ?? recency.size);

  const query = labelOf(text);
  if (query.words.length === 0) return all.sort((a, b) => byRecency(a, b) || byName(a, b));

  const matches = all
    .map((exercise, place) => ({ exercise, place, cost: costOf(exercise, query) }))
    .filter(({ cost }) => cost < Infinity);
  const asTyped = matches.filter(({ cost }) => cost < COST.typo);
  return (asTyped.length > 0 ? asTyped : matches)
    .sort((a, b) => byRecency(a.exercise, b.exercise) || a.cost - b.cost || a.place - b.place)
    .map(({ exercise }) => exercise);
}
