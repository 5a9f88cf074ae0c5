import {
  changeSet,
  moveSet,
  placeOf,
  removeSet,
  restoreSet,
  type DraftSet,
} from '@social-gym/domain/draft';
import type { ReactElement } from 'react';

import { Chip, ChipRow, Field, ListRow, RowGroup, Segmented, Sheet } from '@/components/ui';

import { draftIn, useChange, useDraft, useEditor } from '../editor/editor';
import { offerUndo } from '../editor/exercise-menu';

interface SetSheetProps {
  set: DraftSet;
  title: string;
  onClose(): void;
}

const KINDS = [
  { value: 'normal', label: 'Normal' },
  { value: 'warmup', label: 'Warm-up' },
  { value: 'drop', label: 'Drop' },
  { value: 'failure', label: 'Failure' },
] as const;
const USUAL_RPES = [6, 6.5, 7, 7.5, 8, 8.5, 9, 9.5, 10];

export function SetSheet({ set, title, onClose }: SetSheetProps): ReactElement {
  const { store } = useEditor();
  const change = useChange();
  const { isFirst, isLast } = useDraft((draft) => {
    const place = placeOf(draft, set.id);
    return { isFirst: place?.index === 0, isLast: place?.entry.sets.at(-1)?.id === set.id };
  });
  // An import can bring an RPE that is not among the usual ones.
  const rpes =
    set.rpe === null || USUAL_RPES.includes(set.rpe) ? USUAL_RPES : [set.rpe, ...USUAL_RPES];

  function amend(fields: Partial<DraftSet>): void {
    change((draft) => changeSet(draft, set.id, fields));
    onClose();
  }

  function move(by: 1 | -1): void {
    change((draft) => moveSet(draft, set.id, by));
    onClose();
  }

  function remove(): void {
    const place = placeOf(draftIn(store), set.id);
    if (!place) return;
    change((draft) => removeSet(draft, set.id));
    offerUndo(store, 'Set removed.', (draft) => restoreSet(draft, place));
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Segmented
        label="Kind of set"
        options={KINDS}
        value={set.kind}
        onChange={(kind) => amend({ kind })}
      />
      <Field label="Effort (RPE)" hint="10 is all you had; 8 leaves two reps in reserve.">
        <ChipRow wrap>
          <Chip label="None" selected={set.rpe === null} onPress={() => amend({ rpe: null })} />
          {rpes.map((rpe) => (
            <Chip
              key={rpe}
              label={String(rpe)}
              aria-label={`RPE ${rpe}`}
              selected={rpe === set.rpe}
              onPress={() => amend({ rpe })}
            />
          ))}
        </ChipRow>
      </Field>
      <RowGroup>
        {!isFirst && <ListRow icon="arrow-up" title="Move up" onPress={() => move(-1)} />}
        {!isLast && <ListRow icon="arrow-down" title="Move down" onPress={() => move(1)} />}
        <ListRow destructive icon="trash-outline" title="Remove set" onPress={remove} />
      </RowGroup>
    </Sheet>
  );
}
