import { wallApi, type Post } from '@social-gym/domain/wall';
import { useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { Button, confirm, Sheet } from '@/components/ui';
import { call } from '@/data/api';
import { revisePosts } from '@/data/posts';

import { CaptionField, captionProblem } from './CaptionField';

export function CaptionSheet({ post, onClose }: { post: Post; onClose(): void }): ReactElement {
  const [caption, setCaption] = useState(post.caption);
  const [isSaving, setSaving] = useState(false);

  const save = async (): Promise<void> => {
    setSaving(true);
    const isSaved = await attempt(async () => {
      const body = { mediaId: post.mediaId, caption };
      const saved = await call(wallApi.put, { params: { id: post.id }, body });
      revisePosts((each) => (each.id === saved.id ? saved : each));
    });
    setSaving(false);
    if (isSaved) onClose();
  };

  const leave = async (): Promise<void> => {
    const question = { title: 'Discard your changes?', confirmLabel: 'Discard', destructive: true };
    if (caption === post.caption || (await confirm(question))) onClose();
  };

  const isInvalid = captionProblem(caption) !== undefined;
  return (
    <Sheet
      title="Edit caption"
      onClose={leave}
      footer={<Button label="Save" loading={isSaving} disabled={isInvalid} onPress={save} />}
    >
      <CaptionField value={caption} onChange={setCaption} />
    </Sheet>
  );
}
