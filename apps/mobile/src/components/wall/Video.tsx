import { useEffect, type ReactElement } from 'react';

import { announceVideo } from '@/services/audio-focus';

import type { VideoProps } from './video.types';
import { VideoSurface } from './VideoSurface';

/** A looping video that fills its parent, and tells the music whether it can be heard. */
export function Video(props: VideoProps): ReactElement {
  const isAudible = !props.isMuted && !props.isPaused;
  useEffect(() => announceVideo(isAudible), [isAudible]);
  return <VideoSurface key={props.uri} {...props} />;
}
