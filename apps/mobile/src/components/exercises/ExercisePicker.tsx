import { searchExercises } from '@social-gym/domain/catalogue';
import {
  exerciseTraitLabel,
  MUSCLE_GROUPS,
  RANKED_LIFTS,
  type Exercise,
  type MuscleGroup,
} from '@social-gym/domain/exercise';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { plural } from '@/components/common/plural';
import { Button, Chip, ChipRow, EmptyState, Row, SearchField, Sheet } from '@/components/ui';
import { useCustomExercises } from '@/sync/exercises';
import { useHistory } from '@/sync/history';
import { spacing } from '@/theme';

import { CustomExerciseSheet } from './CustomExerciseSheet';
import { ExerciseOption } from './ExerciseOption';

interface ExercisePickerProps {
  visible: boolean;
  onClose(): void;
  /** In the order in which they were chosen. The picker then calls `onClose`. */
  onPick(exerciseIds: string[]): void;
  /** One tap picks one exercise. */
  single?: boolean;
  title?: string;
}

type Filter = MuscleGroup | 'all' | 'custom';

const FILTERS: Filter[] = ['all', 'custom', ...MUSCLE_GROUPS];
const RECENT_WORKOUTS = 20;

function filterLabel(filter: Filter): string {
  if (filter === 'all') return 'All';
  return filter === 'custom' ? 'Mine' : exerciseTraitLabel(filter);
}

function useMatches(text: string, filter: Filter): Exercise[] {
  const custom = Object.values(useCustomExercises());
  const recentIds = useHistory()
    .slice(0, RECENT_WORKOUTS)
    .flatMap(({ bests }) => bests.map(({ exerciseId }) => exerciseId));
  // A new lifter's list opens on the main lifts, and not on whatever begins with A.
  const firstIds = text === '' ? [...recentIds, ...RANKED_LIFTS] : recentIds;
  const matches = searchExercises(text, { custom, recentIds: firstIds });
  if (filter === 'all') return matches;
  if (filter !== 'custom') return matches.filter(({ muscleGroup }) => muscleGroup === filter);
  const archived = text === '' ? custom.filter((exercise) => exercise.archived) : [];
  return [...matches.filter(({ ownerId }) => ownerId !== null), ...archived];
}

export function ExercisePicker({ visible, ...props }: ExercisePickerProps): ReactElement | null {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  onClose,
  onPick,
  single = false,
  title = 'Choose exercises',
}: Omit<ExercisePickerProps, 'visible'>): ReactElement {
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<Filter>('all');
  const [chosen, setChosen] = useState<string[]>([]);
  const [editing, setEditing] = useState<Exercise | 'new' | null>(null);
  const matches = useMatches(text, filter);
  const list = useRef<FlatList<Exercise>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [text, filter]);

  function pick(ids: string[]): void {
    onPick(ids);
    onClose();
  }

  function toggle(id: string): void {
    if (single) return pick([id]);
    setChosen((ids) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));
  }

  function onSaved({ id, name, archived }: Exercise): void {
    setEditing(null);
    if (archived) setChosen((ids) => ids.filter((each) => each !== id));
    if (editing !== 'new') return;
    setFilter('all');
    setText(name);
    toggle(id);
  }

  const footer = (
    <Row align="stretch">
      <Button
        variant="secondary"
        label="Create custom exercise"
        style={styles.fill}
        onPress={() => setEditing('new')}
      />
      {chosen.length > 0 && (
        <Button
          label={`Add ${plural(chosen.length, 'exercise')}`}
          style={styles.fill}
          onPress={() => pick(chosen)}
        />
      )}
    </Row>
  );

  return (
    <>
      <Sheet title={title} scroll={false} footer={footer} onClose={onClose}>
        <SearchField
          label="Search exercises"
          placeholder="Bench, RDL, curl…"
          value={text}
          onChangeText={setText}
        />
        <ChipRow>
          {FILTERS.map((each) => (
            <Chip
              key={each}
              label={filterLabel(each)}
              selected={each === filter}
              onPress={() => setFilter(each)}
            />
          ))}
        </ChipRow>
        <FlatList
          ref={list}
          data={matches}
          extraData={chosen}
          keyExtractor={({ id }) => id}
          keyboardShouldPersistTaps="handled"
          initialNumToRender={12}
          windowSize={5}
          style={styles.list}
          renderItem={({ item }) => (
            <ExerciseOption
              exercise={item}
              isChosen={single ? undefined : chosen.includes(item.id)}
              onToggle={toggle}
              onEdit={setEditing}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="search-outline"
              title="No such exercise yet"
              message="Try another name or filter, or make it your own below."
            />
          }
        />
      </Sheet>
      {editing && (
        <CustomExerciseSheet
          exercise={editing === 'new' ? undefined : editing}
          suggestedName={text}
          onSaved={onSaved}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { marginHorizontal: -spacing.lg, marginBottom: -spacing.lg },
});
