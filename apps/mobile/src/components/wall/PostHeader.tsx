import type { Post } from '@social-gym/domain/wall';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { timeAgo } from '@/components/common/dates';
import { Avatar, IconButton, Row, Text, Touchable } from '@/components/ui';
import { useMe } from '@/store/me';
import { spacing } from '@/theme';

import { CaptionSheet } from './CaptionSheet';
import { openPostMenu } from './post-menu';

interface PostHeaderProps {
  post: Post;
  onEnlarge?: () => void;
}

export function PostHeader({ post, onEnlarge }: PostHeaderProps): ReactElement {
  const { author } = post;
  const isOwn = useMe().id === author.id;
  // The post itself, since a list gives this component to another post as it scrolls.
  const [edited, setEdited] = useState<Post | null>(null);
  return (
    <Row style={styles.header}>
      <Touchable
        role="link"
        onPress={() => router.push({ pathname: '/lifters/[id]', params: { id: author.id } })}
        style={styles.author}
      >
        <Avatar name={author.displayName} uri={author.avatarUrl} />
        <View style={styles.names}>
          <Text variant="label" numberOfLines={1}>{`@${author.handle}`}</Text>
          <Text variant="caption" tone="muted">
            {timeAgo(post.createdAt)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label="Post options"
        tone="muted"
        onPress={() => openPostMenu(post, { isOwn, onEnlarge, onEdit: () => setEdited(post) })}
      />
      {edited && <CaptionSheet post={edited} onClose={() => setEdited(null)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: 6, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 10 },
  names: { flex: 1 },
});
