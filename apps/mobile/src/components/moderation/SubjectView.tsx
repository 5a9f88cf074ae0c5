import type { ReportType, Subject } from '@social-gym/domain/moderation';
import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { timeAgo } from '@/components/common/dates';
import { Avatar, Button, Row, Stack, Text } from '@/components/ui';
import { Unavailable } from '@/components/wall/Overlay';
import type { Playback } from '@/components/wall/usePlayback';
import { Video } from '@/components/wall/Video';
import { makeStyles, radii, spacing } from '@/theme';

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
  return (
    <>
      <Row gap="md">
        {owner && <Avatar name={owner.displayName} uri={owner.avatarUrl} />}
        <Stack gap="none" grow>
          <Text variant="label">{owner ? `@${owner.handle}` : 'Built in'}</Text>
          <Text variant="caption" tone="muted">
            {`${TYPE_NAMES[targetType]} · ${timeAgo(since)}`}
          </Text>
        </Stack>
        <View>{status}</View>
      </Row>
      {preview?.imageUrl && (
        <Media imageUrl={preview.imageUrl} videoUrl={preview.videoUrl} {...video} />
      )}
      {preview?.text !== '' && (
        <Text selectable tone={preview ? 'text' : 'muted'} style={styles.quote}>
          {preview?.text ?? 'This has been deleted.'}
        </Text>
      )}
    </>
  );
}

type MediaProps = Pick<SubjectViewProps, 'rowId' | 'playback'> & {
  imageUrl: string;
  videoUrl?: string | null;
};

/** Uncropped, since what was reported may be at the edge, and never saved to the device. */
function Media({ imageUrl, videoUrl, rowId, playback }: MediaProps): ReactElement {
  const styles = useStyles();
  const { isPaused, isMuted, hasFailed, onStop } = playback;
  const isCurrent = playback.videoId === rowId;
  const isPlaying = isCurrent && !isPaused;
  const isAudible = isCurrent && !isMuted;
  return (
    <>
      <View style={styles.frame}>
        <Image
          source={imageUrl}
          recyclingKey={rowId}
          cachePolicy="memory"
          contentFit="contain"
          accessibilityLabel="The reported picture"
          style={StyleSheet.absoluteFill}
        />
        {videoUrl && isCurrent && !hasFailed && (
          <Video uri={videoUrl} fit="contain" {...{ isPaused, isMuted, onStop }} />
        )}
        {isCurrent && hasFailed && <Unavailable message="This video did not play" />}
      </View>
      {videoUrl && (
        <Row wrap>
          <Button
            size="small"
            variant="ghost"
            icon={isPlaying ? 'pause' : 'play'}
            label={isPlaying ? 'Pause' : 'Play video'}
            onPress={() => playback.togglePlaying(rowId)}
          />
          <Button
            size="small"
            variant="ghost"
            icon={isAudible ? 'volume-high' : 'volume-mute'}
            label={isAudible ? 'Mute' : 'Unmute'}
            onPress={() => playback.toggleSound(rowId)}
          />
        </Row>
      )}
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  quote: { padding: spacing.md, borderRadius: radii.button, backgroundColor: colors.fill },
  frame: {
    aspectRatio: 4 / 3,
    borderRadius: radii.button,
    overflow: 'hidden',
    backgroundColor: colors.hero,
  },
}));
