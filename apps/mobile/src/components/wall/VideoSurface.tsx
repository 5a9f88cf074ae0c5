import { useEventListener } from 'expo';
import { useVideoPlayer, VideoView, type VideoPlayer } from 'expo-video';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { VideoProps } from './video.types';

function prepare(player: VideoPlayer): void {
  player.loop = true;
  player.muted = true;
  // iOS starts from `doNotMix`, under which even a muted video stops other apps' music. With
  // `auto`, both systems ask for the audio only while there is sound.
  player.audioMixingMode = 'auto';
}

function follow(player: VideoPlayer, isPaused: boolean, isMuted: boolean): void {
  player.muted = isMuted;
  if (isPaused) player.pause();
  else player.play();
}

export function VideoSurface({ uri, fit, isPaused, isMuted, onStop }: VideoProps): ReactElement {
  const player = useVideoPlayer(uri, prepare);
  const [hasFrame, setHasFrame] = useState(false);
  useEffect(() => follow(player, isPaused, isMuted), [player, isPaused, isMuted]);
  useEventListener(player, 'statusChange', ({ status }) => {
    if (status === 'error') onStop('failed');
  });

  return (
    <VideoView
      player={player}
      contentFit={fit}
      nativeControls={false}
      allowsVideoFrameAnalysis={false}
      // Android's default surface ignores the clipping and the zoom of the views around it.
      surfaceType="textureView"
      onFirstFrameRender={() => setHasFrame(true)}
      style={[StyleSheet.absoluteFill, { opacity: hasFrame ? 1 : 0.01 }]}
    />
  );
}
