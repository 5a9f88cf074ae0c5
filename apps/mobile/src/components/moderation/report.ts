import { reportApi, type ReportTarget, type ReportType } from '@social-gym/domain/moderation';

import { attempt } from '@/components/common/attempt';
import { choose, toast } from '@/components/ui';
import { call } from '@/data/api';

const ABUSE = ['Spam or advertising', 'Harassment or hate', 'Nudity or sexual content'];

const REASONS: Record<ReportType, string[]> = {
  post: [...ABUSE, 'Someone was filmed without consent', 'Dangerous or violent'],
  comment: [...ABUSE, 'Dangerous advice'],
  template: [...ABUSE, 'Dangerous advice'],
  user: [...ABUSE, 'Pretends to be someone else', 'Looks under 13'],
  lift: [
    'The weight or reps look made up',
    'Wrong age, gender or weight class',
    'A different lift',
  ],
};

/** Asks why, and reports. It resolves to true once reported: the caller then drops it from view. */
export async function reportContent({ type, id }: ReportTarget): Promise<boolean> {
  const outcome =
    type === 'user'
      ? 'You will not see them or their messages until a moderator has decided.'
      : 'You will no longer see it, and a moderator will look at it.';
  const reason = await choose({
    title: `Report this ${type === 'user' ? 'lifter' : type}`,
    message: `${outcome} The lifter is not told who reported it.`,
    options: [...REASONS[type], 'Something else'].map((label) => ({ value: label, label })),
  });
  if (!reason) return false;
  return attempt(async () => {
    await call(reportApi.post, { body: { targetType: type, targetId: id, reason } });
    toast('Reported. Thank you.', { tone: 'better' });
  });
}
