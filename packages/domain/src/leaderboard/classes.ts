import { ageOn, type Gender } from '../lifter';

export const AGE_BANDS = ['under-18', '18-24', '25-34', '35-44', '45-54', '55-plus'] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

/** The age at which each band after the first begins. */
const BAND_STARTS = [18, 25, 35, 45, 55];

export const WEIGHT_CLASSES = ['59', '66', '74', '83', '93', '105', '120', '120-plus'] as const;
export type WeightClass = (typeof WEIGHT_CLASSES)[number];

/** A lifter of undisclosed gender appears only where there is no gender filter. */
export const BOARD_GENDERS = ['male', 'female'] as const;

/** Each filter that is left out means "any". */
export interface BoardFilters {
  ageBand?: AgeBand;
  gender?: (typeof BOARD_GENDERS)[number];
  weightClass?: WeightClass;
}

export interface Physique {
  birthDate: string;
  gender: Gender;
  bodyweightKg: number;
}

export function ageBandOf(age: number): AgeBand {
  return AGE_BANDS[BAND_STARTS.filter((start) => age >= start).length]!;
}

/** A class includes its upper bound. */
export function weightClassOf(bodyweightKg: number): WeightClass {
  return WEIGHT_CLASSES.find((upper) => bodyweightKg <= Number(upper)) ?? '120-plus';
}

/** The narrowest board that the lifter is on. */
export function classOf(
  { birthDate, gender, bodyweightKg }: Physique,
  today: string,
): BoardFilters {
  return {
    ageBand: ageBandOf(ageOn(birthDate, today)),
    gender: gender === 'undisclosed' ? undefined : gender,
    weightClass: weightClassOf(bodyweightKg),
  };
}

/** The birthday that begins the next band, or null in the last band. */
export function nextBandOn(birthDate: string, today: string): string | null {
  const age = BAND_STARTS.find((start) => start > ageOn(birthDate, today));
  if (age === undefined) return null;
  const [year = 0, month = 0, day = 0] = birthDate.split('-').map(Number);
  // 29 February rolls over to 1 March in a common year.
  return new Date(Date.UTC(year + age, month - 1, day)).toISOString().slice(0, 10);
}
