import { GENRE_NAMES, type Track } from '@social-gym/domain/music';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { attempt } from '@/components/common/attempt';
import { formatClock } from '@/components/common/dates';
import { Banner, confirm, Icon, IconButton, ListRow } from '@/components/ui';
import {
  downloadTrack,
  isDownloaded,
  removeDownload,
  useDownloads,
  useTransfers,
} from '@/store/downloads';
import { usePlayer } from '@/store/player';
import { spacing } from '@/theme';

import { Cover } from './Cover';

async function askToRemove(track: Track): Promise<void> {
  const isSure = await confirm({
    title: `Remove the download of ${track.title}?`,
    message: `This frees ${(track.sizeBytes / 2 ** 20).toFixed(1)} MB. It will no longer play offline.`,
    confirmLabel: 'Remove download',
    destructive: true,
  });
  if (isSure) await attempt(() => removeDownload(track));
}

export function TrackRow({ track, onPlay }: { track: Track; onPlay(): void }): ReactElement {
  const { id, title, genre, durationSec, artUrl } = track;
  const isCurrent = usePlayer((now) => now?.track.id === id);
  const isKept = useDownloads((downloads) => isDownloaded(track, downloads));
  const transfer = useTransfers((transfers) => transfers[id]);
  const cancel = transfer && 'cancel' in transfer ? transfer.cancel : null;
  const download = (): void => void downloadTrack(track);

  const details = [GENRE_NAMES[genre], formatClock(durationSec)];
  const action = isKept ? (
    <IconButton
      icon="checkmark-circle"
      tone="better"
      label={`Remove download of ${title}`}
      onPress={() => askToRemove(track)}
    />
  ) : cancel ? (
    <IconButton icon="stop-circle-outline" label={`Cancel download of ${title}`} onPress={cancel} />
  ) : (
    <IconButton
      icon="arrow-down-circle-outline"
      tone="muted"
      label={`Download ${title}`}
      onPress={download}
    />
  );

  return (
    <View>
      <ListRow
        title={title}
        subtitle={cancel ? 'Downloading…' : details.join(' · ')}
        leading={<Cover uri={artUrl} size={40} />}
        trailing={isCurrent && <Icon name="volume-medium" tone="accent" label="Current track" />}
        action={action}
        onPress={onPlay}
      />
      {transfer && 'problem' in transfer && (
        <View style={styles.problem}>
          <Banner
            tone="danger"
            message={transfer.problem}
            action={{ label: 'Try again', onPress: download }}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ problem: { padding: spacing.sm, paddingTop: 0 } });
