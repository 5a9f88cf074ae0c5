import { useEffect, useState, type ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { goBack } from '@/components/common/navigation';
import { Banner, Button, confirm, ListRow, RowGroup, Screen, toast } from '@/components/ui';
import type { PickedMedia } from '@/services/media-picker';
import { fileToSend, posterOf } from '@/services/media-preparation';
import { useMe } from '@/store/me';
import { pushService } from '@/sync/notifications';
import { discardDraft, queuePost } from '@/sync/uploads';

import { CaptionField, captionProblem } from './CaptionField';
import { chooseMedia } from './choose-media';
import { ComposerPreview } from './ComposerPreview';
import { NOTHING_COMPOSED, useComposedCaption, useComposition } from './composition';
import { TagRow } from './TagRow';

const AUDIENCES = {
  public: { icon: 'earth-outline', title: 'Everyone on Social Gym can see it' },
  followers: { icon: 'lock-closed-outline', title: 'Only your followers can see it' },
} as const;

async function post(media: PickedMedia, caption: string): Promise<void> {
  const { tag, replacedDraftId } = useComposition.getState();
  const { mediaType } = media;
  const fileUri = await fileToSend(media);
  const posterUri = mediaType === 'video' ? await posterOf(media.uri) : null;
  await queuePost({ mediaType, fileUri, posterUri, caption, tag });
  if (replacedDraftId) await discardDraft(replacedDraftId);
  void pushService.register();
}

async function changeMedia(): Promise<void> {
  const media = await chooseMedia(['photo', 'video']);
  if (media) useComposition.setState({ media });
}

function close(): void {
  useComposedCaption.setState({ caption: '' });
  goBack();
}

export function ComposerScreen(): ReactElement {
  const { privacy } = useMe();
  const { media, tag } = useComposition();
  const { caption } = useComposedCaption();
  const [isPosting, setPosting] = useState(false);
  // A tag from the start means that the lifter came from a workout, where no progress shows.
  const [isAwayFromWall] = useState(tag !== null);
  useEffect(() => () => useComposition.setState(NOTHING_COMPOSED), []);

  const submit = async (): Promise<void> => {
    if (!media) return;
    setPosting(true);
    if (!(await attempt(() => post(media, caption)))) return setPosting(false);
    if (isAwayFromWall) toast('Your post is on its way to the Wall.');
    close();
  };

  const leave = async (): Promise<void> => {
    const question = { title: 'Discard this post?', confirmLabel: 'Discard', destructive: true };
    if (!caption.trim() || (await confirm(question))) close();
  };

  const canPost = media !== null && !media.problem && !captionProblem(caption);
  return (
    <Screen
      title="New post"
      onBack={isPosting ? () => {} : leave}
      footer={
        <Button
          size="large"
          label="Post"
          loading={isPosting}
          disabled={!canPost}
          onPress={submit}
        />
      }
    >
      {media?.problem ? (
        <Banner tone="danger" message={media.problem} />
      ) : (
        media && <ComposerPreview key={media.uri} media={media} />
      )}
      <Button
        variant="secondary"
        size="small"
        icon="images-outline"
        label={media ? 'Choose another file' : 'Choose a photo or video'}
        disabled={isPosting}
        onPress={changeMedia}
      />
      <CaptionField
        value={caption}
        onChange={(text) => useComposedCaption.setState({ caption: text })}
      />
      <RowGroup>
        <TagRow tag={tag} onChange={(next) => useComposition.setState({ tag: next })} />
        <ListRow {...AUDIENCES[privacy]} subtitle="Location and camera details are removed" />
      </RowGroup>
    </Screen>
  );
}
