import {
  applyTarget,
  entryOf,
  noteError,
  placeOf,
  supersetOf,
  type Draft,
} from '@social-gym/domain/draft';
import { formatSet } from '@social-gym/domain/weight';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatClock, shortDate } from '@/components/common/dates';
import { Hero, IconButton, Pill, Row, Text, toast, Touchable } from '@/components/ui';
import { spacing } from '@/theme';

import { ExerciseSheets, type ExerciseSheetName } from '../sheets/ExerciseSheets';
import { useChange, useDeferredDraft, useEditor } from './editor';
import { openExerciseMenu } from './exercise-menu';
import type { Guide } from './useGuide';

/** "A1", "A2", and "B1" for the workout's next superset. */
function supersetTag(draft: Draft, entryId: string): string | null {
  const entry = entryOf(draft, entryId);
  const members = entry ? supersetOf(draft, entry) : [];
  if (!entry || members.length === 0) return null;
  const firsts = draft.entries.filter((each) => supersetOf(draft, each)[0] === each);
  return `${String.fromCharCode(65 + firsts.indexOf(members[0]!))}${members.indexOf(entry) + 1}`;
}

function factsOf({ lastDate, restSec }: Guide, isLive: boolean): string {
  const last = lastDate ? `Last time ${shortDate(lastDate)}` : lastDate === null && 'First time';
  const rest = isLive && (restSec > 0 ? `rest ${formatClock(restSec)}` : 'no rest timer');
  return [last, rest].filter(Boolean).join(' · ');
}

/** The head of the exercise in the dock is dark, and says more. */
export function ExerciseHead({ entryId, guide }: { entryId: string; guide: Guide }): ReactElement {
  const editor = useEditor();
  const change = useChange();
  const [sheet, setSheet] = useState<ExerciseSheetName | null>(null);
  const { isCurrent, hasWorkLeft, note, tag } = useDeferredDraft((draft) => {
    const entry = entryOf(draft, entryId);
    return {
      isCurrent: placeOf(draft, draft.currentSetId)?.entry.id === entryId,
      hasWorkLeft: entry?.sets.some(({ done }) => !done),
      note: entry?.note.trim() ?? '',
      tag: supersetTag(draft, entryId),
    };
  });
  const { exercise, target, unit } = guide;
  const [ink, mutedInk] = isCurrent
    ? (['onHero', 'onHeroMuted'] as const)
    : (['text', 'muted'] as const);
  const aim = target && `Target ${formatSet(target.headline, unit, exercise.equipment)}`;

  const targetButton = aim && hasWorkLeft && (
    <Touchable
      aria-label={`${aim}, use for ${exercise.name}`}
      style={isCurrent && styles.snug}
      onPress={() => {
        change((draft) => applyTarget(draft, entryId, target));
        toast(`${aim} is filled in.`);
      }}
    >
      <Pill
        tone={isCurrent ? 'onHero' : 'danger'}
        icon="flag"
        iconTone={isCurrent ? 'onHeroAccent' : undefined}
        label={aim}
      />
    </Touchable>
  );

  return (
    <View style={styles.head}>
      {isCurrent && <Hero flush style={StyleSheet.absoluteFill} />}
      <Row gap="none" align="flex-start">
        <Row wrap grow gap="none" justify="space-between">
          <Text
            variant="title"
            tone={ink}
            level={2}
            maxFontSizeMultiplier={1.4}
            style={styles.name}
          >
            {exercise.name}
          </Text>
          {!isCurrent && targetButton}
        </Row>
        {isCurrent && (
          <IconButton
            icon="stats-chart"
            label={`${exercise.name} progress`}
            tone={ink}
            onPress={() => router.push(`/exercises/${exercise.id}`)}
          />
        )}
        <IconButton
          icon="ellipsis-horizontal"
          label={`${exercise.name} options`}
          tone={ink}
          onPress={() => openExerciseMenu(editor, entryId, guide, setSheet)}
        />
      </Row>
      {(isCurrent || tag) && (
        <Row wrap lineGap={6} style={styles.facts}>
          {isCurrent && targetButton}
          {tag && (
            <Pill tone={isCurrent ? 'onHero' : 'info'} icon="link" label={`Superset ${tag}`} />
          )}
          {isCurrent && (
            <Text variant="caption" tone={mutedInk}>
              {factsOf(guide, !editor.before)}
            </Text>
          )}
        </Row>
      )}
      {note !== '' && (
        <Touchable
          accessibilityHint="Edits the note"
          style={styles.note}
          onPress={() => setSheet('note')}
        >
          <Text tone={mutedInk} numberOfLines={3}>
            {noteError(note) ?? note}
          </Text>
        </Touchable>
      )}
      {sheet && (
        <ExerciseSheets
          name={sheet}
          entryId={entryId}
          guide={guide}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingTop: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  name: { paddingVertical: 9, paddingRight: spacing.xs },
  facts: { paddingRight: spacing.md, paddingBottom: spacing.md },
  // The target keeps its full height for a thumb, and takes up only that of its pill.
  snug: { marginVertical: -11 },
  note: { marginTop: -spacing.sm, paddingVertical: spacing.xs, paddingRight: spacing.md },
});
