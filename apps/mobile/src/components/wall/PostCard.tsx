import type { Post } from '@social-gym/domain/wall';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui';
import type { PostFilter } from '@/data/posts';
import { makeStyles } from '@/theme';

import { frameRatio } from './frame-ratio';
import { postLabel } from './labels';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';
import { MediaControls, PostMedia } from './PostMedia';
import { openViewer } from './PostTile';
import { useCheerBurst } from './useCheerBurst';
import type { Playback } from './usePlayback';
import { useTaps } from './useTaps';

interface PostCardProps {
  post: Post;
  playback: Playback;
  /** The list to swipe through in the viewer. */
  filter?: PostFilter;
}

export function PostCard({ post, playback, filter }: PostCardProps): ReactElement {
  const styles = useStyles();
  const { cheer, burst } = useCheerBurst();
  const isVideo = post.mediaType === 'video';
  const enlarge = (): void => openViewer(post, filter);
  const onPress = useTaps(isVideo ? () => playback.togglePlaying(post.id) : enlarge, () =>
    cheer(post),
  );

  return (
    <Card padded={false} role="article">
      <PostHeader post={post} onEnlarge={enlarge} />
      <View style={[styles.frame, { aspectRatio: frameRatio(post) }]}>
        <PostMedia post={post} playback={playback} fit="cover" />
        <Pressable
          role="button"
          aria-label={postLabel(post)}
          accessibilityHint={isVideo ? 'Plays or pauses' : 'Opens full screen'}
          onPress={onPress}
          style={StyleSheet.absoluteFill}
        />
        <MediaControls post={post} playback={playback} />
        {burst}
      </View>
      <PostFooter post={post} />
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.fill },
}));
