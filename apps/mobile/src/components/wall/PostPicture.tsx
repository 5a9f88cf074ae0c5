import type { Post } from '@social-gym/domain/wall';
import { Image, type ImageContentFit } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cachedSource } from '@/components/ui/cachedSource';

import { Unavailable } from './Overlay';
import { useLoadableLink } from './useLoadableLink';

interface PostPictureProps {
  post: Post;
  fit?: ImageContentFit;
}

/** A post's photo or poster over its blur. If it fails, the thumbnail may still be on the device. */
export function PostPicture({ post, fit = 'cover' }: PostPictureProps): ReactElement {
  const { link, onError } = useLoadableLink([post.posterUrl ?? post.mediaUrl, post.thumbUrl]);
  return (
    <>
      <Image
        source={link ? cachedSource(link) : null}
        placeholder={{ thumbhash: post.thumbhash }}
        placeholderContentFit={fit}
        contentFit={fit}
        recyclingKey={post.id}
        cachePolicy="memory-disk"
        accessibilityLabel=""
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
      {!link && <Unavailable message="This picture did not load" />}
    </>
  );
}
