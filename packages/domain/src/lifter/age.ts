export const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

/** Completed years on a plain date. A 29 February birthday advances on 1 March in other years. */
export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}
