// prettier-ignore
const SAME_WORD = new Map(Object.entries({
  bb: 'barbell', langhantel: 'barbell', barre: 'barbell', barra: 'barbell',
  db: 'dumbbell', kurzhantel: 'dumbbell', haltere: 'dumbbell', halter: 'dumbbell',
  mancuerna: 'dumbbell', kb: 'kettlebell', flye: 'fly', flie: 'fly', calve: 'calf',
}));

/** The words of a name, with case, accents, punctuation, plurals and shorthand evened out. */
export function wordsOf(text: string): string[] {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/\b(pull|push|press|chin|sit|step|skull)(up|down|crusher)/g, '$1 $2')
    .split(/[\s!-/:-@[-`{-~\u2010-\u2027]+/)
    .filter(Boolean)
    .map((word) => {
      const singular = word.replace(/(ss|ch)es$|(.[^s])s$/, '$1$2');
      return SAME_WORD.get(singular) ?? singular;
    });
}

/** Whether `word` starts with `typed`, but for one wrong, missing, extra or swapped letter. */
export function startsWithinOneTypo(word: string, typed: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const rest = typed.slice(at + 1);
  const isSwap = typed[at] === word[at + 1] && typed[at + 1] === word[at];
  return (
    word.startsWith(rest, at + 1) ||
    word.startsWith(rest, at) ||
    word.startsWith(typed.slice(at), at + 1) ||
    (isSwap && word.startsWith(typed.slice(at + 2), at + 2))
  );
}
