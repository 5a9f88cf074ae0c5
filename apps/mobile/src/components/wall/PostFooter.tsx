import type { Post } from '@social-gym/domain/wall';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { plural } from '@/components/common/plural';
import { openComments } from '@/components/reactions/open-comments';
import { ReactionBar } from '@/components/reactions/ReactionBar';
import { Banner, Text, Touchable } from '@/components/ui';
import { useReactions } from '@/sync/cheers';
import { spacing } from '@/theme';

import { FoldedCaption } from './FoldedCaption';

interface PostFooterProps {
  post: Post;
  /** Folds the caption, where the picture needs the room. */
  isBrief?: boolean;
}

export function PostFooter({ post, isBrief }: PostFooterProps): ReactElement {
  const target = { type: 'post', id: post.id } as const;
  const { commentCount } = useReactions(target, post);
  const hasCommentLink = commentCount > 0 && !post.hidden && !isBrief;
  return (
    <View style={[styles.footer, post.hidden && styles.removed]}>
      {post.hidden ? (
        <Banner
          tone="warning"
          icon="eye-off-outline"
          message="A moderator removed this post. Only you can see it."
        />
      ) : (
        <ReactionBar target={target} reactions={post} />
      )}
      {post.caption !== '' &&
        (isBrief ? (
          <FoldedCaption key={post.id} caption={post.caption} />
        ) : (
          <Text style={!hasCommentLink && styles.last}>{post.caption}</Text>
        ))}
      {hasCommentLink && (
        <Touchable onPress={() => openComments(target)} style={styles.comments}>
          <Text variant="caption" tone="muted">{`View ${plural(commentCount, 'comment')}`}</Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingVertical: 2 },
  removed: { gap: spacing.sm, paddingVertical: spacing.md },
  last: { marginBottom: spacing.md },
  // The target keeps its height, and its text sits close under the caption.
  comments: { alignSelf: 'flex-start', marginTop: -spacing.sm },
});
