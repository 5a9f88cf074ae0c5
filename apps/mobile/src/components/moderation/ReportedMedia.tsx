import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, Row } from '@/components/ui';
import { Unavailable } from '@/components/wall/Overlay';
import type { Playback } from '@/components/wall/usePlayback';
import { Video } from '@/components/wall/Video';
import { makeStyles, radii } from '@/theme';

interface ReportedMediaProps {
  rowId: string;
  playback: Playback;
  imageUrl: string;
  videoUrl?: string | null;
}

/** Uncropped, since what was reported may be at the edge, and never saved to the device. */
export function ReportedMedia({
  imageUrl,
  videoUrl,
  rowId,
  playback,
}: ReportedMediaProps): ReactElement {
  const styles = useStyles();
  const { isPaused, isMuted, hasFailed, onStop } = playback;
  const isCurrent = playback.videoId === rowId;
  const isPlaying = isCurrent && !isPaused;
  const isAudible = isCurrent && !isMuted;
  return (
    <>
      <View style={styles.frame}>
        <Image
          source={imageUrl}
          recyclingKey={rowId}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel="The reported picture"
          style={StyleSheet.absoluteFill}
        />
        {videoUrl && isCurrent && !hasFailed && (
          <Video uri={videoUrl} fit="contain" {...{ isPaused, isMuted, onStop }} />
        )}
        {isCurrent && hasFailed && <Unavailable message="This video did not play" />}
      </View>
      {videoUrl && (
        <Row wrap>
          <Button
            size="small"
            variant="ghost"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play video'}
            onPress={() => playback.togglePlaying(rowId)}
          />
          <Button
            size="small"
            variant="ghost"
            icon={isAudible ? 'volume-high' : 'volume-mute'}
            label={isAudible ? 'Mute' : 'Unmute'}
            onPress={() => playback.toggleSound(rowId)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    aspectRatio: 4 / 3,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
}));
