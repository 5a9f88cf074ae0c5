import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';

import type { VideoProps } from './video.types';

// expo-video's browser player drops the promise of `play()`, so a blocked autoplay would go
// unnoticed and every video scrolled past would raise an uncaught error.
export function VideoSurface({ uri, fit, isPaused, isMuted, onStop }: VideoProps): ReactElement {
  const element = useRef<HTMLVideoElement>(null);
  const onRejected = useEffectEvent(({ name }: DOMException) => {
    if (name === 'NotAllowedError') onStop('blocked');
  });

  useEffect(() => {
    if (isPaused) element.current?.pause();
    else element.current?.play().catch((error: DOMException) => onRejected(error));
  }, [uri, isPaused]);

  return (
    <video
      ref={element}
      src={uri}
      muted={isMuted}
      loop
      playsInline
      aria-hidden
      onError={() => onStop('failed')}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: fit }}
    />
  );
}
