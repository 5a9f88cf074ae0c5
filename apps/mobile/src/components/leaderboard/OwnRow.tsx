import { formatScore, type BoardChoice, type OwnStanding } from '@social-gym/domain/leaderboard';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Avatar, Pill, Row, Text, Touchable } from '@/components/ui';
import { boardKey } from '@/store/leaderboard';
import { useMe } from '@/store/me';
import { makeStyles, radii, spacing, useColors } from '@/theme';

import { RankMark } from './RankMark';
import { Unranked, type Remedies } from './Unranked';
import { useMovement } from './useMovement';
import { useUnsentScore } from './useUnsentScore';

interface OwnRowProps<Standing = OwnStanding> extends Remedies {
  choice: BoardChoice;
  standing: Standing;
  fetchedAt: number;
  isJumping: boolean;
  onJump: () => void;
}

type Ranked = Extract<OwnStanding, { rank: number }>;

function RankedRow({
  choice,
  standing,
  fetchedAt,
  isJumping,
  onJump,
}: OwnRowProps<Ranked>): ReactElement {
  const styles = useStyles();
  const { accent } = useColors();
  const { displayName, avatarUrl, unit } = useMe();
  const { rank, e1rm, heldE1rm } = standing;
  const movement = useMovement(boardKey(choice), rank, fetchedAt);
  const unsent = useUnsentScore(choice.lift);
  const score = formatScore(e1rm, unit);
  const pending =
    unsent > e1rm
      ? `${formatScore(unsent, unit)} not uploaded yet`
      : heldE1rm && `${formatScore(heldE1rm, unit)} under review`;
  const spoken = [
    `You, rank ${rank}, ${score} ${unit}`,
    movement && `${movement.isUp ? 'Up' : 'Down'} ${movement.label}`,
    pending,
    'Show the lifters around you',
  ];

  return (
    <Touchable aria-label={spoken.filter(Boolean).join('. ')} onPress={onJump} style={styles.row}>
      <RankMark rank={rank} />
      <Avatar name={displayName ?? ''} uri={avatarUrl} />
      <Row grow wrap lineGap={2}>
        <Text variant="label">You</Text>
        {movement && (
          <Pill
            tone={movement.isUp ? 'better' : 'neutral'}
            icon={movement.isUp ? 'caret-up' : 'caret-down'}
            label={movement.label}
          />
        )}
        {isJumping && <ActivityIndicator aria-hidden color={accent} />}
        {pending ? <Pill tone="warning" label={pending} /> : null}
      </Row>
      <Text variant="figure" style={styles.score}>
        {score}
      </Text>
    </Touchable>
  );
}

/** Pinned under the board: the lifter's rank, or why they have none. */
export function OwnRow({ standing, ...props }: OwnRowProps): ReactElement {
  const styles = useStyles();
  if (standing.rank !== null) return <RankedRow standing={standing} {...props} />;
  return (
    <View role="status" style={[styles.row, styles.unranked]}>
      <Unranked reason={standing.reason} lift={props.choice.lift} {...props} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: 56,
    marginHorizontal: spacing.sm,
    marginVertical: 6,
    paddingVertical: 6,
    paddingLeft: spacing.xl,
    paddingRight: spacing.xl + spacing.xs,
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.card,
    backgroundColor: colors.accentTint,
  },
  unranked: { paddingLeft: spacing.md, paddingRight: 6 },
  score: { flexShrink: 0 },
}));
