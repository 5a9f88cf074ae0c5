import { formatVolumeBadge } from '@social-gym/domain/badge';
import { formatE1rm, formatSet, formatWeight, type Unit } from '@social-gym/domain/weight';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Hero, Icon, Pill, Row, Text, type IconName } from '@/components/ui';
import { useExerciseSettings } from '@/store/exercise-settings';
import { exerciseOf } from '@/sync/exercises';
import { makeStyles, radii, spacing } from '@/theme';

import { Confetti, loadMotion, Popped } from '../animations';
import type { ExerciseOutcome, Outcome } from './outcome';

interface Feat {
  icon: IconName;
  title: string;
  figure: string;
  detail: string;
  /** For when another feat has the stage. */
  brief: string;
}

function recordFeat({ exerciseId, sets, record }: ExerciseOutcome, unit: Unit): Feat | [] {
  const set = sets.find(({ id }) => id === record?.setId);
  if (!record || !set) return [];
  const { name, equipment } = exerciseOf(exerciseId);
  const { kind, tenths, previousTenths } = record;
  const figure = formatSet(set, unit, equipment);
  const rise = previousTenths === null ? '' : `, up from ${formatE1rm(previousTenths, unit)}`;
  return {
    icon: 'trophy',
    title: `New ${name} record`,
    figure,
    detail:
      kind === 'e1rm'
        ? `Estimated 1RM ${formatE1rm(tenths, unit)} ${unit}${rise}`
        : `Your heaviest yet at ${formatWeight(set.weightKg, unit)} ${unit}`,
    brief: `${name} ${figure}`,
  };
}

function badgeFeat(thresholdKg: number): Feat {
  const figure = formatVolumeBadge(thresholdKg);
  return {
    icon: 'medal',
    title: 'New volume badge',
    figure,
    detail: 'Lifted since your first workout',
    brief: `${figure} badge`,
  };
}

export function hasFeats({ exercises, badgesKg }: Outcome): boolean {
  return badgesKg.length > 0 || exercises.some(({ record }) => record);
}

/** For an outcome that `hasFeats`. The first takes the stage, and the others are listed under it. */
export function Celebration({
  outcome,
  children,
}: {
  outcome: Outcome;
  children: ReactNode;
}): ReactElement | null {
  const styles = useStyles();
  const settingsOf = useExerciseSettings();
  useEffect(loadMotion, []);
  const [first, ...others] = [
    ...outcome.exercises.flatMap((each) => recordFeat(each, settingsOf(each.exerciseId).unit)),
    ...outcome.badgesKg.map(badgeFeat).reverse(),
  ];
  if (!first) return null;
  return (
    <Hero role="group" aria-label="Celebration" style={styles.hero}>
      <View style={styles.confetti}>
        <Confetti />
      </View>
      <Popped>
        <View style={styles.medal}>
          <Icon name={first.icon} size={34} tone="onRecord" />
        </View>
      </Popped>
      <View>
        <Text variant="heading" tone="onHero" align="center" level={1}>
          {first.title}
        </Text>
        <Text
          variant={first.figure.length > 9 ? 'figureDisplay' : 'figureHero'}
          tone="onHero"
          align="center"
          maxFontSizeMultiplier={1.1}
        >
          {first.figure}
        </Text>
        <Text variant="caption" tone="onHeroMuted" align="center">
          {first.detail}
        </Text>
      </View>
      {others.length > 0 && (
        <Row wrap justify="center">
          {others.map(({ icon, brief }) => (
            <Pill key={brief} tone="onHero" icon={icon} iconTone="record" label={brief} />
          ))}
        </Row>
      )}
      {children}
    </Hero>
  );
}

const useStyles = makeStyles((colors) => ({
  hero: { alignItems: 'center', paddingVertical: spacing.xl },
  confetti: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  medal: { padding: 15, borderRadius: radii.round, backgroundColor: colors.record },
}));
