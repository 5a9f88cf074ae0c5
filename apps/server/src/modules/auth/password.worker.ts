import bcrypt from 'bcryptjs';

const COST = 11;

export function hash(password: string): string {
  return bcrypt.hashSync(password, COST);
}

/** Takes as long with no stored hash, so the time does not tell whether an account exists. */
export function matches({
  password,
  stored,
}: {
  password: string;
  stored: string | null;
}): boolean {
  const isMatch = bcrypt.compareSync(password, stored ?? bcrypt.genSaltSync(COST).padEnd(60, '.'));
  return isMatch && stored !== null && !bcrypt.truncates(password);
}
