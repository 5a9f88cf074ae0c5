import { changeEntry, entryOf, moveEntry, noteError } from '@social-gym/domain/draft';
import { WORKOUT_LIMITS } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';

import { attempt } from '@/components/common/attempt';
import { ExercisePicker } from '@/components/exercises/ExercisePicker';
import { IconButton, ListRow, RowGroup, TextField } from '@/components/ui';
import { exerciseOf } from '@/sync/exercises';

import { useChange, useDraft, useEditor } from '../editor/editor';
import { replaceExercise } from '../editor/exercise-menu';
import type { Guide } from '../editor/useGuide';
import { LiveSheet } from './LiveSheet';
import { RackSheet } from './RackSheet';
import { SettingsSheet } from './SettingsSheet';

export type ExerciseSheetName = 'note' | 'settings' | 'rack' | 'reorder' | 'replace';

interface SheetProps {
  entryId: string;
  guide: Guide;
  onClose(): void;
}

function NoteSheet({ entryId, guide, onClose }: SheetProps): ReactElement {
  const change = useChange();
  const note = useDraft((draft) => entryOf(draft, entryId)?.note ?? '');
  return (
    <LiveSheet title={guide.exercise.name} onClose={onClose}>
      <TextField
        autoFocus
        multiline
        label="Exercise note"
        placeholder="Seat height, grip, cues…"
        hint="It comes back next time. Only you see it."
        limit={WORKOUT_LIMITS.note}
        value={note}
        error={noteError(note)}
        onChangeText={(text) =>
          change((draft) => changeEntry(draft, entryId, () => ({ note: text })))
        }
      />
    </LiveSheet>
  );
}

function ReorderSheet({ onClose }: SheetProps): ReactElement {
  const change = useChange();
  const entries = useDraft((draft) => draft.entries);
  return (
    <LiveSheet title="Reorder exercises" onClose={onClose}>
      <RowGroup>
        {entries.map(({ id, exerciseId }, index) => (
          <ListRow
            key={id}
            title={exerciseOf(exerciseId).name}
            action={([-1, 1] as const).map((by) => (
              <IconButton
                key={by}
                icon={by < 0 ? 'arrow-up' : 'arrow-down'}
                label={`Move ${exerciseOf(exerciseId).name} ${by < 0 ? 'up' : 'down'}`}
                disabled={!entries[index + by]}
                onPress={() => change((draft) => moveEntry(draft, id, by))}
              />
            ))}
          />
        ))}
      </RowGroup>
    </LiveSheet>
  );
}

function ReplaceSheet({ entryId, guide, onClose }: SheetProps): ReactElement {
  const editor = useEditor();
  return (
    <ExercisePicker
      visible
      single
      title={`Replace ${guide.exercise.name}`}
      onClose={onClose}
      onPick={([id]) => id && attempt(() => replaceExercise(editor, entryId, id))}
    />
  );
}

const SHEETS = {
  note: NoteSheet,
  settings: SettingsSheet,
  rack: RackSheet,
  reorder: ReorderSheet,
  replace: ReplaceSheet,
};

/** The sheets that an exercise's menu opens. */
export function ExerciseSheets({
  name,
  ...props
}: SheetProps & { name: ExerciseSheetName }): ReactElement {
  const Chosen = SHEETS[name];
  return <Chosen {...props} />;
}
