import type { Post } from '@social-gym/domain/wall';
import { Image, type ImageContentFit } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { cachedSource } from '@/components/ui/cachedSource';
import { useIsOffline } from '@/data/connection';

import { Unavailable } from './Overlay';

interface PostPictureProps {
  post: Post;
  fit?: ImageContentFit;
}

/** A post's photo or poster over its blur. If it fails, the thumbnail may still be on the device. */
export function PostPicture({ post, fit = 'cover' }: PostPictureProps): ReactElement {
  const isOffline = useIsOffline();
  const [failures, setFailures] = useState<string[]>([]);
  // What failed offline gets another try once the connection is back.
  const attemptAt = (link: string): string => `${isOffline} ${link}`;
  const links = [post.posterUrl ?? post.mediaUrl, post.thumbUrl];
  const link = links.find((each) => !failures.includes(attemptAt(each)));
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
        onError={() => link && setFailures([...failures, attemptAt(link)])}
        style={StyleSheet.absoluteFill}
      />
      {!link && <Unavailable message="This picture did not load" />}
    </>
  );
}
