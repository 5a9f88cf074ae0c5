import type { LifterCard } from '@social-gym/domain/lifter';

import { confirm, toast } from '@/components/ui';

import { changeRelation } from './relations';

/** Asks first, and resolves to whether the lifter is now blocked. */
export async function blockLifter({
  id,
  handle,
}: Pick<LifterCard, 'id' | 'handle'>): Promise<boolean> {
  const isSure = await confirm({
    title: `Block @${handle}?`,
    message: 'You will not see each other anywhere, and follows end both ways. They are not told.',
    confirmLabel: 'Block',
    destructive: true,
  });
  const isBlocked = isSure && (await changeRelation('block', id));
  if (isBlocked) toast(`Blocked @${handle}. You can lift it in Settings.`);
  return isBlocked;
}
