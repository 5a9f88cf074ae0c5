import {
  liftOf,
  needsVouching,
  placeOf,
  selectSet,
  setError,
  setsOf,
  tickSet,
  unreadyField,
  untickSet,
  vouchFor,
  type SetField,
} from '@social-gym/domain/draft';
import { formatSet, toKg } from '@social-gym/domain/weight';
import { Keyboard, type TextInput } from 'react-native';

import { confirm, toast } from '@/components/ui';
import { settingsOf } from '@/store/exercise-settings';
import { exerciseOf } from '@/sync/exercises';

import { changeDraft, draftIn, type Editor } from './editor';

/** The rows' fields that are on screen, so that the one that needs mending can take the focus. */
export const rowFields = new Map<`${string}/${SetField}`, TextInput>();

function pointAt({ store }: Editor, setId: string, field: SetField): void {
  changeDraft(store, (draft) => selectSet(draft, setId));
  rowFields.get(`${setId}/${field}`)?.focus();
}

/** The question to ask about a set that is far above the record, or null if there is none. */
function typoQuestion(editor: Editor, setId: string): (() => Promise<boolean>) | null {
  const place = placeOf(draftIn(editor.store), setId);
  const lift = place && liftOf(place.set);
  if (!place || !lift) return null;
  const { id, name, equipment } = exerciseOf(place.entry.exerciseId);
  const { unit, step } = settingsOf(id);
  const exercise = { equipment, stepKg: toKg(step, unit) };
  if (!needsVouching(place.entry, lift, editor.marks.get(id), exercise)) return null;

  return async () => {
    const isRight = await confirm({
      title: `Is ${formatSet(lift, unit, equipment)} right?`,
      message: `That is more than 25% above your ${name} record, so it may be a typo.`,
      confirmLabel: 'Yes, I lifted it',
      cancelLabel: 'Fix it',
    });
    changeDraft(editor.store, (draft) =>
      isRight ? vouchFor(draft, place.entry.id, lift) : selectSet(draft, setId),
    );
    return isRight;
  };
}

/** For numbers that were changed after their tick. Resolves to whether all are as meant. */
export async function checkForTypos(editor: Editor): Promise<boolean> {
  for (const { id, done } of setsOf(draftIn(editor.store).entries)) {
    const ask = done && typoQuestion(editor, id);
    if (ask && !(await ask())) return false;
  }
  return true;
}

export async function toggleSet(editor: Editor, setId: string): Promise<void> {
  const place = placeOf(draftIn(editor.store), setId);
  if (!place) return;
  if (place.set.done) return changeDraft(editor.store, (draft) => untickSet(draft, setId));

  const field = unreadyField(place.set);
  if (field) {
    if (!setError(place.set)) toast(`Enter the ${field} first.`);
    return pointAt(editor, setId, field);
  }
  Keyboard.dismiss();
  const ask = typoQuestion(editor, setId);
  if (ask && !(await ask())) return;
  const { restSec } = settingsOf(place.entry.exerciseId);
  changeDraft(editor.store, (draft) => tickSet(draft, setId, Date.now(), restSec));
}
