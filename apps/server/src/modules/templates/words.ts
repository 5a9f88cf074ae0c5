/** Far below the 2 KB that PostgreSQL allows a word. */
const LONGEST_WORD = 40;

/** Letters and digits only, without case or accents, so that no database locale has a say. */
export function wordsOf(text: string): string[] {
  const plain = text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
  const words = plain.match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map((word) => Array.from(word).slice(0, LONGEST_WORD).join(''));
}
