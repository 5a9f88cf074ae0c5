import type { Post } from '@social-gym/domain/wall';
import { formatSet } from '@social-gym/domain/weight';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { formatClock } from '@/components/common/dates';
import { Pill, Touchable } from '@/components/ui';
import type { PostFilter } from '@/data/posts';
import { useUnit } from '@/store/me';
import { makeStyles } from '@/theme';

import { postLabel } from './labels';
import { Mark } from './Overlay';
import { Thumbnail } from './Thumbnail';

export const GRID_COLUMNS = 3;

export function openViewer({ id }: Post, filter?: PostFilter): void {
  router.push({ pathname: '/posts/[id]/view', params: { id, ...filter } });
}

/** One square of a grid. It opens the viewer on the list that it belongs to. */
export function PostTile({ post, filter }: { post: Post; filter: PostFilter }): ReactElement {
  const styles = useStyles();
  const unit = useUnit();
  const { lift, durationSec } = post;
  return (
    <Touchable
      aria-label={postLabel(post)}
      onPress={() => openViewer(post, filter)}
      style={styles.tile}
    >
      <Thumbnail post={post} />
      {durationSec !== null && (
        <Mark icon="play" label={formatClock(durationSec)} style={styles.length} />
      )}
      {post.hidden ? (
        <Mark icon="eye-off" label="Removed" style={styles.note} />
      ) : (
        lift && (
          <Pill tone="record" label={formatSet(lift, unit, lift.equipment)} style={styles.note} />
        )
      )}
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  tile: { aspectRatio: 1, margin: 1, backgroundColor: colors.border },
  length: { position: 'absolute', top: 5, right: 5 },
  note: { position: 'absolute', bottom: 5, left: 5, maxWidth: '90%' },
}));
