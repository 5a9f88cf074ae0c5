import { commentApi, targetOfParams, type Comment } from '@social-gym/domain/reactions';

import { attempt } from '@/components/common/attempt';
import { blockLifter } from '@/components/lifters/block';
import { reportContent } from '@/components/moderation/report';
import { choose, confirm, type Choice } from '@/components/ui';
import { call } from '@/data/api';

import { reloadComments } from './comments';

/** Resolves to whether the comment is gone for this lifter. */
type MenuItem = Choice<() => Promise<boolean>>;

async function deleteComment({ id }: Comment): Promise<boolean> {
  const isSure = await confirm({
    title: 'Delete this comment?',
    message: 'It goes for everyone, and for good.',
    confirmLabel: 'Delete',
    destructive: true,
  });
  return isSure && attempt(() => call(commentApi.delete, { params: { id } }));
}

export async function openCommentMenu(comment: Comment, isOwn: boolean): Promise<void> {
  const { id, author, canDelete } = comment;
  const remove: MenuItem = {
    label: 'Delete comment',
    icon: 'trash-outline',
    destructive: true,
    value: () => deleteComment(comment),
  };
  const guards: MenuItem[] = [
    {
      label: 'Report comment',
      icon: 'flag-outline',
      value: () => reportContent({ type: 'comment', id }),
    },
    { label: `Block @${author.handle}`, icon: 'ban-outline', value: () => blockLifter(author) },
  ];
  const act = await choose({
    title: isOwn ? 'Your comment' : `Comment by @${author.handle}`,
    options: [...(isOwn ? [] : guards), ...(canDelete ? [remove] : [])],
  });
  if (await act?.()) await reloadComments(targetOfParams(comment));
}
