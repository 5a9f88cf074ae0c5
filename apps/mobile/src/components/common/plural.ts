import { formatNumber } from '@social-gym/domain/weight';

/** "1 set", "2,400 sets". */
export function plural(count: number, noun: string, nouns = `${noun}s`): string {
  return `${formatNumber(count)} ${count === 1 ? noun : nouns}`;
}
