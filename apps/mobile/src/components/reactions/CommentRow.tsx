import type { Comment } from '@social-gym/domain/reactions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { timeAgo } from '@/components/common/dates';
import { Avatar, IconButton, Pill, Row, Stack, Text, Touchable } from '@/components/ui';
import { useMe } from '@/store/me';
import { spacing } from '@/theme';

import { openCommentMenu } from './comment-menu';

const AVATAR_SIZE = 36;

export function CommentRow({ comment }: { comment: Comment }): ReactElement {
  const { author, text, hidden, createdAt } = comment;
  const isOwn = useMe().id === author.id;
  return (
    <View style={styles.row}>
      <Row gap="xs">
        <Touchable
          role="link"
          onPress={() => router.push(`/lifters/${author.id}`)}
          style={styles.author}
        >
          <Avatar name={author.displayName} uri={author.avatarUrl} size={AVATAR_SIZE} />
          <Stack gap="none" grow>
            <Text variant="label" numberOfLines={1}>
              {author.displayName}
            </Text>
            <Row gap="xs">
              <Text variant="caption" tone="muted" numberOfLines={1}>{`@${author.handle}`}</Text>
              <Text
                variant="caption"
                tone="muted"
                style={styles.age}
              >{`· ${timeAgo(createdAt)}`}</Text>
            </Row>
          </Stack>
        </Touchable>
        <IconButton
          icon="ellipsis-horizontal"
          tone="muted"
          label={`Options for the comment by @${author.handle}`}
          onPress={() => openCommentMenu(comment, isOwn)}
        />
      </Row>
      <Stack gap="xs" style={styles.words}>
        <Text selectable tone={hidden ? 'muted' : 'text'}>
          {text}
        </Text>
        {hidden && (
          <Row>
            <Pill tone="warning" icon="eye-off-outline" label="Removed by a moderator" />
          </Row>
        )}
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  author: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  age: { flexShrink: 0 },
  words: { paddingLeft: AVATAR_SIZE + spacing.md, paddingRight: spacing.sm },
});
