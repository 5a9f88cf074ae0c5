import type { ReportType, Subject } from '@social-gym/domain/moderation';
import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { timeAgo } from '@/components/common/dates';
import { Avatar, Row, Stack, Text, Touchable } from '@/components/ui';
import type { Playback } from '@/components/wall/usePlayback';
import { makeStyles, radii, spacing } from '@/theme';

import { ReportedMedia } from './ReportedMedia';

const TYPE_NAMES: Record<ReportType, string> = {
  post: 'Post',
  comment: 'Comment',
  template: 'Template',
  user: 'Profile',
  lift: 'Lift',
};

interface SubjectViewProps {
  subject: Subject;
  /** Unique in the list, where one post can show more than once. */
  rowId: string;
  since: string;
  status: ReactNode;
  playback: Playback;
}

/** Whose content it is, and the content itself. */
export function SubjectView({ subject, since, status, ...video }: SubjectViewProps): ReactElement {
  const styles = useStyles();
  const { targetType, owner, preview } = subject;
  const byline = (
    <Row gap="md">
      {owner && <Avatar name={owner.displayName} uri={owner.avatarUrl} />}
      <Stack gap="none" grow>
        <Text variant="label">{owner ? `@${owner.handle}` : 'Built in'}</Text>
        <Text variant="caption" tone="muted">
          {`${TYPE_NAMES[targetType]} · ${timeAgo(since)}`}
        </Text>
      </Stack>
    </Row>
  );
  return (
    <>
      <Row gap="md">
        {owner ? (
          <Touchable
            role="link"
            style={styles.owner}
            onPress={() => router.push(`/lifters/${owner.id}`)}
          >
            {byline}
          </Touchable>
        ) : (
          <View style={styles.owner}>{byline}</View>
        )}
        <View>{status}</View>
      </Row>
      {preview?.imageUrl && (
        <ReportedMedia imageUrl={preview.imageUrl} videoUrl={preview.videoUrl} {...video} />
      )}
      {preview?.text !== '' && (
        <Text selectable tone={preview ? 'text' : 'muted'} style={styles.quote}>
          {preview?.text ?? 'This has been deleted.'}
        </Text>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  owner: { flex: 1 },
  quote: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.fill },
}));
