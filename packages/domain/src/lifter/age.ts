const MINIMUM_AGE = 13;
export const ADULT_AGE = 18;

/** Completed years on a plain date. A 29 February birthday advances on 1 March in other years. */
export function ageOn(birthDate: string, today: string): number {
  const years = Number(today.slice(0, 4)) - Number(birthDate.slice(0, 4));
  return today.slice(5) < birthDate.slice(5) ? years - 1 : years;
}

const OLDEST_AGE = 120;

/** Why this birth date cannot be an account's, or null if it can. */
export function birthDateFault(birthDate: string, today: string): string | null {
  const age = ageOn(birthDate, today);
  if (age < 0 || age > OLDEST_AGE) return 'Birth date is not a possible one. Check the year.';
  return age < MINIMUM_AGE ? `You must be at least ${MINIMUM_AGE} to use Social Gym.` : null;
}
