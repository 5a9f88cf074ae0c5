import type { ImportResult, Matches } from '@social-gym/domain/transfer';
import { formatNumber } from '@social-gym/domain/weight';
import { useState, type ReactElement } from 'react';

import { shortDate } from '@/components/common/dates';
import { plural } from '@/components/common/plural';
import { ExercisePicker } from '@/components/exercises/ExercisePicker';
import {
  Banner,
  Button,
  choose,
  ListRow,
  Pill,
  Row,
  RowGroup,
  SectionHeading,
  StatTile,
  Text,
} from '@/components/ui';

const SKIPS_AT_A_TIME = 20;

function Skipped({ skipped, skippedCount }: ImportResult): ReactElement {
  const [shown, setShown] = useState(SKIPS_AT_A_TIME);
  return (
    <>
      <SectionHeading title={`${plural(skippedCount, 'row')} will be skipped`} />
      <RowGroup>
        {skipped.slice(0, shown).map(({ line, reason }) => (
          <ListRow key={line} title={`Line ${line}`} subtitle={reason} />
        ))}
        {shown < skipped.length && (
          <Button
            variant="ghost"
            label="Show more"
            onPress={() => setShown(shown + SKIPS_AT_A_TIME)}
          />
        )}
      </RowGroup>
    </>
  );
}

interface ImportPreviewProps {
  result: ImportResult;
  onMatch: (match: Matches[number]) => void;
}

export function ImportPreview({ result, onMatch }: ImportPreviewProps): ReactElement {
  const { workouts, sets, duplicates, firstDate, lastDate, exercises, notices } = result;
  const [picking, setPicking] = useState<string | null>(null);

  async function changeMatch({
    nameInFile,
    exerciseId,
  }: ImportResult['exercises'][number]): Promise<void> {
    if (exerciseId === null) return setPicking(nameInFile);
    const choice = await choose({
      title: nameInFile,
      options: [
        { value: 'pick', label: 'Match it to another exercise', icon: 'swap-horizontal' },
        { value: 'custom', label: 'Keep it as an exercise of my own', icon: 'add' },
      ],
    });
    if (choice === 'pick') setPicking(nameInFile);
    if (choice === 'custom') onMatch([nameInFile, null]);
  }

  return (
    <>
      <Row>
        <StatTile label="New workouts" value={formatNumber(workouts)} />
        <StatTile label="Sets" value={formatNumber(sets)} />
        <StatTile label="Already here" value={formatNumber(duplicates)} />
      </Row>
      {firstDate && lastDate && (
        <Text tone="muted">
          From {shortDate(firstDate)} to {shortDate(lastDate)}. They stay unshared.
        </Text>
      )}
      {notices.map((notice) => (
        <Banner key={notice} message={notice} />
      ))}
      {exercises.length > 0 && (
        <>
          <SectionHeading title="Exercises" />
          <RowGroup>
            {exercises.map((exercise, index) => (
              <ListRow
                key={index}
                title={exercise.name}
                subtitle={`“${exercise.nameInFile}” · ${plural(exercise.sets, 'set')}`}
                trailing={exercise.exerciseId === null && <Pill tone="info" label="New" />}
                chevron
                onPress={() => changeMatch(exercise)}
              />
            ))}
          </RowGroup>
        </>
      )}
      {result.skippedCount > 0 && <Skipped {...result} />}
      <ExercisePicker
        single
        visible={picking !== null}
        onClose={() => setPicking(null)}
        onPick={([exerciseId]) => picking !== null && exerciseId && onMatch([picking, exerciseId])}
      />
    </>
  );
}
