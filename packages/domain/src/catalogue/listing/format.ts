import type { Equipment, MuscleGroup } from '../../exercise/schema';

/**
 * One exercise a line: its name, then its aliases, parted by `|`. An alias need not repeat the
 * equipment. The id is the name in kebab case and workouts refer to it, so a name never changes:
 * add an alias instead. Common exercises come first, which breaks ties in search.
 */
export type Listing = Partial<Record<MuscleGroup, Partial<Record<Equipment, string>>>>;
