import {
  fieldError,
  fieldText,
  loggedSetsOf,
  placeOf,
  setError,
  type Draft,
  type SetField,
} from '@social-gym/domain/draft';
import type { Exercise } from '@social-gym/domain/exercise';
import { flashingSetIds, type Marks } from '@social-gym/domain/record';
import type { Unit } from '@social-gym/domain/weight';
import { use, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Text, Touchable } from '@/components/ui';
import { makeStyles, radii, sizes, spacing } from '@/theme';

import { SetSheet } from '../sheets/SetSheet';
import { columns } from './columns';
import { DoneBox } from './DoneBox';
import { useDeferredDraft, useDraft, useEditor } from './editor';
import { LastTimeCell } from './LastTimeCell';
import { NumberField } from './NumberField';
import { RevealContext } from './reveal';
import { rowFields, toggleSet } from './ticking';
import type { GuideRow } from './useGuide';

interface SetRowProps extends GuideRow {
  exercise: Exercise;
  unit: Unit;
}

const KIND_MARKS = {
  warmup: { letter: 'W', tone: 'warning' },
  drop: { letter: 'D', tone: 'info' },
  failure: { letter: 'F', tone: 'accent' },
  normal: undefined,
} as const;

function isRecordSet(draft: Draft, setId: string, exercise: Exercise, marks?: Marks): boolean {
  if (!placeOf(draft, setId)?.set.done) return false;
  const blocks = draft.entries.filter(({ exerciseId }) => exerciseId === exercise.id);
  return flashingSetIds(blocks.flatMap(loggedSetsOf), marks, exercise.equipment).has(setId);
}

export function SetRow({
  id,
  name,
  number,
  last,
  exercise,
  unit,
}: SetRowProps): ReactElement | null {
  const styles = useStyles();
  const editor = useEditor();
  const { set, isRecord } = useDraft((draft) => ({
    set: placeOf(draft, id)?.set,
    isRecord: isRecordSet(draft, id, exercise, editor.marks.get(exercise.id)),
  }));
  const isCurrent = useDeferredDraft((draft) => draft.currentSetId === id);
  const [isSheetOpen, setSheetOpen] = useState(false);
  const reveal = use(RevealContext);
  const view = useRef<View>(null);
  const error = set && setError(set);

  useEffect(() => {
    if (!isCurrent) return;
    reveal(view.current);
    return () => reveal(null);
  }, [isCurrent, error, reveal]);

  if (!set) return null;
  const label = `${exercise.name} ${name}`;
  const mark = KIND_MARKS[set.kind];

  const numberField = (field: SetField): ReactElement => (
    <NumberField
      ref={(input) => {
        if (input) rowFields.set(`${id}/${field}`, input);
        else rowFields.delete(`${id}/${field}`);
      }}
      setId={id}
      field={field}
      unit={unit}
      label={`${label} ${field}`}
      text={fieldText(set, field, unit)}
      error={fieldError(set, field)}
      size={24}
      fits={field === 'weight' ? 3.5 : 3}
      style={[
        columns[field],
        styles.field,
        isCurrent ? styles.currentField : !set.done && styles.openField,
        set.done && editor.before && styles.correctableField,
        fieldError(set, field) !== null && styles.invalidField,
      ]}
    />
  );

  return (
    <View ref={view} style={[styles.row, set.done && styles.done]}>
      {isCurrent && <View style={styles.marker} />}
      <View style={columns.row}>
        <Touchable
          aria-label={`Options for ${label}`}
          style={columns.number}
          onPress={() => setSheetOpen(true)}
        >
          <Text variant="label" tone={mark?.tone} maxFontSizeMultiplier={1.4}>
            {mark?.letter ?? number}
          </Text>
          {set.rpe !== null && (
            <Text variant="caption" tone="muted" maxFontSizeMultiplier={1.2}>
              {`@${set.rpe}`}
            </Text>
          )}
        </Touchable>
        <LastTimeCell
          set={set}
          last={last}
          isRecord={isRecord}
          equipment={exercise.equipment}
          unit={unit}
        />
        {numberField('weight')}
        {numberField('reps')}
        <DoneBox label={`${label} done`} done={set.done} onToggle={() => toggleSet(editor, id)} />
      </View>
      {error ? (
        <Text role="alert" variant="labelSmall" tone="accent" align="right" style={styles.error}>
          {error}
        </Text>
      ) : null}
      {isSheetOpen && (
        <SetSheet
          set={set}
          title={`${exercise.name}, ${name}`}
          onClose={() => setSheetOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingVertical: spacing.xs },
  done: { backgroundColor: colors.betterTint },
  marker: { position: 'absolute', top: 0, bottom: 0, width: 3, backgroundColor: colors.action },
  field: {
    height: sizes.touch,
    borderRadius: radii.small,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  openField: { backgroundColor: colors.fill },
  correctableField: { backgroundColor: colors.card },
  currentField: { borderColor: colors.text },
  invalidField: { borderColor: colors.accent },
  error: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
}));
