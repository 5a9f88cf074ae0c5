import type { RankedLift } from '@social-gym/domain/exercise';
import { topPercent, type Board, type Distribution } from '@social-gym/domain/leaderboard';
import { formatNumber, formatSet } from '@social-gym/domain/weight';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { plural } from '@/components/common/plural';
import { Hero, Icon, Row, Stack, Text } from '@/components/ui';
import { useExerciseSettings } from '@/store/exercise-settings';
import { useUnit } from '@/store/me';
import { makeStyles, spacing } from '@/theme';

import { placeLabel } from './place';

/** On a smaller board a percentage says less than the place does. */
const FEWEST_FOR_PERCENT = 10;
const BAR_HEIGHT = { least: 3, most: 52 };

function Bars({ bars, ownBar }: Distribution): ReactElement {
  const styles = useStyles();
  const tallest = Math.max(...bars);
  const own = ownBar === null ? '' : `. You are in bar ${ownBar + 1} of ${bars.length}`;
  return (
    <View
      accessible
      role="img"
      aria-label={`Lifters from light to heavy${own}`}
      style={styles.bars}
    >
      {bars.map((lifters, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            index === ownBar && styles.ownBar,
            {
              height: BAR_HEIGHT.least + (BAR_HEIGHT.most - BAR_HEIGHT.least) * (lifters / tallest),
            },
          ]}
        />
      ))}
    </View>
  );
}

interface BoardHeroProps {
  board: Board;
  lift: RankedLift;
}

function NextStep({ board: { me }, lift }: BoardHeroProps): ReactElement | null {
  const boardUnit = useUnit();
  const { unit } = useExerciseSettings()(lift);
  if (me.rank === null) return null;
  if (!me.toPass && me.rank > 1) return null;
  return (
    <Row>
      <Icon name={me.toPass ? 'flag' : 'trophy'} size={15} tone="onHeroAccent" />
      {me.toPass ? (
        <Text tone="onHero">
          Lift{' '}
          <Text variant="label" tone="onHero">
            {formatSet(me.toPass, unit, 'barbell')}
          </Text>
          {unit === boardUnit ? '' : ` in ${unit}`} to pass {plural(me.toPass.passes, 'lifter')}
        </Text>
      ) : (
        <Text tone="onHero">Nobody here is ahead of you</Text>
      )}
    </Row>
  );
}

function headlineOf({ me, total }: Board): [figure: string, caption: string] {
  if (me.rank === null) return [formatNumber(total), total === 1 ? 'lifter here' : 'lifters here'];
  const figure =
    total < FEWEST_FOR_PERCENT ? placeLabel(me.rank) : `Top ${topPercent(me.rank, total)}%`;
  return [figure, `of ${plural(total, 'lifter')}`];
}

export function BoardHero({ board, lift }: BoardHeroProps): ReactElement {
  const styles = useStyles();
  const [figure, caption] = headlineOf(board);
  return (
    <Hero style={styles.hero}>
      <Row wrap align="flex-end" justify="space-between" gap="md">
        <Stack gap="none">
          <Text variant="figureDisplay" tone="onHero">
            {figure}
          </Text>
          <Text variant="caption" tone="onHeroMuted">
            {caption}
          </Text>
        </Stack>
        <Bars {...board.distribution} />
      </Row>
      <NextStep board={board} lift={lift} />
    </Hero>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { paddingTop: 10, paddingBottom: spacing.md, gap: 10 },
  bars: {
    flexGrow: 1,
    flexBasis: 100,
    maxWidth: 180,
    height: BAR_HEIGHT.most,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: 3,
  },
  bar: { flex: 1, borderRadius: 3, backgroundColor: `${colors.onHero}42` },
  ownBar: { backgroundColor: colors.artwork, minHeight: 8 },
}));
