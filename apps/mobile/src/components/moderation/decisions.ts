import { moderationApi, type Case, type Decision } from '@social-gym/domain/moderation';

import { attempt } from '@/components/common/attempt';
import { confirm, toast } from '@/components/ui';
import { call } from '@/data/api';
import { forgetAnswers } from '@/data/query-client';
import { newId } from '@/services/ids';

export const DECISION_WORDS: Record<Decision, { verb: string; done: string }> = {
  dismiss: { verb: 'Dismiss', done: 'Dismissed' },
  approve: { verb: 'Approve', done: 'Approved' },
  hide: { verb: 'Hide', done: 'Hidden' },
  strike: { verb: 'Strike', done: 'Struck' },
  ban: { verb: 'Ban', done: 'Banned' },
};

/** Any list may differ afterwards, also after a refusal: another moderator may have been first. */
async function moderate(work: () => Promise<void>): Promise<void> {
  await attempt(work);
  await forgetAnswers();
}

export function undoDecision(id: string): Promise<void> {
  return moderate(async () => {
    await call(moderationApi.undo, { params: { id } });
    toast('Undone. Its reports are open again.');
  });
}

function confirmBan(handle: string | undefined): Promise<boolean> {
  return confirm({
    title: `Ban @${handle}?`,
    message: 'All that they shared is hidden, and they can only export or delete their account.',
    confirmLabel: 'Ban lifter',
    destructive: true,
  });
}

export async function decide(
  { targetType, targetId, owner }: Case,
  decision: Decision,
): Promise<void> {
  if (decision === 'ban' && !(await confirmBan(owner?.handle))) return;
  const id = newId();
  await moderate(async () => {
    await call(moderationApi.decide, { params: { id }, body: { targetType, targetId, decision } });
    toast(DECISION_WORDS[decision].done, {
      action: { label: 'Undo', onPress: () => undoDecision(id) },
    });
  });
}
