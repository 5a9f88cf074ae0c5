import { formatE1rm, formatSet, formatVolume } from '@social-gym/domain/weight';
import type { CardList, Wrap } from '@social-gym/domain/wrap';
import type { ReactElement } from 'react';
import type { TextStyle } from 'react-native';

import { formatDate } from '@/components/common/dates';
import { sessionTitle } from '@/components/history/session-facts';
import { useUnit } from '@/store/me';
import { useExerciseLookUp } from '@/sync/exercises';
import { palettes } from '@/theme';

import { shortened } from './labels';
import { Box, Caption, Words } from './story-parts';

interface Line {
  /** A date or a rank. */
  lead: string;
  name: string;
  figure: string;
}

interface TableProps {
  title: string;
  /** What the figures are. */
  measure: string;
  lines: Line[];
  tone?: 'record' | 'onHero';
  isLarge?: boolean;
}

function Table({ title, measure, lines, tone, isLarge }: TableProps): ReactElement {
  return (
    <Box style={styles.table}>
      <Box style={styles.heading}>
        <Caption>{title}</Caption>
        <Caption>{measure}</Caption>
      </Box>
      {lines.map(({ lead, name, figure }, index) => (
        <Box key={index} style={{ ...styles.line, height: isLarge ? 36 : 26 }}>
          <Words variant="caption" tone="onHeroMuted" style={{ width: isLarge ? 10 : 48 }}>
            {lead}
          </Words>
          <Words style={styles.name}>{shortened(name, isLarge ? 30 : 31 - figure.length)}</Words>
          <Words variant={isLarge ? 'figure' : 'figureSmall'} tone={tone} style={styles.figure}>
            {figure}
          </Words>
        </Box>
      ))}
    </Box>
  );
}

export function TopLifts({ wrap }: { wrap: Wrap }): ReactElement {
  const unit = useUnit();
  const lookUp = useExerciseLookUp();
  const lines = wrap.topLifts.map(({ exerciseId, value }, index) => ({
    lead: String(index + 1),
    name: lookUp(exerciseId).name,
    figure: formatE1rm(value * 10, unit),
  }));
  return <Table title="Top lifts" measure={`Est. 1RM, ${unit}`} lines={lines} isLarge />;
}

export function Lists({ wrap, lists }: { wrap: Wrap; lists: CardList[] }): ReactElement {
  const unit = useUnit();
  const lookUp = useExerciseLookUp();

  const recordLine = (record: Wrap['records'][number]): Line => {
    const { name, equipment } = lookUp(record.exerciseId);
    const lead = formatDate(record.localDate, 'd MMM');
    return { lead, name, figure: formatSet(record, unit, equipment) };
  };
  const sessionLine = ({ name, exerciseIds, ...session }: Wrap['workouts'][number]): Line => ({
    lead: formatDate(session.localDate, 'd MMM'),
    name: sessionTitle({ name, bests: exerciseIds.map((exerciseId) => ({ exerciseId })) }, lookUp),
    figure: formatVolume(session.volumeKg, unit),
  });

  return (
    <>
      {lists.map(({ of, from, to }) =>
        of === 'records' ? (
          <Table
            key={of}
            title="Personal records"
            measure={`${unit} × reps`}
            lines={wrap.records.slice(from, to).map(recordLine)}
            tone="record"
          />
        ) : (
          <Table
            key={of}
            title="Every session"
            measure={unit}
            lines={wrap.workouts.slice(from, to).map(sessionLine)}
          />
        ),
      )}
    </>
  );
}

const styles = {
  table: { flexShrink: 0 },
  heading: { flexDirection: 'row', justifyContent: 'space-between', height: 22 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderTopWidth: 2 / 3,
    borderColor: palettes.light.heroFill,
  },
  name: { flex: 1 },
  figure: { flexShrink: 0 },
} satisfies Record<string, TextStyle>;
