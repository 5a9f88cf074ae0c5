import type { Post } from '@social-gym/domain/wall';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, IconButton, Pill, Touchable } from '@/components/ui';
import { useUnit } from '@/store/me';
import { makeStyles, radii, sizes, spacing } from '@/theme';

import { liftLabel } from './labels';
import { Mark } from './Overlay';
import { PostPicture } from './PostPicture';
import type { Playback } from './usePlayback';
import { Video } from './Video';

interface PostMediaProps {
  post: Post;
  playback: Playback;
}

/** The picture, with the video over it while this post is the one that plays. */
export function PostMedia({
  post,
  playback,
  fit,
}: PostMediaProps & { fit: 'cover' | 'contain' }): ReactElement {
  const { videoId, hasFailed, isPaused, isMuted, onStop } = playback;
  return (
    <>
      <PostPicture post={post} fit={fit} />
      {videoId === post.id && !hasFailed && (
        <Video uri={post.mediaUrl} {...{ fit, isPaused, isMuted, onStop }} />
      )}
    </>
  );
}

/** What lies over the media: the tagged lift, and a video's buttons. */
export function MediaControls({ post, playback }: PostMediaProps): ReactElement {
  const styles = useStyles();
  const unit = useUnit();
  const { id, lift } = post;
  const isVideo = post.mediaType === 'video';
  const isCurrent = playback.videoId === id;
  const isMuted = !isCurrent || playback.isMuted;
  return (
    <View style={styles.layer}>
      {isVideo && (!isCurrent || playback.isPaused) && (
        <Touchable aria-label="Play" onPress={() => playback.togglePlaying(id)} style={styles.play}>
          <Icon name="play" size={24} tone="onRecord" />
        </Touchable>
      )}
      {isCurrent && playback.hasFailed && (
        <Mark icon="alert-circle" label="This video did not play" />
      )}
      <View style={styles.foot}>
        {lift && (
          <Pill
            tone="record"
            icon={lift.isPR ? 'trophy' : 'barbell'}
            label={liftLabel(lift, unit)}
            style={styles.lift}
          />
        )}
        {isVideo && (
          <IconButton
            icon={isMuted ? 'volume-mute' : 'volume-high'}
            label={isMuted ? 'Unmute' : 'Mute'}
            tone="onHero"
            onPress={() => playback.toggleSound(id)}
            style={styles.sound}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  layer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  play: {
    width: 52,
    height: 52,
    alignItems: 'center',
    paddingLeft: 3,
    borderRadius: radii.round,
    backgroundColor: colors.onHero,
    opacity: 0.85,
  },
  foot: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.sm,
    bottom: spacing.sm,
    minHeight: sizes.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  lift: { pointerEvents: 'none' },
  sound: { marginLeft: 'auto', backgroundColor: colors.scrim },
}));
