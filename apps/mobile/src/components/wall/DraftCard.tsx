import { Image } from 'expo-image';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import {
  Button,
  Card,
  confirm,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '@/components/ui';
import { useIsOffline } from '@/data/connection';
import { openDraftFile, type Draft } from '@/sync/drafts';
import { cancelUpload, discardDraft, retryDraft, useUpload } from '@/sync/uploads';
import { makeStyles, radii, sizes, spacing } from '@/theme';

import { startPost } from './composition';

function DraftPicture({ draft: { id, mediaType } }: { draft: Draft }): ReactElement {
  const styles = useStyles();
  const [uri, setUri] = useState<string>();
  useEffect(() => {
    const opening = openDraftFile(id, mediaType === 'video' ? 'poster' : 'file').catch(() => null);
    void opening.then((file) => setUri(file?.uri));
    return () => void opening.then((file) => file?.close());
  }, [id, mediaType]);

  return (
    <View style={styles.picture}>
      <Icon name={mediaType === 'video' ? 'videocam-outline' : 'image-outline'} tone="muted" />
      {uri ? (
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessibilityLabel=""
          onError={() => setUri(undefined)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

function Progress({ draft: { id, mediaType } }: { draft: Draft }): ReactElement {
  const progress = useUpload((upload) => (upload.draftId === id ? upload.progress : null));
  const text =
    progress === null
      ? `Waiting to post your ${mediaType}`
      : `Posting your ${mediaType} · ${Math.floor(progress * 100)}%`;
  return (
    <Stack gap="xs" grow>
      <Text variant="label">{text}</Text>
      <ProgressBar value={progress ?? 0} label={`Upload of your ${mediaType}`} />
    </Stack>
  );
}

async function askToDiscard({ id }: Draft): Promise<void> {
  const question = { title: 'Discard this draft?', confirmLabel: 'Discard', destructive: true };
  if (await confirm(question)) await attempt(() => discardDraft(id));
}

/** A post on its way, or one that is waiting, with the reason and what to do. */
export function DraftCard({ draft }: { draft: Draft }): ReactElement {
  const styles = useStyles();
  const { id, mediaType, caption, tag, setback } = draft;
  const isOffline = useIsOffline();
  const isRefused = setback?.awaits === 'another-file';
  return (
    <Card style={styles.card}>
      <Row gap="md" align={setback ? 'flex-start' : 'center'}>
        <DraftPicture draft={draft} />
        {setback ? (
          <Stack gap="xs" grow>
            <Text variant="label">
              {isRefused ? `This ${mediaType} cannot be posted` : 'Saved as a draft'}
            </Text>
            <Text role="alert" tone={isRefused ? 'accent' : 'muted'}>
              {isOffline && setback.awaits === 'connection'
                ? 'It is posted when you are back online.'
                : setback.message}
            </Text>
            {caption ? <Text numberOfLines={1}>{caption}</Text> : null}
            <Button
              variant="accent"
              size="small"
              label={isRefused ? 'Choose another file' : 'Retry'}
              onPress={() =>
                isRefused
                  ? startPost({ caption, tag, replacedDraftId: id })
                  : attempt(() => retryDraft(id))
              }
              style={styles.action}
            />
          </Stack>
        ) : (
          <Progress draft={draft} />
        )}
        <IconButton
          icon={setback ? 'trash-outline' : 'close'}
          label={setback ? 'Discard draft' : 'Cancel upload'}
          tone="muted"
          onPress={() => (setback ? askToDiscard(draft) : attempt(() => cancelUpload(id)))}
          style={styles.close}
        />
      </Row>
    </Card>
  );
}

const useStyles = makeStyles((colors) => ({
  card: { padding: 10, paddingRight: 0 },
  picture: {
    width: sizes.touch,
    height: sizes.touch,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.fill,
  },
  action: { alignSelf: 'flex-start', marginTop: spacing.xs },
  close: { marginLeft: -spacing.md },
}));
