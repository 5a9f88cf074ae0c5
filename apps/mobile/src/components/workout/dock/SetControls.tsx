import {
  fieldError,
  fieldText,
  liftOf,
  nudgeReps,
  nudgeWeight,
  placeOf,
  selectFirstUnticked,
  setError,
  type DraftSet,
  type SetField,
} from '@social-gym/domain/draft';
import type { Equipment } from '@social-gym/domain/exercise';
import { verdictOf, type Gauge } from '@social-gym/domain/progression';
import { formatLoading, formatSet, platesFor, toKg, type Unit } from '@social-gym/domain/weight';
import type { Lift } from '@social-gym/domain/workout';
import type { ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, Row, Stack, Text, useIsNarrow } from '@/components/ui';
import { useRacks } from '@/store/exercise-settings';
import { radii, spacing } from '@/theme';

import {
  changeDraft,
  draftIn,
  useChange,
  useDraft,
  useEditor,
  type Editor,
} from '../editor/editor';
import { NumberField } from '../editor/NumberField';
import { toggleSet } from '../editor/ticking';
import { useGuide } from '../editor/useGuide';
import { Stepper } from './Stepper';

const VERBS = { beat: 'beats', matched: 'matches', missed: 'short of', none: 'last time' };
const WEIGHT_MEANINGS: Partial<Record<Equipment, string>> = {
  bodyweight: ' added',
  assisted: ' help',
};

function standingOf(set: DraftSet, last: Lift | null | undefined, gauge: Gauge): string {
  if (!last) return '';
  const { outcome } = verdictOf(liftOf(set), last, gauge);
  return ` · ${VERBS[outcome]} ${formatSet(last, gauge.unit, gauge.equipment)}`;
}

function complete(editor: Editor): void {
  const draft = draftIn(editor.store);
  const set = placeOf(draft, draft.currentSetId)?.set;
  if (set && !set.done) return void toggleSet(editor, set.id);
  Keyboard.dismiss();
  changeDraft(editor.store, selectFirstUnticked);
}

/** It acts on whichever set is current, so the steppers need not render when that changes. */
function useNudge(
  unit: Unit,
  step: number,
  first: number,
): (field: SetField, sign: 1 | -1) => void {
  const change = useChange();
  return (field, sign) =>
    change((draft) => {
      const setId = draft.currentSetId ?? '';
      return field === 'reps'
        ? nudgeReps(draft, setId, sign)
        : nudgeWeight(draft, setId, { change: sign * step, unit, firstKg: toKg(first, unit) });
    });
}

export function SetControls({ entryId }: { entryId: string }): ReactElement | null {
  const editor = useEditor();
  const { exercise, unit, step, rows } = useGuide(entryId);
  const set = useDraft((draft) => placeOf(draft, draft.currentSetId)?.set);
  const rack = useRacks((racks) => racks[unit]);
  const isNarrow = useIsNarrow();
  const nudge = useNudge(unit, step, exercise.equipment === 'barbell' ? rack.bar : step);
  const row = rows.find(({ id }) => id === set?.id);
  if (!set || !row) return null;

  const { equipment } = exercise;
  const hasBar = equipment === 'barbell';
  const error = setError(set);
  const loading = hasBar && !error && set.weightKg !== null && platesFor(set.weightKg, rack);

  const stepper = (field: SetField, label: string, caption: string): ReactElement => (
    <Stepper field={field} caption={caption} isNarrow={isNarrow} onStep={nudge}>
      <NumberField
        setId={set.id}
        field={field}
        unit={unit}
        label={label}
        text={fieldText(set, field, unit)}
        error={fieldError(set, field)}
        size={30}
        fits={field === 'reps' ? 2 : isNarrow ? 3.2 : 3.7}
        style={styles.figure}
      />
    </Stepper>
  );

  return (
    <Stack gap="sm" style={styles.controls}>
      <Row wrap lineGap={0} justify="space-between">
        <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
          <Text variant="labelSmall" maxFontSizeMultiplier={1.4}>
            {`${exercise.name}, ${row.name}`}
          </Text>
          {standingOf(set, row.last, { equipment, unit })}
        </Text>
        {loading && (
          <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.4}>
            {formatLoading(loading, unit)}
          </Text>
        )}
      </Row>
      <Row>
        {stepper('weight', 'Weight', unit + (WEIGHT_MEANINGS[equipment] ?? ''))}
        {stepper('reps', 'Reps', 'reps')}
      </Row>
      <Button
        size="large"
        label={set.done ? 'Done with this set' : 'Complete set'}
        icon={set.done ? undefined : 'checkmark-circle'}
        variant={set.done ? 'secondary' : 'primary'}
        onPress={() => complete(editor)}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  figure: { width: '100%', height: '100%', paddingBottom: spacing.lg, borderRadius: radii.small },
});
