import { setsOf, type Draft } from '@social-gym/domain/draft';

import { plural } from '@/components/common/plural';

/** "3 of 10 sets". */
export function progressOf({ entries }: Draft): string {
  const sets = setsOf(entries);
  return `${sets.filter(({ done }) => done).length} of ${plural(sets.length, 'set')}`;
}
