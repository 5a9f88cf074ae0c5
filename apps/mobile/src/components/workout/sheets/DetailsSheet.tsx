import { nameError, noteError } from '@social-gym/domain/draft';
import { WORKOUT_LIMITS } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';

import { TextField } from '@/components/ui';

import { useChange, useDraft } from '../editor/editor';
import { LiveSheet } from './LiveSheet';

export function DetailsSheet({ onClose }: { onClose(): void }): ReactElement {
  const change = useChange();
  const [name, note] = useDraft((draft) => [draft.name, draft.note] as const);
  return (
    <LiveSheet title="Name and note" onClose={onClose}>
      <TextField
        label="Workout name"
        placeholder="Push day"
        value={name}
        error={nameError(name)}
        onChangeText={(text) => change((draft) => ({ ...draft, name: text }))}
      />
      <TextField
        multiline
        label="Workout note"
        hint="Only you see it."
        limit={WORKOUT_LIMITS.note}
        value={note}
        error={noteError(note)}
        onChangeText={(text) => change((draft) => ({ ...draft, note: text }))}
      />
    </LiveSheet>
  );
}
