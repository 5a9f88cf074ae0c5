import type { Post } from '@social-gym/domain/wall';
import { Image } from 'expo-image';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLoadableLink } from './useLoadableLink';

/** Shorter than a row takes to scroll into view, and longer than a cached picture takes to load. */
const BLUR_DELAY_MS = 80;

// In a browser, expo-image decodes a blur and mounts two pictures for every recycled tile, which
// costs a scrolling grid its frame rate. Here only a tile that has to wait draws its blur.
export function Thumbnail({ post: { thumbUrl, thumbhash } }: { post: Post }): ReactElement {
  const { link, onError } = useLoadableLink([thumbUrl]);
  const picture = useRef<HTMLImageElement>(null);
  const [lateUrl, setLateUrl] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      if (!picture.current?.naturalWidth) setLateUrl(thumbUrl);
    }, BLUR_DELAY_MS);
    return () => clearTimeout(timer);
  }, [thumbUrl]);

  return (
    <>
      {lateUrl === thumbUrl && (
        <Image source={{ thumbhash }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {link && (
        <img
          key={link}
          ref={picture}
          src={link}
          alt=""
          decoding="async"
          onError={onError}
          style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
        />
      )}
    </>
  );
}
