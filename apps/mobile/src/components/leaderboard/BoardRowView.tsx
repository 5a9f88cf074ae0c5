import { formatScore, type BoardRow } from '@social-gym/domain/leaderboard';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { CardRow } from '@/components/common/CardRow';
import { Avatar, choose, Icon, Text, Touchable, useIsNarrow } from '@/components/ui';
import { useMe } from '@/store/me';
import { makeStyles, spacing } from '@/theme';

import { RankMark } from './RankMark';
import { reportLift } from './report-lift';

interface BoardRowViewProps {
  row: BoardRow;
  index: number;
  count: number;
}

/** The row opens the lifter. Its figure, or a long press, offers to report the lift. */
export function BoardRowView({ row, index, count }: BoardRowViewProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useIsNarrow();
  const { id, unit } = useMe();
  const { rank, userId, handle, videoPostId } = row;
  const isOwn = userId === id;
  const score = formatScore(row.e1rm, unit);
  const openLifter = (): void => router.push(`/lifters/${userId}`);

  async function openMenu(): Promise<void> {
    const action = await choose({
      title: `@${handle} · ${score} ${unit}`,
      message: 'Lifts are self-reported. This is the 1RM estimated from their best set in 90 days.',
      options: [
        { value: 'profile', label: 'View profile', icon: 'person-outline' },
        { value: 'report', label: 'Report this lift', icon: 'flag-outline', destructive: true },
      ],
    });
    if (action === 'profile') openLifter();
    if (action === 'report') await reportLift(row.liftId);
  }

  return (
    <CardRow index={index} count={count} style={[styles.row, isOwn && styles.own]}>
      <Touchable
        role="link"
        aria-label={`Rank ${rank}, @${handle}${isOwn ? ' (you)' : ''}, ${score} ${unit}`}
        onPress={openLifter}
        onLongPress={isOwn ? undefined : openMenu}
        style={[styles.lifter, isNarrow && styles.narrowLifter]}
      >
        <RankMark rank={rank} />
        <Avatar name={row.displayName} uri={row.avatarUrl} size={isNarrow ? 28 : undefined} />
        <Text variant="label" numberOfLines={1}>
          @{handle}
        </Text>
      </Touchable>
      {videoPostId && (
        <Touchable
          role="link"
          aria-label={`Watch the lift of @${handle}`}
          onPress={() => router.push(`/posts/${videoPostId}`)}
          style={styles.video}
        >
          <Icon name="play-circle" size={22} tone="info" />
        </Touchable>
      )}
      <Touchable
        aria-label={`${score} ${unit}: more about this lift`}
        onPress={isOwn ? openLifter : openMenu}
        style={styles.score}
      >
        <Text variant="figure">{score}</Text>
      </Touchable>
    </CardRow>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', marginHorizontal: spacing.lg },
  own: { backgroundColor: colors.accentTint },
  lifter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 10,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.md,
  },
  narrowLifter: { gap: 6, paddingVertical: spacing.md },
  // The target keeps its width, and lends some of it to the handle.
  video: { alignItems: 'flex-end', marginLeft: -spacing.md, paddingRight: 6 },
  score: { alignItems: 'flex-end', paddingRight: spacing.lg },
}));
