import {
  addEntry,
  addWarmUp,
  entryOf,
  leaveSuperset,
  linkWithNext,
  planEntry,
  relabelEntry,
  removeEntry,
  replaceEntry,
  roomForEntries,
  supersetOf,
  type Draft,
  type DraftEntry,
} from '@social-gym/domain/draft';
import { isWorkingSet, WORKOUT_LIMITS } from '@social-gym/domain/workout';

import { plural } from '@/components/common/plural';
import { choose, toast, type Choice } from '@/components/ui';
import { newId } from '@/services/ids';
import { loadBackground, prepareExercises } from '@/store/last-time';
import { exerciseOf } from '@/sync/exercises';

import type { ExerciseSheetName } from '../sheets/ExerciseSheets';
import { changeDraft, draftIn, type DraftStore, type Editor } from './editor';
import type { Guide } from './useGuide';

const FULL = `A workout has at most ${WORKOUT_LIMITS.exercises} exercises.`;

export function offerUndo(store: DraftStore, message: string, undo: (d: Draft) => Draft): void {
  const { id } = draftIn(store);
  const onPress = (): void =>
    changeDraft(store, (draft) => (draft.id === id ? undo(draft) : draft));
  toast(message, { action: { label: 'Undo', onPress } });
}

export async function addExercises({ store, before }: Editor, ids: string[]): Promise<void> {
  if (ids.length > roomForEntries(draftIn(store))) toast(FULL, { tone: 'danger' });
  const plans = ids.map((exerciseId) => ({ exerciseId }));
  changeDraft(store, await prepareExercises(plans, 'last-time', before));
}

/** Ticked sets were either done as the old exercise, or logged under it by mistake. */
function askAboutTicked(entry: DraftEntry, name: string): Promise<'keep' | 'move' | undefined> {
  const ticked = entry.sets.filter(({ done }) => done).length;
  if (ticked === 0) return Promise.resolve('keep');
  return choose({
    title: `What about the ${plural(ticked, 'ticked set')}?`,
    options: [
      { value: 'keep', label: `Keep as ${exerciseOf(entry.exerciseId).name}` },
      { value: 'move', label: `Move to ${name}` },
    ],
  });
}

export async function replaceExercise(
  { store, before }: Editor,
  entryId: string,
  exerciseId: string,
): Promise<void> {
  const entry = entryOf(draftIn(store), entryId);
  const answer = entry && (await askAboutTicked(entry, exerciseOf(exerciseId).name));
  if (!answer) return;
  if (answer === 'move') return changeDraft(store, (d) => relabelEntry(d, entryId, exerciseId));

  const sets = entry.sets.filter((set) => !set.done && isWorkingSet(set)).length || undefined;
  const background = await loadBackground(exerciseId, before);
  const replacement = planEntry({ exerciseId, sets }, 'last-time', background, newId);
  changeDraft(store, (draft) => replaceEntry(draft, entryId, replacement));
  if (!entryOf(draftIn(store), replacement.id)) toast(FULL, { tone: 'danger' });
}

export async function openExerciseMenu(
  { store }: Editor,
  entryId: string,
  { exercise, lastSets }: Guide,
  openSheet: (name: ExerciseSheetName) => void,
): Promise<void> {
  const draft = draftIn(store);
  const index = draft.entries.findIndex(({ id }) => id === entryId);
  const [entry, next] = [draft.entries[index], draft.entries[index + 1]];
  if (!entry) return;
  const partners = supersetOf(draft, entry);
  const sheet = (name: ExerciseSheetName) => () => openSheet(name);
  const apply = (change: (draft: Draft) => Draft) => () => changeDraft(store, change);

  const options: (Choice<() => void> | false | undefined)[] = [
    entry.sets.length < WORKOUT_LIMITS.sets && {
      label: 'Add warm-up set',
      icon: 'flame-outline',
      value: apply((d) => addWarmUp(d, entryId, newId(), lastSets)),
    },
    { label: entry.note ? 'Edit note' : 'Add note', icon: 'create-outline', value: sheet('note') },
    { label: 'Rest, unit and step', icon: 'options-outline', value: sheet('settings') },
    exercise.equipment === 'barbell' && {
      label: 'Bar and plates',
      icon: 'barbell-outline',
      value: sheet('rack'),
    },
    next &&
      !partners.includes(next) && {
        label: `Superset with ${exerciseOf(next.exerciseId).name}`,
        icon: 'link-outline',
        value: apply((d) => linkWithNext(d, entryId)),
      },
    partners.length > 0 && {
      label: 'Leave superset',
      icon: 'unlink-outline',
      value: apply((d) => leaveSuperset(d, entryId)),
    },
    draft.entries.length > 1 && {
      label: 'Reorder exercises',
      icon: 'swap-vertical-outline',
      value: sheet('reorder'),
    },
    { label: 'Replace exercise', icon: 'repeat-outline', value: sheet('replace') },
    {
      label: 'Remove exercise',
      icon: 'trash-outline',
      destructive: true,
      value() {
        changeDraft(store, (d) => removeEntry(d, entryId));
        offerUndo(store, `${exercise.name} removed.`, (d) => addEntry(d, entry, index));
      },
    },
  ];
  const act = await choose({ title: exercise.name, options: options.filter((each) => !!each) });
  act?.();
}
