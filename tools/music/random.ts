import { createHash } from 'node:crypto';

export type Random = () => number;

/** A repeatable stream of numbers in [0, 1), from a 32-bit xorshift generator. */
export function seededRandom(seed: string): Random {
  let state = createHash('sha256').update(seed).digest().readInt32LE() | 1;
  return () => {
    state ^= state << 13;
    state ^= state >>> 17;
    state ^= state << 5;
    return (state >>> 0) / 2 ** 32;
  };
}
