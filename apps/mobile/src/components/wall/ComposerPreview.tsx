import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PickedMedia } from '@/services/media-picker';
import { makeStyles, radii } from '@/theme';

import { frameRatio } from './frame-ratio';
import { Unavailable } from './Overlay';
import { usePlayback } from './usePlayback';
import { Video } from './Video';

export function ComposerPreview({ media }: { media: PickedMedia }): ReactElement {
  const styles = useStyles();
  const { uri, mediaType } = media;
  const [isUnreadable, setUnreadable] = useState(false);
  const { videoId, hasFailed, isPaused, onStop } = usePlayback([uri]);
  return (
    <View
      role="img"
      accessible
      aria-label={`Preview of your ${mediaType}`}
      // Low enough to leave the caption in view.
      style={[styles.frame, { aspectRatio: Math.max(4 / 3, frameRatio(media)) }]}
    >
      {isUnreadable || hasFailed ? (
        <Unavailable message="This device cannot preview this file" />
      ) : mediaType === 'video' ? (
        <Video uri={uri} fit="contain" isMuted isPaused={isPaused || !videoId} onStop={onStop} />
      ) : (
        <Image
          source={{ uri }}
          contentFit="contain"
          cachePolicy="none"
          accessibilityLabel=""
          onError={() => setUnreadable(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.hero },
}));
