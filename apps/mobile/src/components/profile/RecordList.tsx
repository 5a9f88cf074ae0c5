import { RANKED_LIFTS } from '@social-gym/domain/exercise';
import { formatE1rm, formatWeight } from '@social-gym/domain/weight';
import { useState, type ReactElement } from 'react';

import { Button, ListRow, RowGroup, SectionHeading, Stack, Text } from '@/components/ui';
import { useUnit } from '@/store/me';

export interface ExerciseRecords {
  exerciseId: string;
  name: string;
  heaviestKg: number;
  /** 0 where there is none. */
  e1rmTenths: number;
}

const SHOWN_AT_FIRST = 4;

const placeOf = ({ exerciseId }: ExerciseRecords): number =>
  RANKED_LIFTS.findIndex((lift) => lift === exerciseId) + 1 || Infinity;

interface RecordListProps {
  records: ExerciseRecords[];
  onOpen?: (exerciseId: string) => void;
}

export function RecordList({ records, onOpen }: RecordListProps): ReactElement | null {
  const unit = useUnit();
  const [showsAll, setShowsAll] = useState(false);
  const sorted = [...records].sort(
    (a, b) => placeOf(a) - placeOf(b) || a.name.localeCompare(b.name),
  );
  if (sorted.length === 0) return null;

  return (
    <>
      <SectionHeading title="Records" />
      <RowGroup>
        {(showsAll ? sorted : sorted.slice(0, SHOWN_AT_FIRST)).map(
          ({ exerciseId, name, heaviestKg, e1rmTenths }) => (
            <ListRow
              key={exerciseId}
              title={name}
              subtitle={
                e1rmTenths > 0 ? `Estimated 1RM ${formatE1rm(e1rmTenths, unit)} ${unit}` : undefined
              }
              trailing={
                <Stack gap="none" align="flex-end">
                  <Text variant="figure">{formatWeight(heaviestKg, unit)}</Text>
                  <Text variant="caption" tone="muted">
                    {unit}, heaviest
                  </Text>
                </Stack>
              }
              onPress={onOpen && (() => onOpen(exerciseId))}
            />
          ),
        )}
        {sorted.length > SHOWN_AT_FIRST && !showsAll && (
          <Button
            variant="ghost"
            label={`Show all ${sorted.length}`}
            onPress={() => setShowsAll(true)}
          />
        )}
      </RowGroup>
    </>
  );
}
