import type { Post } from '@social-gym/domain/wall';
import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/components/common/navigation';
import { IconButton, Row } from '@/components/ui';
import { makeStyles, radii, spacing } from '@/theme';

import { postLabel } from './labels';
import { PostFooter } from './PostFooter';
import { PostHeader } from './PostHeader';
import { MediaControls, PostMedia } from './PostMedia';
import { PostPicture } from './PostPicture';
import { useCheerBurst } from './useCheerBurst';
import { usePlayback } from './usePlayback';

const Zoomable = lazy(async () => ({
  default: (await import('@/components/common/motion')).Zoomable,
}));

interface ViewerProps {
  posts: Post[];
  index: number;
  onSelect(postId: string): void;
}

export function Viewer({ posts, index, onSelect }: ViewerProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const [stage, setStage] = useState({ width: 0, height: 0 });
  const { cheer, burst } = useCheerBurst();
  const post = posts[index]!;
  const playback = usePlayback(post.mediaType === 'video' ? [post.id] : []);
  const goTo = (next: number): void => onSelect(posts[next]?.id ?? post.id);

  const pages = [index - 1, index, index + 1].flatMap((at) => {
    const each = posts[at];
    if (!each) return [];
    const content = (
      <View role="img" accessible aria-label={postLabel(each)} style={StyleSheet.absoluteFill}>
        <PostMedia post={each} playback={playback} fit="contain" />
      </View>
    );
    return { key: each.id, index: at, content };
  });

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar style="light" />}
      <Row style={styles.bar}>
        <IconButton icon="close" label="Close" variant="onHero" onPress={goBack} />
        <Row grow justify="flex-end">
          {playback.videoId === post.id && !playback.isPaused && (
            <IconButton
              icon="pause"
              label="Pause"
              variant="onHero"
              onPress={() => playback.togglePlaying(post.id)}
            />
          )}
          {posts.length > 1 && (
            <>
              <IconButton
                icon="chevron-back"
                label="Previous post"
                variant="onHero"
                disabled={index === 0}
                onPress={() => goTo(index - 1)}
              />
              <IconButton
                icon="chevron-forward"
                label="Next post"
                variant="onHero"
                disabled={index === posts.length - 1}
                onPress={() => goTo(index + 1)}
              />
            </>
          )}
        </Row>
      </Row>
      <View style={styles.stage} onLayout={({ nativeEvent }) => setStage(nativeEvent.layout)}>
        {stage.width > 0 && (
          <Suspense fallback={<PostPicture post={post} fit="contain" />}>
            <Zoomable
              width={stage.width}
              height={stage.height}
              index={index}
              pages={pages}
              onIndexChange={goTo}
              onDoubleTap={() => cheer(post)}
            />
          </Suspense>
        )}
        <MediaControls post={post} playback={playback} />
        {burst}
      </View>
      <View style={[styles.panel, { paddingBottom: insets.bottom }]}>
        <PostHeader post={post} />
        <PostFooter post={post} isBrief />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.hero },
  bar: { padding: spacing.md },
  stage: { flex: 1, overflow: 'hidden' },
  panel: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.hero,
    borderTopRightRadius: radii.hero,
    backgroundColor: colors.card,
  },
}));
