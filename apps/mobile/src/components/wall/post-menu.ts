import { wallApi, type Post } from '@social-gym/domain/wall';
import { setStringAsync } from 'expo-clipboard';

import { attempt } from '@/components/common/attempt';
import { blockLifter } from '@/components/lifters/block';
import { reportContent } from '@/components/moderation/report';
import { choose, confirm, toast, type Choice } from '@/components/ui';
import { call } from '@/data/api';
import { revisePosts } from '@/data/posts';
import { serverUrl } from '@/services/server-url';

type MenuItem = Choice<() => unknown>;

function dropPosts(isDropped: (post: Post) => boolean): void {
  revisePosts((post) => (isDropped(post) ? null : post));
}

async function copyLink({ id }: Post): Promise<void> {
  await setStringAsync(`${serverUrl}/posts/${id}`);
  toast('Link copied');
}

async function deletePost({ id, mediaType }: Post): Promise<void> {
  const isSure = await confirm({
    title: 'Delete this post?',
    message: `The ${mediaType}, its cheers and its comments go for good.`,
    confirmLabel: 'Delete',
    destructive: true,
  });
  if (!isSure) return;
  await call(wallApi.delete, { params: { id } });
  dropPosts((post) => post.id === id);
}

async function reportPost({ id }: Post): Promise<void> {
  if (await reportContent({ type: 'post', id })) dropPosts((post) => post.id === id);
}

async function blockAuthor({ author }: Post): Promise<void> {
  if (await blockLifter(author)) dropPosts((post) => post.userId === author.id);
}

interface MenuSetting {
  isOwn: boolean;
  onEdit(): void;
  onEnlarge?(): void;
}

export async function openPostMenu(post: Post, setting: MenuSetting): Promise<void> {
  const { isOwn, onEdit, onEnlarge } = setting;
  const handle = `@${post.author.handle}`;
  const viewing: MenuItem[] = onEnlarge
    ? [{ label: 'View full screen', icon: 'expand-outline', value: onEnlarge }]
    : [];
  const acting: MenuItem[] = isOwn
    ? [
        { label: 'Edit caption', icon: 'create-outline', value: onEdit },
        {
          label: 'Delete post',
          icon: 'trash-outline',
          destructive: true,
          value: () => deletePost(post),
        },
      ]
    : [
        {
          label: 'Report post',
          icon: 'flag-outline',
          destructive: true,
          value: () => reportPost(post),
        },
        {
          label: `Block ${handle}`,
          icon: 'ban-outline',
          destructive: true,
          value: () => blockAuthor(post),
        },
      ];
  const link: MenuItem = { label: 'Copy link', icon: 'link-outline', value: () => copyLink(post) };

  const title = isOwn ? 'Your post' : `Post by ${handle}`;
  const act = await choose({ title, options: [...viewing, link, ...acting] });
  if (act) await attempt(async () => act());
}
