import { Piscina } from 'piscina';

import { workerFile } from '../../paths';

// bcrypt in JavaScript would stall every other request, so it runs on threads of its own.
const pool = new Piscina({
  filename: workerFile('password'),
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
});

export function hashPassword(password: string): Promise<string> {
  return pool.run(password, { name: 'hash' });
}

export function passwordMatches(password: string, stored: string | null): Promise<boolean> {
  return pool.run({ password, stored }, { name: 'matches' });
}
