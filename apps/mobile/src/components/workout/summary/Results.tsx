import { compareWithLastTime } from '@social-gym/domain/progression';
import { formatSets, formatVolume } from '@social-gym/domain/weight';
import { isWorkingSet } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';

import { TimeTile } from '@/components/history/TimeTile';
import { ListRow, Pill, Row, RowGroup, SectionHeading, StatTile } from '@/components/ui';
import { useExerciseSettings } from '@/store/exercise-settings';
import { useUnit } from '@/store/me';
import { useExerciseLookUp } from '@/sync/exercises';

import type { Outcome } from './outcome';

const TINTS = { beat: 'better', matched: 'neutral', missed: 'danger', none: 'neutral' } as const;

/** The totals, and every exercise against last time. */
export function Results({ outcome }: { outcome: Outcome }): ReactElement {
  const accountUnit = useUnit();
  const settingsOf = useExerciseSettings();
  const exerciseOf = useExerciseLookUp();

  const lines = outcome.exercises.map(({ exerciseId, sets, lastSets, record }) => {
    const { name, equipment } = exerciseOf(exerciseId);
    const { unit } = settingsOf(exerciseId);
    const working = sets.filter(isWorkingSet);
    const lifts = formatSets(working.length > 0 ? working : sets, unit, equipment);
    return {
      ...compareWithLastTime(sets, lastSets ?? [], { equipment, unit }),
      exerciseId,
      name,
      lifts: unit === accountUnit ? lifts : `${lifts} (${unit})`,
      isWarmUpOnly: working.length === 0,
      isFirstTime: lastSets === null,
      hasRecord: record !== undefined,
    };
  });
  const total = (count: 'setsBeaten' | 'workingSets'): number =>
    lines.reduce((sum, line) => sum + line[count], 0);
  const isAllNew = lines.every(({ isFirstTime }) => isFirstTime);

  return (
    <>
      <Row>
        <TimeTile workout={outcome.workout} />
        <StatTile
          label="Volume"
          value={formatVolume(outcome.volumeKg, accountUnit)}
          unit={accountUnit}
        />
        {isAllNew || total('workingSets') === 0 ? (
          <StatTile label="Sets" value={outcome.exercises.flatMap(({ sets }) => sets).length} />
        ) : (
          <StatTile
            label="Sets beaten"
            value={total('setsBeaten')}
            unit={`of ${total('workingSets')}`}
          />
        )}
      </Row>
      <SectionHeading title={isAllNew ? 'To beat next time' : 'Against last time'} />
      <RowGroup>
        {lines.map((line) => (
          <ListRow
            key={line.exerciseId}
            title={line.name}
            subtitle={line.lifts}
            trailing={
              <>
                {line.hasRecord && <Pill tone="record" label="PR" />}
                <Pill
                  tone={TINTS[line.outcome]}
                  label={
                    line.isFirstTime
                      ? 'First time'
                      : line.label || (line.isWarmUpOnly ? 'Warm-up only' : 'No verdict')
                  }
                />
              </>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
