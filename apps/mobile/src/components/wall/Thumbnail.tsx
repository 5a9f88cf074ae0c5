import type { Post } from '@social-gym/domain/wall';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cachedSource } from '@/components/ui/cachedSource';

import { useLoadableLink } from './useLoadableLink';

export function Thumbnail({ post }: { post: Post }): ReactElement {
  const { link, onError } = useLoadableLink([post.thumbUrl]);
  return (
    <Image
      source={link ? cachedSource(link) : null}
      onError={onError}
      placeholder={{ thumbhash: post.thumbhash }}
      placeholderContentFit="cover"
      recyclingKey={post.id}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}
